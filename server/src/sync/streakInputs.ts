import { addDays, type IsoDate, sortByDate } from '@core/common/dates';
import { isHabitScheduled } from '@core/habits/schedule';
import type { Habit } from '@core/habits/schemas';
import { findNextBadgeLevel, getStreakBadgeId, STREAK_BADGE_LEVELS } from '@core/habits/streaks';
import { type Change, type RecordKey, selectRecords } from '@core/sync/collections';
import type { RecordReader } from '@core/sync/RecordSet';

import type { RecordSelection } from './recordQueries';

const MAX_SEARCHED_DAY_COUNT = 1000;
const EARLIEST_DATE = '-infinity';

const DONE_CHECKS_CONDITION = 'habit_id = ? and done and deleted_at is null';

export function listStreakBadgeKeys(habitKey: RecordKey): RecordKey[] {
  return STREAK_BADGE_LEVELS.map((level) => ({
    collection: 'badges',
    id: getStreakBadgeId(habitKey.id, level),
  }));
}

/** Returns the earliest date on which a streak of `streakLength` through `date` can start. */
function findEarliestStreakStart(
  stored: RecordReader,
  habit: Habit,
  date: IsoDate,
  streakLength: number,
): IsoDate {
  let scheduledDayCount = 1;
  for (let offsetDays = 1; offsetDays <= MAX_SEARCHED_DAY_COUNT; offsetDays++) {
    const startDate = addDays(date, -offsetDays);
    if (isHabitScheduled(habit, startDate, stored.list('pauses'))) scheduledDayCount += 1;
    if (scheduledDayCount === streakLength) return startDate;
  }
  return EARLIEST_DATE;
}

/** Selects all of the habit's checks if it has `minCheckCount` from `fromDate` on, otherwise none. */
function selectChecks(habitId: string, minCheckCount: number, fromDate: IsoDate): RecordSelection {
  // With `>=` in place of `between`, PostgreSQL would plan the statement again on every call.
  return {
    collection: 'habitChecks',
    condition: `${DONE_CHECKS_CONDITION} and ? <= (
      select count(*) from habit_checks
      where member_id = $1 and ${DONE_CHECKS_CONDITION} and date between ? and 'infinity')`,
    values: [habitId, minCheckCount, habitId, fromDate],
  };
}

/** Selects a habit's checks only when there are enough recent ones to reach its next badge. */
export function selectStreakHistory(
  stored: RecordReader,
  changes: readonly Change[],
): RecordSelection[] {
  const checks = sortByDate(selectRecords(changes, 'habitChecks'));
  const isScheduleChanged = changes.some(
    ({ collection }) => collection === 'habits' || collection === 'pauses',
  );
  return [...new Set(checks.map(({ habitId }) => habitId))].flatMap((habitId) => {
    const level = findNextBadgeLevel(stored, habitId);
    const doneChecks = checks.filter((check) => check.habitId === habitId && check.done);
    if (!level || !doneChecks[0]) return [];
    const habit = stored.get('habits', habitId);
    const fromDate =
      habit && !isScheduleChanged
        ? findEarliestStreakStart(stored, habit, doneChecks[0].date, level)
        : EARLIEST_DATE;
    return selectChecks(habitId, level - doneChecks.length, fromDate);
  });
}
