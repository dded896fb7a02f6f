import { addDays, type IsoDate } from '../common/dates';
import type { RecordReader } from '../sync/RecordSet';
import { readSchedule } from '../training/readSchedule';

const UPCOMING_DAY_COUNT = 7;

/** Returns the exercises of the workouts from `today` through the next 7 days, earliest first. */
export function listUpcomingExerciseIds(records: RecordReader, today: IsoDate): string[] {
  const range = { from: today, to: addDays(today, UPCOMING_DAY_COUNT) };
  const items = readSchedule(records, range, today).flatMap(({ workout }) => workout.items);
  return [...new Set(items.map(({ exerciseId }) => exerciseId))];
}
