import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DateRange } from '@core/common/dates';
import { sumValues } from '@core/common/numbers';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@core/sync/collections';
import type { DatedCollectionName, RecordReader } from '@core/sync/RecordSet';

import type { RevisionKey } from '@/lib/sync/revisions';

import { useAccount } from './useAccount';

/** Reads the signed-in member's records. Renders again only when the result differs shallowly. */
export function useRecordSelector<Result>(selectResult: (records: RecordReader) => Result): Result {
  const { records } = useAccount();
  return useStore(
    records.state,
    useShallow(() => selectResult(records.visible)),
  );
}

/** Returns a number that increases, and renders again, when the records under `keys` change. */
export function useRecordRevision(keys: readonly RevisionKey[]): number {
  return useStore(useAccount().records.state, ({ revisions }) =>
    sumValues(keys.map((key) => revisions[key] ?? 0)),
  );
}

/**
 * Computes a costly value, or one with nested objects, which `useRecordSelector` cannot compare.
 * `keys` must cover every record that `computeResult` reads. Memoize it with `useCallback`.
 */
export function useRecordComputation<Result>(
  computeResult: (records: RecordReader) => Result,
  keys: readonly RevisionKey[] = COLLECTION_NAMES,
): Result {
  const { records } = useAccount();
  const revision = useRecordRevision(keys);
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
