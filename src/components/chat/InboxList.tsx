import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode } from 'react';

import { filterClients } from '@core/coaching/filterClients';

import { useAction } from '@/hooks/useAction';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/i18n';
import { sortInboxThreads } from '@/lib/chat/sortInboxThreads';
import type { LocalThread } from '@/lib/chat/ThreadStore';

import { ListCardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { InboxRow } from './InboxRow';

interface InboxListProps {
  threads: readonly LocalThread[];
  searchText: string;
  onRefresh: () => Promise<unknown>;
}

export function InboxList({ threads, searchText, onRefresh }: InboxListProps): ReactNode {
  const listRef = useScrollReset<LocalThread>(searchText);
  const [refreshThreads, isRefreshing] = useAction(onRefresh);
  const clients = threads.map((thread) => ({ name: thread.memberName, thread }));
  const matches = sortInboxThreads(filterClients(clients, searchText).map(({ thread }) => thread));

  return (
    <ScreenList
      ref={listRef}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <InboxRow thread={item} />
        </ListCardItem>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="body"
          title={t('chat.inbox.noMatchTitle')}
          message={t('chat.inbox.noMatchMessage')}
        />
      }
      refreshing={isRefreshing}
      onRefresh={refreshThreads}
    />
  );
}
