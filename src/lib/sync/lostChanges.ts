import type { Change } from '@core/sync/collections';
import { RecordSet } from '@core/sync/RecordSet';
import { canWriteCollection } from '@core/sync/registry';

/** The backup may name an earlier coach, with whom she never shared the photo. */
function makePrivate(change: Change): Change {
  if (change.collection !== 'progressPhotos') return change;
  return { ...change, record: { ...change.record, sharedWithCoach: false } };
}

/** Returns the member's own writes that the phone holds and a restored backup lacks. */
export function listLostChanges(
  cachedChanges: readonly Change[],
  restoredChanges: readonly Change[],
): Change[] {
  const restoredRecords = new RecordSet(restoredChanges);
  return cachedChanges
    .filter(({ collection, record }) => {
      const restoredStamp =
        restoredRecords.getIncludingDeleted(collection, record.id)?.updatedAt ?? '';
      return canWriteCollection('member', collection) && record.updatedAt > restoredStamp;
    })
    .map(makePrivate);
}
