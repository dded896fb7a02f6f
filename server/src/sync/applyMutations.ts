import * as z from 'zod';

import { createFieldError } from '@core/common/api';
import { getLatestCurrentDate } from '@core/common/dates';
import { type Change, COLLECTION_SCHEMAS, type Edit } from '@core/sync/collections';
import { deriveChanges } from '@core/sync/deriveChanges';
import type { Mutation, MutationResult } from '@core/sync/protocol';
import { RecordSet } from '@core/sync/RecordSet';
import type { Writer } from '@core/sync/registry';

import { RequestError } from '../http/RequestError';
import { evaluateMutation, type EvaluationContext, getMutationId } from './evaluateMutation';
import type { MemberScope, MemberTransaction } from './memberTransaction';
import { readDerivationHistory, readStoredRecords } from './storedRecords';
import { writeVersionedRecords } from './writeRecords';

interface Replay {
  results: MutationResult[];
  appliedChanges: Change[];
  /** The applied records, and the records derived from them. */
  changedRecords: RecordSet;
}

const COMPILED_SCHEMAS = Object.fromEntries(
  Object.entries(COLLECTION_SCHEMAS).map(([collection, schema]) => [collection, z.compile(schema)]),
) as typeof COLLECTION_SCHEMAS;

/** Describing every invalid field of a full batch would block the event loop for seconds. */
const MAX_INVALID_FIELD_COUNT = 20_000;

function assertInvalidFieldCount(invalidFieldCount: number): void {
  if (invalidFieldCount <= MAX_INVALID_FIELD_COUNT) return;
  const message = `must have at most ${MAX_INVALID_FIELD_COUNT} invalid fields in all`;
  throw new RequestError(400, createFieldError('validation_failed', 'mutations', message));
}

/** Applies `mutations` in memory one at a time, so that a batch equals separate pushes. */
function replayMutations(
  storedChanges: readonly Change[],
  mutations: readonly Mutation[],
  context: EvaluationContext,
): Replay {
  const records = new RecordSet(storedChanges);
  const changedRecords = new RecordSet();
  const appliedChanges: Change[] = [];
  const putChange = (change: Change): void => {
    records.put(change);
    changedRecords.put(change);
  };

  let invalidFieldCount = 0;
  const results = mutations.map((mutation): MutationResult => {
    const id = getMutationId(mutation);
    const evaluation = evaluateMutation(records, mutation, context);
    if (evaluation.status === 'rejected') {
      invalidFieldCount += evaluation.invalidFieldCount ?? 0;
      assertInvalidFieldCount(invalidFieldCount);
      return { id, status: 'rejected', error: evaluation.error };
    }
    if (evaluation.status === 'superseded') return { id, ...evaluation };
    const { change } = evaluation;
    appliedChanges.push(change);
    putChange(change);
    deriveChanges(records, change, context.today).forEach(putChange);
    return { id, status: 'applied', record: records.getIncludingDeleted(change.collection, id) };
  });
  return { results, appliedChanges, changedRecords };
}

/** The only write path for a member's records. Returns one result per mutation, in order. */
export async function applyMutations(
  scope: MemberScope,
  writer: Writer,
  mutations: readonly Mutation[],
): Promise<MutationResult[]> {
  const { member, today } = scope;
  const nowMs = Date.now();
  const context = {
    writer,
    nowMs,
    memberId: member.id,
    today,
    maxDate: getLatestCurrentDate(nowMs),
    schemas: COMPILED_SCHEMAS,
  };
  const storedChanges = await readStoredRecords(scope, mutations);
  const stored = new RecordSet(storedChanges);

  // A first replay yields the valid changes, which determine the history that derivation needs.
  const firstReplay = replayMutations(storedChanges, mutations, context);
  const history = await readDerivationHistory(scope, stored, firstReplay.appliedChanges);
  const { results, changedRecords } =
    history.length === 0
      ? firstReplay
      : replayMutations([...storedChanges, ...history], mutations, context);

  await writeVersionedRecords(scope, stored, changedRecords);
  return results;
}

/** Applies edits that the server stamps. Any rejection throws, which rolls the transaction back. */
export async function saveRecords(
  transaction: MemberTransaction,
  writer: 'server' | 'coach',
  edits: readonly (Edit | Mutation)[],
): Promise<MutationResult[]> {
  const results = await applyMutations(transaction, writer, edits);
  const error = results.find((result) => result.error)?.error;
  if (error) throw new RequestError(error.code === 'forbidden' ? 403 : 400, error);
  return results;
}
