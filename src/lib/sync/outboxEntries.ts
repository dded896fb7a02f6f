import { isLocalMediaPath } from '@core/media/schemas';
import type { Change, RecordKey } from '@core/sync/collections';
import { createUpdateStamp, type Mutation } from '@core/sync/protocol';
import type { RecordSet } from '@core/sync/RecordSet';
import { getCollectionRules, getParentKey, getStringField } from '@core/sync/registry';

import type { OutboxEntry } from '@/storage/Outbox';

function serializeKey({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

export function getChangeKey({ collection, record }: Change): string {
  return serializeKey({ collection, id: record.id });
}

export function isEntryOf({ change }: OutboxEntry, { collection, id }: RecordKey): boolean {
  return change.record.id === id && change.collection === collection;
}

export function listEntryChanges(entries: readonly OutboxEntry[]): Change[] {
  return entries.flatMap(({ change, derivedChanges }) => [change, ...derivedChanges]);
}

/** Returns the path of the record's image if it has not been uploaded yet. */
export function getLocalMediaPath({ collection, record }: Change): string | null {
  const { media } = getCollectionRules(collection);
  const path = media && getStringField(record, media.field);
  return path && isLocalMediaPath(path) ? path : null;
}

/** Returns the entries that match `isRoot`, and the later entries that depend on them. */
export function listWithDependants(
  entries: readonly OutboxEntry[],
  isRoot: (entry: OutboxEntry) => boolean,
): OutboxEntry[] {
  const keys = new Set<string>();
  return entries.filter((entry) => {
    const key = getChangeKey(entry.change);
    const parentKey = getParentKey(entry.change.collection, entry.change.record);
    const isIncluded =
      isRoot(entry) || keys.has(key) || (parentKey !== null && keys.has(serializeKey(parentKey)));
    if (isIncluded) keys.add(key);
    return isIncluded;
  });
}

/** A rejected entry, or one that awaits an upload, blocks only its dependants. */
export function listSendableEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const blockedEntries = new Set(
    listWithDependants(
      entries,
      (entry) => entry.error !== undefined || getLocalMediaPath(entry.change) !== null,
    ),
  );
  return entries.filter((entry) => !blockedEntries.has(entry));
}

export function toMutation({
  change: { collection, record },
  omitsHiddenFlag,
}: OutboxEntry): Mutation {
  return { collection, record: omitsHiddenFlag ? { ...record, isHidden: undefined } : record };
}

export function replaceRecordFields(entry: OutboxEntry, fields: object): OutboxEntry {
  return {
    ...entry,
    change: { ...entry.change, record: { ...entry.change.record, ...fields } } as Change,
  };
}

/** Returns the entries stamped after `nowMs`, with new stamps in the same order per record. */
export function restampFutureEntries(
  entries: readonly OutboxEntry[],
  confirmed: RecordSet,
  nowMs: number,
): OutboxEntry[] {
  const stampsByKey = new Map<string, string>();
  return entries.flatMap((entry) => {
    const { collection, record } = entry.change;
    const key = getChangeKey(entry.change);
    const previousStamp =
      stampsByKey.get(key) ?? confirmed.getIncludingDeleted(collection, record.id)?.updatedAt;
    const isInFuture = Date.parse(record.updatedAt) > nowMs;
    const updatedAt = isInFuture ? createUpdateStamp(nowMs, previousStamp) : record.updatedAt;
    stampsByKey.set(key, updatedAt);
    return isInFuture ? [replaceRecordFields(entry, { updatedAt })] : [];
  });
}
