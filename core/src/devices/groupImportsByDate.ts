import type { IsoDate } from '../common/dates';

/** Returns one array of imported records per date. */
export function groupImportsByDate<Item extends { date: IsoDate; source: string }>(
  records: readonly Item[],
): Item[][] {
  const importsByDate: Record<IsoDate, Item[]> = {};
  for (const record of records) {
    if (record.source === 'import') (importsByDate[record.date] ??= []).push(record);
  }
  return Object.values(importsByDate);
}
