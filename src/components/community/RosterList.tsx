import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { filterClients } from '@core/coaching/filterClients';
import type { RosterEntry } from '@core/community/roster';

import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/i18n';

import { ListCardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { Text } from '../Text';
import { CardList } from './CardList';
import { RosterRow } from './RosterRow';

interface RosterListProps {
  groupId: string;
  entries: readonly RosterEntry[];
  searchText: string;
}

export function RosterList({ groupId, entries, searchText }: RosterListProps): ReactNode {
  const listRef = useScrollReset<RosterEntry>(searchText);
  const matches = filterClients(entries, searchText);
  return (
    <CardList
      ref={listRef}
      data={matches}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <RosterRow key={item.id} groupId={groupId} entry={item} />
        </ListCardItem>
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Text variant="caption" color="secondary">
          {t('community.members.message')}
        </Text>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('community.members.emptyTitle')}
          message={t('community.members.emptyMessage')}
        />
      }
    />
  );
}
