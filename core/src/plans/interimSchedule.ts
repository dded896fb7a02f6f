import { addDays, type DateRange, type IsoDate } from '../common/dates';
import type { RecordReader } from '../sync/RecordSet';
import { readSchedule } from '../training/readSchedule';
import type { ScheduleEntry } from '../training/schedule';
import type { PlanAssignment } from '../training/schemas';

export function findActiveAssignment(records: RecordReader): PlanAssignment | undefined {
  return records.list('planAssignments').find(({ status }) => status === 'active');
}

/** Returns the dates from `today` until the active assignment starts, or null once it has started. */
export function getInterimRange(records: RecordReader, today: IsoDate): DateRange | null {
  const startDate = findActiveAssignment(records)?.startDate;
  return startDate && startDate > today ? { from: today, to: addDays(startDate, -1) } : null;
}

/** Returns the workouts of earlier assignments that are due before the active one starts. */
export function readInterimSchedule(records: RecordReader, today: IsoDate): ScheduleEntry[] {
  const range = getInterimRange(records, today);
  return range ? readSchedule(records, range, today) : [];
}
