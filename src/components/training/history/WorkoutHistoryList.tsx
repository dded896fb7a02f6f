import type { ListRenderItemInfo } from '@shopify/flash-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekRange, isDateInRange } from '@core/common/dates';
import type { WorkoutLog } from '@core/training/schemas';

import { useLogHistory } from '@/hooks/training/useLogHistory';
import { useStartWorkout } from '@/hooks/training/useStartWorkout';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/formatDate';
import { SPACING } from '@/theme';

import { ListCardItem } from '../../Card';
import { EmptyState } from '../../EmptyState';
import { ScreenList } from '../../ScreenList';
import { Section } from '../../Section';
import { InitialSyncGate } from '../../sync/InitialSyncGate';
import { WorkoutLogRow } from './WorkoutLogRow';

function EmptyHistory(): ReactNode {
  const startWorkout = useStartWorkout();
  return (
    <InitialSyncGate>
      <EmptyState
        icon={Dumbbell}
        title={t('training.history.emptyTitle')}
        message={t('training.history.emptyMessage')}
        action={{ label: t('schedule.logWorkout'), onPress: () => startWorkout(null) }}
      />
    </InitialSyncGate>
  );
}

/** Every log, newest first, in one card per week. */
export function WorkoutHistoryList(): ReactNode {
  const { logs, loadNextPage } = useLogHistory();

  function renderLog({ item: log, index }: ListRenderItemInfo<WorkoutLog>): ReactElement {
    const week = getWeekRange(log.date);
    const isOutsideWeek = (other?: WorkoutLog): boolean =>
      !other || !isDateInRange(other.date, week);
    const isFirst = isOutsideWeek(logs[index - 1]);
    return (
      <View>
        {isFirst && (
          <View style={styles.weekHeading}>
            <Section title={formatDateRange(week)} />
          </View>
        )}
        <ListCardItem isFirst={isFirst} isLast={isOutsideWeek(logs[index + 1])}>
          <WorkoutLogRow log={log} />
        </ListCardItem>
      </View>
    );
  }

  return (
    <ScreenList
      data={logs}
      keyExtractor={({ id }) => id}
      renderItem={renderLog}
      onEndReached={loadNextPage}
      ListEmptyComponent={EmptyHistory}
    />
  );
}

const styles = StyleSheet.create({
  weekHeading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
