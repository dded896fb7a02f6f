import { useCallback } from 'react';

import type { IsoDate } from '@core/common/dates';
import { readInterimSchedule } from '@core/plans/interimSchedule';
import type { ScheduleEntry } from '@core/training/schedule';

import { SCHEDULE_COLLECTIONS } from '../training/useSchedule';
import { useRecordComputation } from '../useRecords';

/** The signed-in member's workouts that are due before her active plan starts. */
export function useInterimSchedule(today: IsoDate): ScheduleEntry[] {
  return useRecordComputation(
    useCallback((records) => readInterimSchedule(records, today), [today]),
    SCHEDULE_COLLECTIONS,
  );
}
