import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@core/common/dates';
import { listHabitsByTitle } from '@core/habits/dayStatus';
import type { Habit } from '@core/habits/schemas';
import { calculateCurrentStreak } from '@core/habits/streaks';
import type { RecordReader } from '@core/sync/RecordSet';

import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatHabitSchedule } from '@/lib/habits/formatHabit';
import { SPACING } from '@/theme';

import { ListCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SyncTag } from '../sync/SyncTag';
import { RecentChecks } from './RecentChecks';
import { StreakTag } from './StreakTag';

interface HabitListProps {
  /** Streaks need `habits`, `pauses` and the `habitChecks` of all dates. */
  records: RecordReader;
  /** The member's date, when it can differ from the device's. */
  today?: IsoDate;
  onOpenHabit: (habit: Habit) => void;
}

export function HabitList({ records, today: memberToday, onOpenHabit }: HabitListProps): ReactNode {
  const deviceToday = useToday();
  const today = memberToday ?? deviceToday;
  const habits = listHabitsByTitle(records);
  const activeHabits = habits.filter((habit) => habit.active);
  const inactiveHabits = habits.filter((habit) => !habit.active);

  function renderHabit(habit: Habit): ReactNode {
    return (
      <ListRow
        key={habit.id}
        title={habit.title}
        subtitle={formatHabitSchedule(habit)}
        onPress={() => onOpenHabit(habit)}
      >
        <SyncTag collection="habits" id={habit.id} />
        {habit.active && (
          <Row wrap gap="sm" justify="space-between" style={styles.history}>
            <RecentChecks records={records} habit={habit} today={today} />
            <StreakTag streak={calculateCurrentStreak(records, habit, today)} />
          </Row>
        )}
      </ListRow>
    );
  }

  if (habits.length === 0)
    return (
      <EmptyState
        icon={CircleCheck}
        tone="habit"
        title={t('habits.emptyTitle')}
        message={t('habits.emptyMessage')}
      />
    );
  return (
    <Column>
      {activeHabits.length > 0 && <ListCard>{activeHabits.map(renderHabit)}</ListCard>}
      {inactiveHabits.length > 0 && (
        <Section title={t('habits.inactive')}>
          <ListCard>{inactiveHabits.map(renderHabit)}</ListCard>
        </Section>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ history: { marginTop: SPACING.sm } });
