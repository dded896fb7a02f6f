import { addDays, countDaysBetween, type IsoDate } from '../common/dates';
import { awardBadge } from '../progress/badges';
import type { Change } from '../sync/collections';
import type { RecordReader } from '../sync/RecordSet';
import { isHabitScheduled, wasHabitScheduled } from './schedule';
import { getHabitCheckId, type Habit, type HabitCheck } from './schemas';

export const STREAK_BADGE_LEVELS = [7, 30, 100] as const;

/** A longer streak earns no further badge. */
const MAX_BADGE_LEVEL = Math.max(...STREAK_BADGE_LEVELS);

/** Bounds the scan through an inactive period that has no end. */
const MAX_UNSCHEDULED_DAY_COUNT = 3 * 366;

export function isHabitDone(records: RecordReader, habitId: string, date: IsoDate): boolean {
  return records.get('habitChecks', getHabitCheckId(habitId, date))?.done ?? false;
}

export function extendsStreak(records: RecordReader, habit: Habit, date: IsoDate): boolean {
  return wasHabitScheduled(habit, date) && isHabitDone(records, habit.id, date);
}

/** Counts consecutive checked scheduled days before (-1) or after (1) `origin`, exclusive. */
export function countAdjacentChecks(
  records: RecordReader,
  habit: Habit,
  origin: IsoDate,
  direction: 1 | -1,
  maxCheckCount = Infinity,
): number {
  const pauses = records.list('pauses');
  let checkCount = 0;
  let unscheduledDayCount = 0;
  let date = origin;
  while (checkCount < maxCheckCount && unscheduledDayCount < MAX_UNSCHEDULED_DAY_COUNT) {
    date = addDays(date, direction);
    if (extendsStreak(records, habit, date)) {
      checkCount += 1;
      unscheduledDayCount = 0;
    } else if (isHabitScheduled(habit, date, pauses)) {
      break;
    } else {
      unscheduledDayCount += 1;
    }
  }
  return checkCount;
}

/** An unchecked `today` does not break the streak. Counts at most `maxPastCount` earlier days. */
export function calculateCurrentStreak(
  records: RecordReader,
  habit: Habit,
  today: IsoDate,
  maxPastCount = Infinity,
): number {
  const pastCount = countAdjacentChecks(records, habit, today, -1, maxPastCount);
  return pastCount + Number(extendsStreak(records, habit, today));
}

function hasScheduledDayBetween(
  records: RecordReader,
  habit: Habit,
  from: IsoDate,
  to: IsoDate,
): boolean {
  const dayCount = countDaysBetween(from, to);
  for (let offset = 1; offset < dayCount; offset += 1) {
    if (isHabitScheduled(habit, addDays(from, offset), records.list('pauses'))) return true;
  }
  return false;
}

/** Returns the longest streak up to `today`. */
export function calculateBestStreak(records: RecordReader, habit: Habit, today: IsoDate): number {
  const checkDates = records
    .list('habitChecks')
    .filter((check) => check.habitId === habit.id && check.done)
    .map(({ date }) => date)
    .filter((date) => date <= today && wasHabitScheduled(habit, date))
    .sort();
  let streak = 0;
  let bestStreak = 0;
  checkDates.forEach((date, index) => {
    const previousDate = checkDates[index - 1] ?? date;
    streak = hasScheduledDayBetween(records, habit, previousDate, date) ? 1 : streak + 1;
    bestStreak = Math.max(bestStreak, streak);
  });
  return bestStreak;
}

export function getStreakBadgeId(habitId: string, level: number): string {
  return `streak${level}:${habitId}`;
}

/** Returns the lowest level whose badge the habit has not earned. */
export function findNextBadgeLevel(records: RecordReader, habitId: string): number | undefined {
  return STREAK_BADGE_LEVELS.find(
    (level) => !records.get('badges', getStreakBadgeId(habitId, level)),
  );
}

/** Returns the badges that `check` earns. A check on a past day can join two streaks. */
export function deriveStreakBadges(records: RecordReader, check: HabitCheck): Change[] {
  const habit = records.get('habits', check.habitId);
  if (!habit || !isHabitDone(records, habit.id, check.date)) return [];
  if (findNextBadgeLevel(records, habit.id) === undefined) return [];
  const streak =
    calculateCurrentStreak(records, habit, check.date, MAX_BADGE_LEVEL) +
    countAdjacentChecks(records, habit, check.date, 1, MAX_BADGE_LEVEL);
  return STREAK_BADGE_LEVELS.filter((level) => streak >= level).flatMap((level) =>
    awardBadge(
      records,
      { id: getStreakBadgeId(habit.id, level), kind: `streak${level}`, refId: habit.id },
      check,
    ),
  );
}
