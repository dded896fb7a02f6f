import { addDays, type DateRange, getTrailingRange, type IsoDate } from '../common/dates';
import type { Edit } from '../sync/collections';
import { type MergeContext, mergeRecord } from '../sync/mergeRecord';
import { getImportId, type Provider } from '../sync/recordFields';
import type { RecordReader } from '../sync/RecordSet';
import { omitProviderMeals } from './omitProviderMeals';
import { convertSample, type HealthSample } from './samples';

const FIRST_IMPORT_DAY_COUNT = 28;
const MAX_IMPORT_DAY_COUNT = 90;
/** A wearable can upload its data days late. */
const OVERLAP_DAY_COUNT = 7;

export const IMPORT_COLLECTIONS = ['workoutLogs', 'mealEntries', 'measurements'] as const;
export type ImportCollection = (typeof IMPORT_COLLECTIONS)[number];

export interface HealthBatch {
  samples: HealthSample[];
  /** The `externalId` of each record that was deleted at the source. */
  deletedIds: string[];
}

interface ImportContext extends MergeContext {
  provider: Provider;
  timestamp: string;
}

/** Returns the dates to read, given the date of the previous successful read. */
export function getImportRange(today: IsoDate, lastReadDate: IsoDate | null): DateRange {
  if (!lastReadDate) return getTrailingRange(today, FIRST_IMPORT_DAY_COUNT);
  const maxRange = getTrailingRange(today, MAX_IMPORT_DAY_COUNT);
  const from = addDays(lastReadDate < today ? lastReadDate : today, -OVERLAP_DAY_COUNT);
  return from > maxRange.from ? { from, to: today } : maxRange;
}

function isValidChange(
  records: RecordReader,
  { collection, record }: Edit,
  context: ImportContext,
): boolean {
  const stored = records.get(collection, record.id);
  const updatedAt = stored?.updatedAt ?? context.timestamp;
  const merged = mergeRecord(collection, stored, { ...record, updatedAt }, context);
  if (merged.error) return false;
  return (
    !stored ||
    Object.entries(merged.change.record).some(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(Reflect.get(stored, field)),
    )
  );
}

function listDeletions(
  records: RecordReader,
  deletedIds: readonly string[],
  { provider, timestamp }: ImportContext,
): Edit[] {
  return deletedIds.flatMap((externalId) => {
    const id = getImportId(provider, externalId);
    return IMPORT_COLLECTIONS.filter((collection) => records.get(collection, id)).map(
      (collection) => ({ collection, record: { id, deletedAt: timestamp } }),
    );
  });
}

export function listLiveSamples({ samples, deletedIds }: HealthBatch): HealthSample[] {
  const deletedIdSet = new Set(deletedIds);
  return samples.filter(
    (sample) => !('externalId' in sample && deletedIdSet.has(sample.externalId)),
  );
}

/**
 * The import path of the phone and the server. Returns the edits that bring `records` up to date
 * with a batch, without its invalid and unchanged samples.
 */
export function planImport(
  records: RecordReader,
  batch: HealthBatch,
  context: ImportContext,
): Edit[] {
  const edits = omitProviderMeals(records, listLiveSamples(batch))
    .map((sample) => convertSample(context.provider, sample))
    .filter((edit) => isValidChange(records, edit, context));
  return [...edits, ...listDeletions(records, batch.deletedIds, context)];
}
