import type { DatabaseError } from 'pg';

import { createFieldError, type ErrorBody } from '@core/common/api';
import { isCollectionName } from '@core/sync/collections';
import type { Mutation, MutationResult } from '@core/sync/protocol';
import { getCollectionRules, type Writer } from '@core/sync/registry';

import type { Principal } from '../accounts/principal';
import { getDateInTimezone } from '../accounts/timezones';
import type { ServerContext } from '../context';
import { getConstraintViolation } from '../db/database';
import { applyMutations } from './applyMutations';
import { getMutationId } from './evaluateMutation';
import { runMemberTransaction } from './memberTransaction';
import { VersionConflictError } from './writeRecords';

const FOREIGN_KEY_VIOLATION = '23503';

function describeViolation(
  { collection }: Mutation,
  { code, constraint }: DatabaseError,
): ErrorBody {
  const mediaField = isCollectionName(collection) && getCollectionRules(collection).media?.field;
  return mediaField && code === FOREIGN_KEY_VIOLATION
    ? createFieldError(
        'missing_reference',
        mediaField,
        'must be the path of an upload by this member',
      )
    : { code: 'constraint_violated', message: `The record violates the constraint ${constraint}` };
}

/** Applies a batch in one transaction. After a constraint violation, retries each mutation alone. */
export async function pushMutations(
  context: ServerContext,
  memberId: string,
  writer: Writer,
  mutations: readonly Mutation[],
): Promise<MutationResult[]> {
  try {
    return await runMemberTransaction(context, memberId, (transaction) =>
      applyMutations(transaction, writer, mutations),
    );
  } catch (error) {
    const violation = getConstraintViolation(error);
    if (!violation) throw error;
    if (mutations.length === 1) {
      return mutations.map((mutation) => ({
        id: getMutationId(mutation),
        status: 'rejected',
        error: describeViolation(mutation, violation),
      }));
    }
    const results: MutationResult[] = [];
    for (const mutation of mutations)
      results.push(...(await pushMutations(context, memberId, writer, [mutation])));
    return results;
  }
}

/**
 * Saves the three round trips of a transaction by relying on the version that was read with the
 * session. After a conflict or a constraint violation nothing is written, and `pushMutations` runs.
 */
export async function pushOptimistically(
  context: ServerContext,
  { userId, role, coachId, timezone, syncVersion }: Principal,
  mutations: readonly Mutation[],
): Promise<MutationResult[]> {
  const writer = role === 'watch' ? 'watch' : 'member';
  const member = { id: userId, coachId, timezone, syncVersion };
  const scope = { database: context.database, member, today: getDateInTimezone(timezone) };
  try {
    const results = await applyMutations(scope, writer, mutations);
    if (member.syncVersion > syncVersion) context.recordSignals.sendSignal(member);
    return results;
  } catch (error) {
    if (!(error instanceof VersionConflictError) && !getConstraintViolation(error)) throw error;
    return pushMutations(context, userId, writer, mutations);
  }
}
