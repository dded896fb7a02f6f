import type { DateRange } from '@core/common/dates';
import { type Change, COLLECTION_NAMES, type CollectionName } from '@core/sync/collections';
import type { Mutation, MutationResult } from '@core/sync/protocol';
import { canCoachRead, getCollectionRules } from '@core/sync/registry';

import type { Principal } from '../accounts/principal';
import { assertCoachAccess, getAccessibleMember } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import { saveRecords } from './applyMutations';
import { runMemberTransaction } from './memberTransaction';
import {
  readChanges,
  type RecordSelection,
  selectDateRange,
  selectLiveRecords,
} from './recordQueries';

function selectCollection(collection: CollectionName, range: DateRange): RecordSelection {
  return getCollectionRules(collection).dating
    ? selectDateRange(collection, range)
    : selectLiveRecords(collection);
}

function selectWorkoutsMovedIntoRange({ from, to }: DateRange): RecordSelection {
  return {
    collection: 'scheduledWorkouts',
    condition: `
      deleted_at is null and date not between ? and ? and id in (
        select id from workout_overrides
        where member_id = $1 and deleted_at is null and moved_to_date between ? and ?)`,
    values: [from, to, from, to],
  };
}

/** Returns the undated records, and those in `range`, that `principal` may see now. */
export async function readVisibleRecords(
  { database }: ServerContext,
  principal: Principal,
  memberId: string,
  { collections, ...range }: DateRange & { collections: CollectionName[] },
): Promise<Change[]> {
  const member = await getAccessibleMember(database, principal, memberId);
  const selections = COLLECTION_NAMES.filter((collection) => collections.includes(collection)).map(
    (collection) => selectCollection(collection, range),
  );
  if (collections.includes('scheduledWorkouts'))
    selections.push(selectWorkoutsMovedIntoRange(range));
  const changes = await readChanges(database, memberId, selections);
  if (principal.userId === member.id) return changes;
  return changes.filter(({ collection, record }) => canCoachRead(collection, record, member));
}

/** Saves all of a coach's edits to her client's records, or none. */
export function saveClientRecords(
  context: ServerContext,
  principal: Principal,
  memberId: string,
  mutations: readonly Mutation[],
): Promise<MutationResult[]> {
  return runMemberTransaction(context, memberId, (transaction) => {
    assertCoachAccess(principal, transaction.member);
    return saveRecords(transaction, 'coach', mutations);
  });
}
