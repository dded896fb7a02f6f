import { addDays, ALL_DATES, type IsoDate } from '../common/dates';
import { listDistinctWorkouts } from '../devices/distinctWorkouts';
import type { RecordReader } from '../sync/RecordSet';
import type { WorkoutLog } from './schemas';

const PAGE_DAY_COUNT = 120;

export interface LogHistory {
  /** Newest first. */
  logs: WorkoutLog[];
  hasMore: boolean;
}

/** Reads the newest `pageCount` pages. Each page ends on a log, so a gap yields no empty page. */
export function readLogHistory(records: RecordReader, pageCount: number): LogHistory {
  const findLogBefore = (date: IsoDate): WorkoutLog | undefined =>
    records.findLatest('workoutLogs', (log) => log.date < date && !log.isHidden);

  let from = ALL_DATES.to;
  let olderLog = findLogBefore(from);
  for (let pageIndex = 0; pageIndex < pageCount && olderLog; pageIndex += 1) {
    from = addDays(olderLog.date, -PAGE_DAY_COUNT);
    olderLog = findLogBefore(from);
  }
  const logs = listDistinctWorkouts(records.listInRange('workoutLogs', { from, to: ALL_DATES.to }));
  return { logs: logs.reverse(), hasMore: olderLog !== undefined };
}
