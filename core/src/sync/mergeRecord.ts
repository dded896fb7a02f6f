import { convertZodError, createFieldError, type ErrorBody } from '../common/api';
import type { IsoDate } from '../common/dates';
import { type Change, COLLECTION_SCHEMAS, type CollectionName, type RecordOf } from './collections';
import { findImportError } from './importRules';
import { getCollectionRules } from './registry';

export interface MergeContext {
  memberId: string;
  today: IsoDate;
  /** The latest date that a log may have. */
  maxDate: IsoDate;
  /** Compiled equivalents of `COLLECTION_SCHEMAS`, on a runtime where those are faster. */
  schemas?: typeof COLLECTION_SCHEMAS;
}

type MergeResult =
  { change: Change; error?: undefined } | { error: ErrorBody; invalidFieldCount?: number };

/** Applies `patch` to the stored record and validates the result, on the phone and the server. */
export function mergeRecord(
  collection: CollectionName,
  stored: RecordOf<CollectionName> | undefined,
  patch: object,
  { memberId, today, maxDate, schemas = COLLECTION_SCHEMAS }: MergeContext,
): MergeResult {
  const rules = getCollectionRules(collection);
  const parsed = schemas[collection].safeParse({
    memberId,
    ...rules.createDefaults?.(today),
    ...stored,
    ...patch,
  });
  if (!parsed.success)
    return { error: convertZodError(parsed.error), invalidFieldCount: parsed.error.issues.length };

  const record = rules.normalizeRecord?.(parsed.data, today) ?? parsed.data;
  if (record.memberId !== memberId) {
    return { error: createFieldError('forbidden', 'memberId', `must be ${memberId}`) };
  }
  // An unchanged date stays valid after the member moves to an earlier time zone.
  const storedDate = stored && 'date' in stored ? stored.date : null;
  if (
    rules.dating === 'past' &&
    'date' in record &&
    record.date > maxDate &&
    record.date !== storedDate
  ) {
    return {
      error: createFieldError(
        'future_date',
        'date',
        `must not be after ${maxDate}, received ${record.date}`,
      ),
    };
  }
  const naturalId = rules.getNaturalId?.(record) ?? record.id;
  if (record.id !== naturalId)
    return { error: createFieldError('validation_failed', 'id', `must be ${naturalId}`) };

  const error = findImportError(record, stored);
  return error ? { error } : { change: { collection, record } as Change };
}
