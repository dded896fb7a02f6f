import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListResponse } from '@core/common/api';
import { addDays } from '@core/common/dates';
import type { Change } from '@core/sync/collections';
import { type RecordReader, RecordSet } from '@core/sync/RecordSet';

import { getToday } from '@/lib/clock';

import { useAccount } from '../useAccount';

/** Seven complete days, plus the two days by which the coach's date can exceed the client's. */
const ACTIVITY_DAY_COUNT = 9;

/** Reads a client's goals and the records that determine their current values. */
export function useClientGoalRecords(memberId: string): UseQueryResult<RecordReader> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['members', memberId, 'goals'],
    async queryFn() {
      const filters = [
        { collections: 'goals,measurements,intakes' },
        { collections: 'dailyMetrics,workoutLogs', from: addDays(getToday(), -ACTIVITY_DAY_COUNT) },
      ];
      const responses = await Promise.all(
        filters.map((params) =>
          api.get<ListResponse<Change>>(`/members/${memberId}/records`, { params }),
        ),
      );
      return new RecordSet(responses.flatMap(({ data }) => data.items));
    },
  });
}
