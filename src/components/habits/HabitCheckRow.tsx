import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@core/common/dates';
import { getHabitCheckId, type Habit } from '@core/habits/schemas';
import { isHabitDone } from '@core/habits/streaks';

import { useCheckHabit } from '@/hooks/habits/useCheckHabit';
import { useCurrentStreak } from '@/hooks/habits/useCurrentStreak';
import { useIsOnline } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useRecordSelector } from '@/hooks/useRecords';
import { useSyncError } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { Checkbox } from '../Checkbox';
import { Column, Row } from '../Layout';
import { SyncTag } from '../sync/SyncTag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StreakTag } from './StreakTag';

/** The box checks the habit. The rest of the row opens its calendar. */
export function HabitCheckRow({ habit, today }: { habit: Habit; today: IsoDate }): ReactNode {
  const { id: habitId, title } = habit;
  const checkHabit = useCheckHabit(habitId);
  const isChecked = useRecordSelector((records) => isHabitDone(records, habitId, today));
  const streak = useCurrentStreak(habit, today);
  const Layout = useIsNarrowScreen() ? Column : Row;
  // While sync works, a Pending tag would only flash and move the rows under her finger.
  const isOnline = useIsOnline();
  const isSyncDelayed = useSyncError() !== null || !isOnline;

  return (
    <Row gap="xs" style={styles.row}>
      <Checkbox label={title} isChecked={isChecked} onChange={(done) => checkHabit(today, done)} />
      <Touchable
        aria-label={t('habits.rowLabel', {
          title,
          streak: t('habits.dayCount', { count: streak }),
        })}
        onPress={() => router.push({ pathname: '/habit/[habitId]', params: { habitId } })}
        style={styles.link}
      >
        <Layout gap="sm" justify="space-between">
          <Column gap="xs" style={styles.text}>
            <Text variant="bodyMedium">{title}</Text>
            {isSyncDelayed && (
              <SyncTag collection="habitChecks" id={getHabitCheckId(habitId, today)} />
            )}
          </Column>
          <StreakTag streak={streak} />
        </Layout>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.sm },
  text: { flexShrink: 1 },
  link: { flex: 1, paddingVertical: 13, paddingRight: SPACING.lg },
});
