import { addDays } from '@core/common/dates';
import type { Habit } from '@core/habits/schemas';
import type { Change } from '@core/sync/collections';

import { getToday } from '@/lib/clock';

import { createChange } from './fixtures';

/** Returns a daily habit, "Walk" by default, and checks for the `streak` days before today. */
export function createHabitHistory(streak: number, fields: Partial<Habit> = {}): Change[] {
  const habit = createChange('habits', fields);
  const { id: habitId, memberId } = habit.record;
  const checks = Array.from({ length: streak }, (_, index) =>
    createChange('habitChecks', { memberId, habitId, date: addDays(getToday(), index - streak) }),
  );
  return [habit, ...checks];
}
