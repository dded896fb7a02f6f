import { sortByDate } from '@core/common/dates';
import { IMPORT_COLLECTIONS, type ImportCollection } from '@core/devices/planImport';
import type { RecordOf } from '@core/sync/collections';
import type { RecordReader } from '@core/sync/RecordSet';

import { t } from '@/i18n';

import { useRecordComputation } from '../useRecords';

type ImportedRecord = RecordOf<ImportCollection>;

export interface HiddenImport extends Pick<ImportedRecord, 'id' | 'date' | 'provider'> {
  collection: ImportCollection;
  name: string;
}

function getImportName(record: ImportedRecord): string {
  if ('name' in record) return record.name;
  if ('title' in record) return record.title ?? t('sync.collections.workoutLogs');
  return t(record.weightKg === null ? 'devices.types.bodyFat' : 'devices.types.weight');
}

function listHiddenImports(records: RecordReader): HiddenImport[] {
  const hiddenImports = IMPORT_COLLECTIONS.flatMap((collection) =>
    records
      .list(collection)
      .filter(({ isHidden }) => isHidden)
      .map((record) => ({
        collection,
        id: record.id,
        date: record.date,
        provider: record.provider,
        name: getImportName(record),
      })),
  );
  return sortByDate(hiddenImports).reverse();
}

/** Newest first. */
export function useHiddenImports(): HiddenImport[] {
  return useRecordComputation(listHiddenImports);
}
