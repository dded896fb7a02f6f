import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Thread, WorkoutSummary } from '@core/chat/schemas';
import { summarizeWorkout } from '@core/chat/summarizeWorkout';
import type { RecordReader } from '@core/sync/RecordSet';
import { getBestBadgeId } from '@core/training/personalBests';

import { useAccount } from '../useAccount';
import { useRecordComputation } from '../useRecords';

function summarizeOwnLog(records: RecordReader, workoutLogId: string): WorkoutSummary | null {
  const log = records.get('workoutLogs', workoutLogId);
  if (!log) return null;
  const bestExerciseIds = log.sets
    .map(({ exerciseId }) => exerciseId)
    .filter((exerciseId) => records.get('badges', getBestBadgeId(log.id, exerciseId)));
  return summarizeWorkout({ ...log, bestExerciseIds });
}

/** A member reads her own records, and a coach asks the server. Null until the log is known. */
export function useWorkoutSummary(
  thread: Thread,
  workoutLogId: string | null,
): WorkoutSummary | null {
  const { api, userId } = useAccount();
  const ownSummary = useRecordComputation(
    useCallback(
      (records) => (workoutLogId ? summarizeOwnLog(records, workoutLogId) : null),
      [workoutLogId],
    ),
    ['workoutLogs', 'badges'],
  );

  async function fetchSummary(logId: string): Promise<WorkoutSummary> {
    const url = `/threads/${thread.id}/workouts/${encodeURIComponent(logId)}`;
    return (await api.get<{ workout: WorkoutSummary }>(url)).data.workout;
  }

  const { data: clientSummary } = useQuery({
    queryKey: ['members', thread.memberId, 'workoutSummary', workoutLogId],
    queryFn:
      workoutLogId && userId === thread.coachId ? () => fetchSummary(workoutLogId) : skipToken,
  });
  return ownSummary ?? clientSummary ?? null;
}
