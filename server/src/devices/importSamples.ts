import { addDays, getLatestCurrentDate } from '@core/common/dates';
import { dateSchema } from '@core/common/fields';
import { IMPORT_COLLECTIONS, type ImportCollection, planImport } from '@core/devices/planImport';
import type { HealthDataType } from '@core/devices/providers';
import type { HealthSample } from '@core/devices/samples';
import type { RecordOf } from '@core/sync/collections';
import { getImportId } from '@core/sync/recordFields';
import { type RecordReader, RecordSet } from '@core/sync/RecordSet';

import { applyMutations } from '../sync/applyMutations';
import type { MemberTransaction } from '../sync/memberTransaction';
import { readChanges, selectDateRange } from '../sync/recordQueries';
import type { SampleList } from './adapters/SampleList';
import type { Grant } from './grantQueries';

type ImportedRecord = RecordOf<ImportCollection>;

/** The dates of one instant in two time zones differ by at most this many days. */
const MAX_DATE_SHIFT_DAYS = 2;

function getDataType(record: ImportedRecord): HealthDataType {
  if ('slot' in record) return 'meals';
  if ('sets' in record) return 'workouts';
  return record.weightKg === null ? 'bodyFat' : 'weight';
}

function isCovered(record: ImportedRecord, lists: readonly SampleList[]): boolean {
  const type = getDataType(record);
  return lists.some(
    ({ coverage }) => coverage?.types.includes(type) && coverage.dates.includes(record.date),
  );
}

/** Ignores records that precede `grant`, because they may come from another provider account. */
function listDeletedIds(
  records: RecordReader,
  grant: Grant,
  lists: readonly SampleList[],
): string[] {
  const liveIds = new Set(
    lists
      .flatMap(({ samples }) => samples)
      .flatMap((sample) => ('externalId' in sample ? sample.externalId : [])),
  );
  return IMPORT_COLLECTIONS.flatMap((collection) => records.list(collection))
    .filter(({ provider, updatedAt }) => provider === grant.provider && updatedAt > grant.createdAt)
    .filter((record) => isCovered(record, lists))
    .flatMap(({ externalId }) => (externalId && !liveIds.has(externalId) ? externalId : []));
}

/** A Withings weigh-in is dated in the member's current time zone, which can change between reads. */
function applyStoredDate(records: RecordReader, grant: Grant, sample: HealthSample): HealthSample {
  if (!('externalId' in sample)) return sample;
  const stored = records.get('measurements', getImportId(grant.provider, sample.externalId));
  return stored ? { ...sample, date: stored.date } : sample;
}

export async function importSamples(
  transaction: MemberTransaction,
  grant: Grant,
  lists: readonly SampleList[],
): Promise<void> {
  const { database, member, today } = transaction;
  const samples = lists.flatMap((list) => list.samples);
  const [from] = [
    ...samples.flatMap(({ date }) => dateSchema.safeParse(date).data ?? []),
    ...lists.flatMap(({ coverage }) => coverage?.dates ?? []),
  ].sort();
  if (!from) return;

  const maxDate = getLatestCurrentDate(Date.now());
  const selections = [...IMPORT_COLLECTIONS, 'dailyMetrics' as const].map((collection) =>
    selectDateRange(collection, { from: addDays(from, -MAX_DATE_SHIFT_DAYS), to: maxDate }),
  );
  const records = new RecordSet(await readChanges(database, member.id, selections));
  const timestamp = new Date().toISOString();
  const edits = planImport(
    records,
    {
      samples: samples.map((sample) => applyStoredDate(records, grant, sample)),
      deletedIds: listDeletedIds(records, grant, lists),
    },
    { provider: grant.provider, memberId: member.id, today, maxDate, timestamp },
  );
  if (edits.length > 0) await applyMutations(transaction, 'server', edits);
}
