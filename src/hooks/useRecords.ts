import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DateRange } from '@core/common/dates';
import type { CollectionName, RecordOf } from '@core/sync/collections';
import type { DatedCollectionName, RecordReader } from '@core/sync/RecordSet';

import { useAccount } from './useAccount';

/** Reads the signed-in member's records. Renders again only when the result differs shallowly. */
export function useRecordSelector<Result>(selectResult: (records: RecordReader) => Result): Result {
  const { records } = useAccount();
  return useStore(
    records.state,
    useShallow(() => selectResult(records.visible)),
  );
}

/**
 * Computes a value with nested objects, which `useRecordSelector` cannot compare. Runs again after
 * any record changes. Memoize `computeResult` with `useCallback`.
 */
export function useRecordComputation<Result>(
  computeResult: (records: RecordReader) => Result,
): Result {
  const { records } = useAccount();
  const revision = useStore(records.state, (state) => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` tracks the mutable record set.
  return useMemo(() => computeResult(records.visible), [computeResult, records, revision]);
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useRecordSelector((records) => (id ? records.get(collection, id) : undefined));
}

/** Unordered. Prefer `useRecordsInRange` for a collection that grows daily. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
): readonly RecordOf<Name>[] {
  return useRecordSelector((records) => records.list(collection));
}

/** Oldest first. */
export function useRecordsInRange<Name extends DatedCollectionName>(
  collection: Name,
  range: DateRange,
): readonly RecordOf<Name>[] {
  return useRecordSelector((records) => records.listInRange(collection, range));
}
