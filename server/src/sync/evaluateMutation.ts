import { isDeepStrictEqual } from 'node:util';

import { createFieldError, type ErrorBody } from '@core/common/api';
import {
  type Change,
  type CollectionName,
  isCollectionName,
  type RecordOf,
} from '@core/sync/collections';
import { type MergeContext, mergeRecord } from '@core/sync/mergeRecord';
import { createUpdateStamp, MAX_CLOCK_SKEW_MS, type Mutation } from '@core/sync/protocol';
import type { RecordSet } from '@core/sync/RecordSet';
import {
  canWriteCollection,
  getCollectionRules,
  getParentKey,
  getStringField,
  type Writer,
} from '@core/sync/registry';

type Evaluation =
  | { status: 'applied'; change: Change }
  | { status: 'superseded'; record: RecordOf<CollectionName> }
  | { status: 'rejected'; error: ErrorBody; invalidFieldCount?: number };

export interface EvaluationContext extends MergeContext {
  writer: Writer;
  nowMs: number;
}

export function getMutationId({ record }: Mutation): string {
  return getStringField(record, 'id') ?? '';
}

function rejectField(code: string, field: string, message: string): Evaluation {
  return { status: 'rejected', error: createFieldError(code, field, message) };
}

function isFromOtherSource(record: object | undefined, source: string): boolean {
  return record !== undefined && 'source' in record && record.source !== source;
}

/** Decides one mutation against `records`, which holds its stored record and its parent. */
export function evaluateMutation(
  records: RecordSet,
  mutation: Mutation,
  context: EvaluationContext,
): Evaluation {
  const { collection } = mutation;
  const { writer, nowMs } = context;
  if (!isCollectionName(collection))
    return rejectField('validation_failed', 'collection', 'is unknown');
  if (!canWriteCollection(writer, collection))
    return rejectField('forbidden', 'collection', `a ${writer} cannot write ${collection}`);

  const stored = records.getIncludingDeleted(collection, getMutationId(mutation));
  const isStampedByServer = writer === 'server' || writer === 'coach';
  const updatedAt = isStampedByServer
    ? createUpdateStamp(nowMs, stored?.updatedAt)
    : mutation.record.updatedAt;
  const merged = mergeRecord(collection, stored, { ...mutation.record, updatedAt }, context);
  if (merged.error) return { status: 'rejected', ...merged };

  const { record } = merged.change;
  if (
    writer === 'watch' &&
    (isFromOtherSource(stored, 'watch') || isFromOtherSource(record, 'watch'))
  ) {
    return rejectField('forbidden', 'source', 'must be watch');
  }
  if (!isStampedByServer && Date.parse(record.updatedAt) > nowMs + MAX_CLOCK_SKEW_MS) {
    return rejectField(
      'clock_skew',
      'updatedAt',
      `is more than ${MAX_CLOCK_SKEW_MS} ms ahead of the server`,
    );
  }
  const isUnchanged =
    isStampedByServer && isDeepStrictEqual({ ...record, updatedAt: stored?.updatedAt }, stored);
  if (stored && (record.updatedAt <= stored.updatedAt || isUnchanged))
    return { status: 'superseded', record: stored };

  const parentKey = getParentKey(collection, record);
  if (parentKey && !records.getIncludingDeleted(parentKey.collection, parentKey.id)) {
    const field = getCollectionRules(collection).parent?.field ?? 'id';
    return rejectField(
      'missing_reference',
      field,
      `${parentKey.id} is not in ${parentKey.collection}`,
    );
  }
  return { status: 'applied', change: merged.change };
}
