import type { RecordReader } from '@core/sync/RecordSet';
import { estimateOneRepMax, isEligibleLog, MIN_IMPROVEMENT_KG } from '@core/training/personalBests';
import type { WorkoutLog } from '@core/training/schemas';

import type { logEstimates } from '../training/tables';
import { type RecordSelection, TEXT_ARRAY_PARAMETER } from './recordQueries';

type LogEstimate = typeof logEstimates.$inferSelect;

/** Returns 0 unless a set of `exerciseId` in `log` counts toward a personal best. */
function findHighestEstimateKg(log: WorkoutLog, exerciseId: string): number {
  const sets = isEligibleLog(log) ? log.sets.filter((set) => set.exerciseId === exerciseId) : [];
  return Math.max(0, ...sets.map(estimateOneRepMax));
}

/** Returns the rows of `log_estimates` that change when `log` replaces its version in `stored`. */
export function listChangedEstimates(stored: RecordReader, log: WorkoutLog): LogEstimate[] {
  const { memberId, id: logId, date } = log;
  const storedLog = stored.get('workoutLogs', logId);
  const sets = [...(storedLog?.sets ?? []), ...log.sets];
  return [...new Set(sets.map((set) => set.exerciseId))].flatMap((exerciseId) => {
    const estimateKg = findHighestEstimateKg(log, exerciseId);
    const storedEstimateKg = storedLog ? findHighestEstimateKg(storedLog, exerciseId) : 0;
    const isChanged =
      estimateKg !== storedEstimateKg || (estimateKg > 0 && date !== storedLog?.date);
    return isChanged ? { memberId, logId, exerciseId, estimateKg, date } : [];
  });
}

/**
 * Selects the logs among which `findBestSet` finds each exercise's best outside `excludedLogIds`:
 * the first with the highest estimate, and those up to its date on which it does not improve.
 */
export function selectBestLogs(
  exerciseIds: readonly string[],
  excludedLogIds: readonly string[],
): RecordSelection {
  const isOfExercise = 'member_id = $1 and exercise_id = exercise.id and estimate_kg > 0';
  return {
    collection: 'workoutLogs',
    condition: `id = any(array(
      select unnest(array(
        select log_id from log_estimates
        where ${isOfExercise} and date <= highest.date
          and estimate_kg between highest.estimate_kg - ${MIN_IMPROVEMENT_KG} and highest.estimate_kg))
      from unnest(${TEXT_ARRAY_PARAMETER}) as exercise (id), lateral (
        select estimate_kg, date from log_estimates
        where ${isOfExercise} and log_id <> all(${TEXT_ARRAY_PARAMETER})
        order by estimate_kg desc, date limit 1) as highest))`,
    values: [exerciseIds, excludedLogIds],
  };
}
