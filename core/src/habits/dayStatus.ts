import type { IsoDate } from '../common/dates';
import type { RecordReader } from '../sync/RecordSet';
import { getHabitCreationDate, isHabitScheduled } from './schedule';
import type { Habit } from './schemas';
import { isHabitDone } from './streaks';

/** A `beforeCreation` day can be checked, but is not shown as missed. */
export type HabitDayStatus = 'checked' | 'unchecked' | 'beforeCreation' | 'unscheduled';

export function getHabitDayStatus(
  records: RecordReader,
  habit: Habit,
  date: IsoDate,
): HabitDayStatus {
  if (isHabitDone(records, habit.id, date)) return 'checked';
  if (!isHabitScheduled(habit, date, records.list('pauses'))) return 'unscheduled';
  return date < (getHabitCreationDate(habit) ?? date) ? 'beforeCreation' : 'unchecked';
}

/** Orders by title, so that checking or syncing never moves a row. */
export function listHabitsByTitle(records: RecordReader): Habit[] {
  return [...records.list('habits')].sort((left, right) => left.title.localeCompare(right.title));
}

export function listScheduledHabits(records: RecordReader, date: IsoDate): Habit[] {
  return listHabitsByTitle(records).filter((habit) =>
    isHabitScheduled(habit, date, records.list('pauses')),
  );
}
