import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterClients } from '@core/coaching/filterClients';

import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { sortInboxThreads } from '@/lib/chat/sortInboxThreads';
import type { LocalThread } from '@/lib/chat/ThreadStore';
import { SPACING } from '@/theme';

import { ListCardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { SearchInput } from '../SearchInput';
import { InboxRow } from './InboxRow';

interface InboxListProps {
  threads: readonly LocalThread[];
  onRefresh: () => Promise<unknown>;
}

export function InboxList({ threads, onRefresh }: InboxListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [refreshThreads, isRefreshing] = useAction(onRefresh);
  const clients = threads.map((thread) => ({ name: thread.memberName, thread }));
  const matches = sortInboxThreads(filterClients(clients, searchText).map(({ thread }) => thread));

  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label={t('chat.inbox.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ScreenList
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
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
});
