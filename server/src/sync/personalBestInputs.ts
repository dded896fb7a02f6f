import { recordIdSchema } from '@core/common/fields';
import { type Change, type RecordKey, selectRecords } from '@core/sync/collections';
import type { RecordReader } from '@core/sync/RecordSet';
import { getBestBadgeId, retainsBest } from '@core/training/personalBests';
import type { WorkoutLog } from '@core/training/schemas';

import { selectBestLogs } from './logEstimates';
import type { RecordSelection } from './recordQueries';

/** Returns the keys of the bests and badges that a log can change. `sets` is not yet validated. */
export function listLogDerivedKeys(logId: string, sets: unknown): RecordKey[] {
  const exerciseIds = new Set(Array.isArray(sets) ? sets.map((set) => set?.exerciseId) : []);
  const exerciseKeys = [...exerciseIds]
    .filter((exerciseId) => recordIdSchema.validate(exerciseId))
    .flatMap((exerciseId): RecordKey[] => [
      { collection: 'personalBests', id: exerciseId },
      { collection: 'badges', id: getBestBadgeId(logId, exerciseId) },
    ]);
  return [{ collection: 'badges', id: 'firstWorkout' }, ...exerciseKeys];
}

/** Returns the exercises whose best set `logs` can change or remove in the log that holds it. */
function listAlteredBestIds(stored: RecordReader, logs: readonly WorkoutLog[]): string[] {
  const storedBestIds = stored
    .list('personalBests')
    .filter((best) => logs.some((log) => log.id === best.workoutLogId && !retainsBest(log, best)))
    .map(({ exerciseId }) => exerciseId);
  // A log that occurs twice in the batch can gain a best and then alter it.
  const repeatedSets = logs
    .filter((log) => logs.some((otherLog) => otherLog !== log && otherLog.id === log.id))
    .flatMap((log) => log.sets);
  return [...new Set([...storedBestIds, ...repeatedSets.map(({ exerciseId }) => exerciseId)])];
}

/** Selects the logs that can take over a best which `changes` corrects or deletes. */
export function selectPersonalBestHistory(
  stored: RecordReader,
  changes: readonly Change[],
): RecordSelection[] {
  const logs = selectRecords(changes, 'workoutLogs');
  const exerciseIds = listAlteredBestIds(stored, logs);
  const excludedLogIds = logs.map(({ id }) => id);
  return exerciseIds.length === 0 ? [] : [selectBestLogs(exerciseIds, excludedLogIds)];
}
