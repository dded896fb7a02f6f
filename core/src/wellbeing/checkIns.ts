import { countDaysBetween, type IsoDate } from '../common/dates';
import type { RecordReader } from '../sync/RecordSet';
import { isPausedOn } from './pauses';
import type { CheckIn } from './schemas';

const CHECK_IN_INTERVAL_DAY_COUNT = 7;

export function findLatestCheckIn(records: RecordReader): CheckIn | undefined {
  return records.findLatest('checkIns', () => true);
}

/** A check-in is due a week after the previous one or after `signUpDate`, except in a pause. */
export function isCheckInDue(records: RecordReader, signUpDate: IsoDate, today: IsoDate): boolean {
  const previousDate = findLatestCheckIn(records)?.date ?? signUpDate;
  return (
    countDaysBetween(previousDate, today) >= CHECK_IN_INTERVAL_DAY_COUNT &&
    !isPausedOn(records.list('pauses'), today)
  );
}
