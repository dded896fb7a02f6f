import { getIsoWeekday, type IsoDate } from '../common/dates';
import { isPausedOn } from '../wellbeing/pauses';
import type { Pause } from '../wellbeing/schemas';
import type { Habit } from './schemas';

/** Records a change of `schedule` or `active` as effective from `today`. Idempotent. */
export function appendScheduleVersion(habit: Habit, today: IsoDate): Habit {
  const weekdays = habit.active ? [...new Set(habit.schedule)].sort() : [];
  if (habit.scheduleVersions.at(-1)?.weekdays.join() === weekdays.join()) return habit;
  return {
    ...habit,
    scheduleVersions: [...habit.scheduleVersions, { effectiveFrom: today, weekdays }],
  };
}

export function getHabitCreationDate(habit: Pick<Habit, 'scheduleVersions'>): IsoDate | undefined {
  return habit.scheduleVersions[0]?.effectiveFrom;
}

/**
 * True if a version that was in force during any part of `date` includes its weekday. A check on
 * such a date keeps counting after a deactivation, a schedule change or a pause that covers it.
 */
export function wasHabitScheduled({ scheduleVersions }: Habit, date: IsoDate): boolean {
  const weekday = getIsoWeekday(date);
  return scheduleVersions.some(({ effectiveFrom, weekdays }, index) => {
    const replacedOn = scheduleVersions[index + 1]?.effectiveFrom ?? date;
    const isInForce = (index === 0 || effectiveFrom <= date) && date <= replacedOn;
    return isInForce && weekdays.includes(weekday);
  });
}

/** The first version also covers the days before the habit's creation. */
export function isHabitScheduled(
  habit: Pick<Habit, 'scheduleVersions'>,
  date: IsoDate,
  pauses: readonly Pause[],
): boolean {
  const { scheduleVersions } = habit;
  const version =
    scheduleVersions.findLast(({ effectiveFrom }) => effectiveFrom <= date) ?? scheduleVersions[0];
  return (
    version !== undefined &&
    version.weekdays.includes(getIsoWeekday(date)) &&
    !isPausedOn(pauses, date)
  );
}
