import type { CollectionName } from '@core/sync/collections';
import type { RecordReader } from '@core/sync/RecordSet';

import { useAccount } from './useAccount';
import { useRecordRevision } from './useRecords';

/**
 * Returns the member's records, and renders again when one of `collections` changes. The reader is
 * mutable, so memoize on the result of its `list`, never on the reader.
 */
export function useRecordReader(collections: readonly CollectionName[]): RecordReader {
  useRecordRevision(collections);
  return useAccount().records.visible;
}
