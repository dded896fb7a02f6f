import { useState } from 'react';

import type { CollectionName, RecordOf } from '@core/sync/collections';

import { useRecord } from './useRecords';

/**
 * Returns the first version of the record that the screen reads, which a sync can deliver after the
 * mount. It outlasts a deletion, so the screen keeps its content during the closing transition.
 */
export function useRecordSnapshot<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): RecordOf<Name> | undefined {
  const record = useRecord(collection, id);
  const [snapshot, setSnapshot] = useState(record);
  if (record && !snapshot) setSnapshot(record);
  return snapshot;
}
