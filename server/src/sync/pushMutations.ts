import type { DatabaseError } from 'pg';

import { createFieldError, type ErrorBody } from '@core/common/api';
import { isCollectionName } from '@core/sync/collections';
import type { Mutation, MutationResult } from '@core/sync/protocol';
import { getCollectionRules, type Writer } from '@core/sync/registry';

import type { ServerContext } from '../context';
import { getConstraintViolation } from '../db/database';
import { applyMutations } from './applyMutations';
import { getMutationId } from './evaluateMutation';
import { runMemberTransaction } from './memberTransaction';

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
