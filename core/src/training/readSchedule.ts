import { addDays, type DateRange, isDateInRange, type IsoDate, sortByDate } from '../common/dates';
import type { RecordReader } from '../sync/RecordSet';
import { resolveSchedule, type ScheduleEntry } from './schedule';
import type { ScheduledWorkout } from './schemas';

/** Bounds the search for the log of a workout that was completed ahead of its date. */
const MAX_EARLY_DAY_COUNT = 365;

/** Applies the member's moves, skips, pauses and logs to `workouts`. */
export function resolveWorkouts(
  records: RecordReader,
  workouts: readonly ScheduledWorkout[],
  today: IsoDate,
): ScheduleEntry[] {
  const [firstWorkout] = sortByDate(workouts);
  if (!firstWorkout) return [];
  // A log is dated after `today` once the member has flown west.
  const logRange = {
    from: addDays(firstWorkout.date, -MAX_EARLY_DAY_COUNT),
    to: addDays(today, 2),
  };
  return resolveSchedule(
    {
      scheduledWorkouts: workouts,
      workoutOverrides: workouts.flatMap(({ id }) => records.get('workoutOverrides', id) ?? []),
      workoutLogs: records.listInRange('workoutLogs', logRange),
      pauses: records.list('pauses'),
    },
    today,
  );
}

/** Returns the entries whose effective date is in `range`, including workouts moved into it. */
export function readSchedule(
  records: RecordReader,
  range: DateRange,
  today: IsoDate,
): ScheduleEntry[] {
  const movedWorkouts = records
    .list('workoutOverrides')
    .filter(({ movedToDate }) => movedToDate !== null && isDateInRange(movedToDate, range))
    .flatMap(({ id }) => records.get('scheduledWorkouts', id) ?? []);
  const workouts = new Set([...records.listInRange('scheduledWorkouts', range), ...movedWorkouts]);
  return resolveWorkouts(records, [...workouts], today).filter(({ date }) =>
    isDateInRange(date, range),
  );
}
