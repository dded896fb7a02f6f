import { awardBadge } from '../progress/badges';
import type { Change } from '../sync/collections';
import type { RecordReader } from '../sync/RecordSet';
import {
  compareLogs,
  findBestSet,
  getBestBadgeId,
  improvesOnBest,
  isEligibleLog,
  retainsBest,
} from './personalBests';
import type { WorkoutLog } from './schemas';

function isLaterThanLog(records: RecordReader, log: WorkoutLog, otherLogId?: string): boolean {
  const otherLog = otherLogId === undefined ? undefined : records.get('workoutLogs', otherLogId);
  return otherLog !== undefined && compareLogs(log, otherLog) > 0;
}

function derivePersonalBest(records: RecordReader, log: WorkoutLog, exerciseId: string): Change[] {
  const storedBest = records.get('personalBests', exerciseId);
  const isRecordHolder = storedBest?.workoutLogId === log.id;
  if (isRecordHolder && retainsBest(log, storedBest)) return [];
  // The history is read only when the set that holds the best is edited or deleted.
  const otherBest = isRecordHolder
    ? findBestSet(
        records.list('workoutLogs').filter(({ id }) => id !== log.id),
        exerciseId,
      )
    : storedBest;
  const logBest = findBestSet([log], exerciseId);
  const isImprovement =
    logBest !== null && improvesOnBest(logBest.best1RmKg, otherBest?.best1RmKg ?? 0);
  if (!isImprovement && !isRecordHolder) return [];

  const bestSet = isImprovement ? logBest : otherBest;
  const { memberId, updatedAt } = log;
  if (!bestSet) {
    return storedBest
      ? [{ collection: 'personalBests', record: { ...storedBest, deletedAt: updatedAt } }]
      : [];
  }

  const record = { ...bestSet, id: exerciseId, memberId, updatedAt, deletedAt: null };
  // The first log of an exercise is the baseline, also after it is edited.
  const isEditedBaseline = isRecordHolder && !isLaterThanLog(records, log, otherBest?.workoutLogId);
  const earnsBadge =
    storedBest && !isEditedBaseline && improvesOnBest(record.best1RmKg, storedBest.best1RmKg);
  const badge = {
    id: getBestBadgeId(log.id, exerciseId),
    kind: 'pb',
    refId: exerciseId,
    valueKg: record.best1RmKg,
  } as const;
  return [
    { collection: 'personalBests', record },
    ...(earnsBadge ? awardBadge(records, badge, log) : []),
  ];
}

/** Returns the personal bests and badges that change once `log` is saved or deleted. */
export function deriveFromWorkoutLog(records: RecordReader, log: WorkoutLog): Change[] {
  const heldBests = records.list('personalBests').filter((best) => best.workoutLogId === log.id);
  const exerciseIds = new Set([...log.sets, ...heldBests].map(({ exerciseId }) => exerciseId));
  return [
    ...[...exerciseIds].flatMap((exerciseId) => derivePersonalBest(records, log, exerciseId)),
    ...(isEligibleLog(log)
      ? awardBadge(records, { id: 'firstWorkout', kind: 'firstWorkout', refId: log.id }, log)
      : []),
  ];
}
