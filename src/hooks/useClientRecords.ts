import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ListResponse } from '@core/common/api';
import type { DateRange } from '@core/common/dates';
import type { Change, CollectionName, Edit } from '@core/sync/collections';
import { type RecordReader, RecordSet } from '@core/sync/RecordSet';

import { useAccount } from './useAccount';

/** An omitted bound is open, and omitted `collections` means all. Undated records ignore the range. */
interface ClientRecordFilter extends Partial<DateRange> {
  collections?: readonly CollectionName[];
}

function createRecordReader(changes: Change[]): RecordReader {
  return new RecordSet(changes);
}

/** Reads what the coach may see of a client. The result stays in memory and follows signals. */
export function useClientRecords(
  memberId: string,
  { from, to, collections }: ClientRecordFilter,
): UseQueryResult<RecordReader> {
  const { api } = useAccount();
  const params = { from, to, collections: collections?.join() };
  return useQuery({
    queryKey: ['members', memberId, 'records', params],
    queryFn: async () =>
      (await api.get<ListResponse<Change>>(`/members/${memberId}/records`, { params })).data.items,
    select: createRecordReader,
    // A cached result would briefly show a record that the client has since made private.
    gcTime: 0,
  });
}

/** Returns a function that saves a client's habits, goals or targets. It needs a connection. */
export function useSaveClientEdits(memberId: string): (edits: readonly Edit[]) => Promise<void> {
  const { api, queryClient } = useAccount();
  return useCallback(
    async (edits) => {
      await api.patch(`/members/${memberId}/records`, { mutations: edits });
      await queryClient.invalidateQueries({ queryKey: ['members', memberId] });
    },
    [api, queryClient, memberId],
  );
}
