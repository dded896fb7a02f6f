import type { UseQueryResult } from '@tanstack/react-query';

import type { ClientSummary } from '@core/coaching/schemas';
import { addDays, type IsoDate } from '@core/common/dates';
import type { RecordReader } from '@core/sync/RecordSet';

import { SCHEDULE_COLLECTIONS } from '../training/useSchedule';
import { useClientRecords } from '../useClientRecords';

/** A member can log a workout before its date. */
const EARLY_LOG_DAY_COUNT = 60;

/** Reads a client's assignments, and her schedule from `startDate` or today, whichever is earlier. */
export function useClientSchedule(
  { id, today }: ClientSummary,
  startDate: IsoDate = today,
): UseQueryResult<RecordReader> {
  return useClientRecords(id, {
    from: addDays(startDate < today ? startDate : today, -EARLY_LOG_DAY_COUNT),
    collections: SCHEDULE_COLLECTIONS,
  });
}
