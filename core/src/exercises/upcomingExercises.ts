import { addDays, isDateInRange, type IsoDate, sortByDate } from '../common/dates';
import type { RecordReader } from '../sync/RecordSet';

const UPCOMING_DAY_COUNT = 7;

/** Returns the exercises of the workouts from `today` through the next 7 days, earliest first. */
export function listUpcomingExerciseIds(records: RecordReader, today: IsoDate): string[] {
  const range = { from: today, to: addDays(today, UPCOMING_DAY_COUNT) };
  const movedWorkouts = records.list('workoutOverrides').flatMap(({ id, movedToDate }) => {
    if (!movedToDate || !isDateInRange(movedToDate, range)) return [];
    const workout = records.get('scheduledWorkouts', id);
    return workout ? [{ ...workout, date: movedToDate }] : [];
  });
  const unmovedWorkouts = records
    .listInRange('scheduledWorkouts', range)
    .filter(({ id }) => !records.get('workoutOverrides', id)?.movedToDate);
  const items = sortByDate([...unmovedWorkouts, ...movedWorkouts]).flatMap(
    (workout) => workout.items,
  );
  return [...new Set(items.map(({ exerciseId }) => exerciseId))];
}
