import { router } from 'expo-router';

import type { WorkoutLog } from '@core/training/schemas';

export function openWorkoutLog({ memberId, id }: Pick<WorkoutLog, 'memberId' | 'id'>): void {
  router.push({
    pathname: '/clients/[memberId]/workout-log/[logId]',
    params: { memberId, logId: id },
  });
}
