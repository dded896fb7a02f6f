import type { UseQueryResult } from '@tanstack/react-query';

import { addDays } from '@core/common/dates';
import type { RecordReader } from '@core/sync/RecordSet';
import type { PlanAssignment } from '@core/training/schemas';

import { useClientRecords } from '../useClientRecords';

/** A member can log a workout before her plan starts. */
const EARLY_LOG_DAY_COUNT = 60;

export function useClientSchedule({
  memberId,
  startDate,
}: PlanAssignment): UseQueryResult<RecordReader> {
  return useClientRecords(memberId, {
    from: addDays(startDate, -EARLY_LOG_DAY_COUNT),
    collections: [
      'planAssignments',
      'scheduledWorkouts',
      'workoutOverrides',
      'workoutLogs',
      'pauses',
    ],
  });
}
