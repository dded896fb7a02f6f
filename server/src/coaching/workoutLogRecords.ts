import { type Change, selectRecords } from '@core/sync/collections';
import { getBestBadgeId } from '@core/training/personalBests';

import type { Queryable } from '../db/database';
import { readChanges, type RecordSelection, selectIds } from '../sync/recordQueries';

/** On the latest date, her own log precedes an import, which has no sets. */
const LATEST_LOG_SELECTION: RecordSelection = {
  collection: 'workoutLogs',
  condition: `id = (
    select id from workout_logs where member_id = $1 and deleted_at is null and not is_hidden
    order by date desc, source = 'import', started_at desc nulls last limit 1)`,
};

/**
 * Returns the log `logId`, or the latest log without it, with its scheduled workout and badges.
 * A date range cannot select these, because a workout can be logged on any date.
 */
export async function readWorkoutLogRecords(
  database: Queryable,
  memberId: string,
  logId: string | undefined,
): Promise<Change[]> {
  const logChanges = await readChanges(database, memberId, [
    logId
      ? { collection: 'workoutLogs', condition: 'id = ? and deleted_at is null', values: [logId] }
      : LATEST_LOG_SELECTION,
  ]);
  const [log] = selectRecords(logChanges, 'workoutLogs');
  if (!log) return [];
  const badgeIds = log.sets.map(({ exerciseId }) => getBestBadgeId(log.id, exerciseId));
  const relatedChanges = await readChanges(database, memberId, [
    {
      collection: 'scheduledWorkouts',
      condition: 'id = ? and deleted_at is null',
      values: [log.workoutId],
    },
    selectIds('badges', badgeIds),
  ]);
  return [...logChanges, ...relatedChanges];
}
