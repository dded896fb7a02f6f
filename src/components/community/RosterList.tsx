import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import type { RosterEntry } from '@core/community/roster';

import { t } from '@/i18n';

import { ListCardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { Text } from '../Text';
import { CardList } from './CardList';
import { RosterRow } from './RosterRow';

interface RosterListProps {
  groupId: string;
  entries: readonly RosterEntry[];
}

export function RosterList({ groupId, entries }: RosterListProps): ReactNode {
  return (
    <CardList
      data={entries}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === entries.length - 1}>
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
