import type { Exercise } from '@core/exercises/schemas';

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
