import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';

import { InboxList } from '@/components/chat/InboxList';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { TabHeader } from '@/components/TabHeader';
import { useThreads, useUnreadCount } from '@/hooks/chat/useThreads';
import { t } from '@/i18n';

function formatOverline(threadCount: number, unreadCount: number): string {
  if (unreadCount > 0) return t('chat.inbox.unreadCount', { count: unreadCount });
  return threadCount > 0
    ? t('chat.inbox.threadCount', { count: threadCount })
    : t('coaching.clients.overline');
}

export default function InboxScreen(): ReactNode {
  const query = useThreads();
  const [searchText, setSearchText] = useState('');
  const threadCount = query.data?.length ?? 0;
  const overline = formatOverline(threadCount, useUnreadCount());
  return (
    <Screen
      header={
        <>
          <TabHeader overline={overline} title={t('common.tabs.inbox')} />
          {threadCount > 0 && (
            <SearchInput
              label={t('chat.inbox.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      isScrollable={threadCount === 0}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(threads) =>
          threadCount > 0 ? (
            <InboxList threads={threads} searchText={searchText} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon={MessageCircle}
              title={t('chat.inbox.emptyTitle')}
              message={t('chat.inbox.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
