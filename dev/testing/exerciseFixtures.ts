import type { IsoDate } from '@core/common/dates';
import type { Exercise } from '@core/exercises/schemas';
import type { Mutation } from '@core/sync/protocol';

import { createMutation } from './fixtures';

/** A screen test serves these as `responses: { 'GET /exercises': { items } }`. */
export function createExercise({ id = 'back-squat', ...fields }: Partial<Exercise> = {}): Exercise {
  return {
    id,
    name: 'Back squat',
    muscleGroup: 'quads',
    equipment: 'barbell',
    trackingType: 'reps',
    isPerSide: false,
    cues: ['Rest the bar on your upper back'],
    videoUrl: `/${id}.mp4`,
    thumbUrl: `/${id}.webp`,
    isArchived: false,
    ...fields,
  };
}

/** Returns an assignment with one workout of one exercise on `date`, for `insertRecords`. */
export function createScheduleMutations(exerciseId: string, date: IsoDate): Mutation[] {
  const items = [{ exerciseId, sets: 3, targetReps: 8, restSec: 60 }];
  return [
    createMutation('planAssignments', { id: 'assignment', startDate: date }),
    createMutation('scheduledWorkouts', { assignmentId: 'assignment', date, items }),
  ];
}
