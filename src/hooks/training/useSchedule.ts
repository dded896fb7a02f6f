import { useCallback } from 'react';

import type { IsoDate } from '@core/common/dates';
import { type CurrentPlan, readCurrentPlan } from '@core/training/currentPlan';
import { readSchedule, resolveWorkouts } from '@core/training/readSchedule';
import type { ScheduleEntry } from '@core/training/schedule';

import { useToday } from '../useClock';
import { useRecordComputation, useRecordSelector } from '../useRecords';

export const SCHEDULE_COLLECTIONS = [
  'planAssignments',
  'scheduledWorkouts',
  'workoutOverrides',
  'workoutLogs',
  'pauses',
] as const;

export function useCurrentPlan(): CurrentPlan | null {
  const today = useToday();
  return useRecordComputation(
    useCallback((records) => readCurrentPlan(records, today), [today]),
    SCHEDULE_COLLECTIONS,
  );
}

export function useTodayEntries(today: IsoDate): ScheduleEntry[] {
  return useRecordComputation(
    useCallback((records) => readSchedule(records, { from: today, to: today }, today), [today]),
    SCHEDULE_COLLECTIONS,
  );
}

export function useScheduleEntry(workoutId: string): ScheduleEntry | undefined {
  const today = useToday();
  return useRecordSelector((records) => {
    const workout = records.get('scheduledWorkouts', workoutId);
    return workout && resolveWorkouts(records, [workout], today)[0];
  });
}
