import { FlashList } from '@shopify/flash-list';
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
import { SCREEN_CONTENT_STYLE } from '../Screen';
import { SearchInput } from '../SearchInput';
import { InboxRow } from './InboxRow';

/** A thread that moves to the top must appear there, and not be scrolled out of view. */
const POSITION_OPTIONS = { disabled: true };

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
      <FlashList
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
        maintainVisibleContentPosition={POSITION_OPTIONS}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={refreshThreads}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
});
