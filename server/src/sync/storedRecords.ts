import { recordIdSchema } from '@core/common/fields';
import {
  type Change,
  COLLECTION_NAMES,
  isCollectionName,
  type RecordKey,
} from '@core/sync/collections';
import type { Mutation } from '@core/sync/protocol';
import type { RecordReader } from '@core/sync/RecordSet';
import { getParentKey } from '@core/sync/registry';

import { getMutationId } from './evaluateMutation';
import { selectGoalHistory, selectStoredGoals } from './goalInputs';
import type { MemberScope } from './memberTransaction';
import { listLogDerivedKeys, selectPersonalBestHistory } from './personalBestInputs';
import { readChanges, type RecordSelection, selectIds, selectLiveRecords } from './recordQueries';
import { listStreakBadgeKeys, selectStreakHistory } from './streakInputs';

// `deriveChanges` reads from memory. These reads cover what it can need for a batch, without
// loading the member's whole history.

/** Returns the keys of a mutation's record, of its parent and of the records derived from it. */
function listRelatedKeys(mutation: Mutation): RecordKey[] {
  const { collection, record } = mutation;
  const id = getMutationId(mutation);
  if (!isCollectionName(collection) || !recordIdSchema.validate(id)) return [];
  const parentKey = getParentKey(collection, record);
  const parentKeys = parentKey && recordIdSchema.validate(parentKey.id) ? [parentKey] : [];
  return [
    { collection, id },
    ...parentKeys,
    ...(collection === 'habitChecks' ? parentKeys.flatMap(listStreakBadgeKeys) : []),
    ...(collection === 'workoutLogs' ? listLogDerivedKeys(id, record.sets) : []),
  ];
}

function formatKey(collection: string, id: string): string {
  return `${collection}/${id}`;
}

/** Returns the keys that only a stored record names, because its mutation omits or alters a field. */
function listUnreadKeys(
  mutations: readonly Mutation[],
  readKeys: readonly RecordKey[],
  storedChanges: readonly Change[],
): RecordKey[] {
  const mutatedKeys = new Set(
    mutations.map((mutation) => formatKey(mutation.collection, getMutationId(mutation))),
  );
  const knownKeys = new Set(readKeys.map(({ collection, id }) => formatKey(collection, id)));
  return storedChanges
    .filter(({ collection, record }) => mutatedKeys.has(formatKey(collection, record.id)))
    .flatMap(listRelatedKeys)
    .filter(({ collection, id }) => !knownKeys.has(formatKey(collection, id)));
}

function selectKeys(keys: readonly RecordKey[]): RecordSelection[] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const ids = keys.filter((key) => key.collection === collection).map(({ id }) => id);
    return ids.length === 0 ? [] : selectIds(collection, [...new Set(ids)]);
  });
}

/** Reads the records that `mutations` replace, their parents, and the records they can affect. */
export async function readStoredRecords(
  { database, member, today, loadedRecords }: MemberScope,
  mutations: readonly Mutation[],
): Promise<Change[]> {
  const keys = mutations.flatMap(listRelatedKeys);
  const collections = new Set(keys.map(({ collection }) => collection));
  const loadedChanges = keys.flatMap(({ collection, id }) => {
    const record = loadedRecords?.get(collection, id);
    return record ? ({ collection, record } as Change) : [];
  });
  const queriedChanges = await readChanges(database, member.id, [
    ...selectKeys(keys.filter(({ collection, id }) => !loadedRecords?.get(collection, id))),
    ...selectStoredGoals(collections, today),
    ...(collections.has('habitChecks') ? [selectLiveRecords('pauses')] : []),
  ]);
  const changes = [...loadedChanges, ...queriedChanges];
  const unreadKeys = listUnreadKeys(mutations, keys, changes);
  return [...changes, ...(await readChanges(database, member.id, selectKeys(unreadKeys)))];
}

/** Reads the earlier entries that deriving from `changes` needs. */
export function readDerivationHistory(
  { database, member, today }: MemberScope,
  stored: RecordReader,
  changes: readonly Change[],
): Promise<Change[]> {
  return readChanges(database, member.id, [
    ...selectPersonalBestHistory(stored, changes),
    ...selectStreakHistory(stored, changes),
    ...selectGoalHistory(stored, changes, today),
  ]);
}
