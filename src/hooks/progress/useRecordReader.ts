import type { CollectionName } from '@core/sync/collections';
import type { RecordReader } from '@core/sync/RecordSet';

import { useAccount } from '../useAccount';
import { useRecordSelector } from '../useRecords';

/**
 * Returns the member's records, and renders again when one of `collections` changes. The reader is
 * mutable, so memoize on the result of its `list`, never on the reader.
 */
export function useRecordReader(collections: readonly CollectionName[]): RecordReader {
  useRecordSelector((records) => collections.map((collection) => records.list(collection)));
  return useAccount().records.visible;
}
