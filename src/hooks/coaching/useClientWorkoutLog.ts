import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListResponse } from '@core/common/api';
import type { Change } from '@core/sync/collections';
import { type RecordReader, RecordSet } from '@core/sync/RecordSet';
import type { WorkoutLog } from '@core/training/schemas';

import { useAccount } from '../useAccount';

interface ClientWorkoutLog {
  log: WorkoutLog | undefined;
  /** Holds the log's scheduled workout and badges. */
  records: RecordReader;
}

function selectWorkoutLog(changes: Change[]): ClientWorkoutLog {
  const records = new RecordSet(changes);
  return { log: records.list('workoutLogs')[0], records };
}

/** Reads the client's latest log when `logId` is omitted. */
export function useClientWorkoutLog(
  memberId: string,
  logId?: string,
): UseQueryResult<ClientWorkoutLog> {
  const { api } = useAccount();
  const params = { logId };
  return useQuery({
    queryKey: ['members', memberId, 'workoutLog', params],
    queryFn: async () =>
      (await api.get<ListResponse<Change>>(`/clients/${memberId}/workout-log`, { params })).data
        .items,
    select: selectWorkoutLog,
  });
}
