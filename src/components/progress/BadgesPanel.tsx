import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { compareStrings } from '@core/common/dates';
import { selectFeaturedBadges } from '@core/progress/badges';
import { listLockedBadges } from '@core/progress/lockedBadges';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useRecordReader } from '@/hooks/useRecordReader';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/formatNumber';
import { SPACING } from '@/theme';

import { ListCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { Section } from '../Section';
import { BadgeTile } from './BadgeTile';
import { LockedBadgeRow } from './LockedBadgeRow';

/** Keeps the locked badges on the first screen. */
const COLLAPSED_BADGE_COUNT = 6;
const CELL_PADDING = SPACING.xs;

function LockedBadges(): ReactNode {
  const records = useRecordReader(['badges', 'habits', 'habitChecks', 'pauses']);
  const lockedBadges = listLockedBadges(records, useToday());
  if (lockedBadges.length === 0) return null;
  return (
    <Section title={t('progress.badges.locked')}>
      <ListCard>
        {lockedBadges.map((badge) => (
          <LockedBadgeRow key={badge.kind} badge={badge} />
        ))}
      </ListCard>
    </Section>
  );
}

interface EarnedHeaderProps {
  badgeCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

function EarnedHeader({ badgeCount, isExpanded, onToggle }: EarnedHeaderProps): ReactNode {
  if (badgeCount === 0) {
    return (
      <EmptyState
        icon={Trophy}
        title={t('progress.badges.emptyTitle')}
        message={t('progress.badges.emptyMessage')}
      />
    );
  }
  const title = t('progress.badges.earned');
  const total = formatNumber(badgeCount);
  if (badgeCount <= COLLAPSED_BADGE_COUNT) return <Section title={title} detail={total} />;
  const label = t(isExpanded ? 'progress.badges.showFewer' : 'progress.badges.showAll', { total });
  return <Section title={title} action={{ label, onPress: onToggle }} />;
}

/** A list, for a `Screen` that does not scroll. */
export function BadgesPanel(): ReactNode {
  const columnCount = useIsNarrowScreen() ? 2 : 3;
  const [refreshAccount, isRefreshing] = useAction(useAccount().refresh);
  const [isExpanded, setIsExpanded] = useState(false);
  const badges = useRecords('badges');
  const newestBadges = useMemo(
    () =>
      [...badges].sort(
        (left, right) =>
          compareStrings(right.earnedAt, left.earnedAt) || compareStrings(left.id, right.id),
      ),
    [badges],
  );

  return (
    <ScreenList
      data={isExpanded ? newestBadges : selectFeaturedBadges(newestBadges, COLLAPSED_BADGE_COUNT)}
      keyExtractor={({ id }) => id}
      numColumns={columnCount}
      contentContainerStyle={styles.content}
      refreshing={isRefreshing}
      onRefresh={refreshAccount}
      ListHeaderComponent={
        <EarnedHeader
          badgeCount={badges.length}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={LockedBadges}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <BadgeTile badge={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl - CELL_PADDING, paddingBottom: SPACING.xl },
  header: { padding: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  footer: { paddingHorizontal: CELL_PADDING, paddingTop: SPACING.md },
});
