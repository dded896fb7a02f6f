import type { IsoDate } from '@core/common/dates';
import type { ScheduledWorkout } from '@core/training/schemas';

import { AppError } from '@/lib/errors';

import { useClientRecords } from '../useClientRecords';
import type { PlanQuery } from './usePlans';

/** `date` is the day on which the workout is due, after any move. */
export function useClientWorkout(
  memberId: string,
  workoutId: string,
  date: IsoDate,
): PlanQuery<ScheduledWorkout> {
  const {
    data: records,
    error,
    refetch,
  } = useClientRecords(memberId, {
    from: date,
    to: date,
    collections: ['scheduledWorkouts'],
  });
  const data = records?.get('scheduledWorkouts', workoutId);
  if (!records || data) return { data, error, refetch };
  const message = `workoutId ${workoutId} was not found on ${date}`;
  return { data, error: new AppError({ code: 'not_found', message }), refetch };
}
