import { ALL_DATES, type DateRange } from '../common/dates';
import type { RecordOf } from './collections';
import type { DatedCollectionName, RecordReader } from './RecordSet';

/** Returns the dates of the latest `matchCount` matches, or `ALL_DATES` if there are fewer. */
export function getLatestRange<Name extends DatedCollectionName>(
  records: RecordReader,
  collection: Name,
  matchCount: number,
  isMatch: (record: RecordOf<Name>) => boolean,
): DateRange {
  const earliestMatch = records.findLatest(collection, isMatch, matchCount - 1);
  return earliestMatch ? { ...ALL_DATES, from: earliestMatch.date } : ALL_DATES;
}
