import { recordIdSchema } from '@core/common/fields';
import {
  type Change,
  COLLECTION_NAMES,
  isCollectionName,
  type RecordKey,
} from '@core/sync/collections';
import type { Mutation } from '@core/sync/protocol';
import { getParentKey } from '@core/sync/registry';

import { selectDerivationState } from './derivationInputs';
import { getMutationId } from './evaluateMutation';
import type { MemberScope } from './memberTransaction';
import { readChanges, type RecordSelection, selectIds } from './recordQueries';
import { selectStreakBadges } from './streakInputs';

function listMutationKeys(mutation: Mutation): RecordKey[] {
  const { collection, record } = mutation;
  if (!isCollectionName(collection)) return [];
  const keys = [{ collection, id: getMutationId(mutation) }, getParentKey(collection, record)];
  return keys
    .filter((key) => key !== null)
    .filter(({ id }) => recordIdSchema.safeParse(id).success);
}

/** A habit comes with its badges, which determine whether a check needs the habit's history. */
function selectKeys(keys: readonly RecordKey[]): RecordSelection[] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const ids = keys.filter((key) => key.collection === collection).map(({ id }) => id);
    if (ids.length === 0) return [];
    return [
      selectIds(collection, ids),
      ...(collection === 'habits' ? [selectStreakBadges(ids)] : []),
    ];
  });
}

/** Reads the records that `mutations` replace, their parents, and the state that they can affect. */
export async function readStoredRecords(
  { database, member }: MemberScope,
  mutations: readonly Mutation[],
): Promise<Change[]> {
  const keys = mutations.flatMap(listMutationKeys);
  const collections = keys.map(({ collection }) => collection);
  const changes = await readChanges(database, member.id, [
    ...selectKeys(keys),
    ...selectDerivationState(collections),
  ]);

  // A mutation that omits its parent's id keeps the parent of the stored record.
  const unreadParentKeys = changes
    .flatMap(({ collection, record }) => getParentKey(collection, record) ?? [])
    .filter(
      (parentKey) =>
        !keys.some(
          ({ collection, id }) => collection === parentKey.collection && id === parentKey.id,
        ),
    );
  return [...changes, ...(await readChanges(database, member.id, selectKeys(unreadParentKeys)))];
}
