import type { Exercise } from '../exercises/schemas';

const FOCUS_BY_MUSCLE_GROUP = {
  quads: 'lowerBody',
  hamstrings: 'lowerBody',
  glutes: 'lowerBody',
  calves: 'lowerBody',
  chest: 'upperBody',
  back: 'upperBody',
  shoulders: 'upperBody',
  arms: 'upperBody',
  core: 'core',
  mobility: 'mobility',
  conditioning: 'conditioning',
} as const;

type WorkoutFocus = (typeof FOCUS_BY_MUSCLE_GROUP)[Exercise['muscleGroup']] | 'fullBody';

/** Classifies a new workout for its default title. Limb exercises outweigh the other groups. */
export function getWorkoutFocus(exercises: readonly Pick<Exercise, 'muscleGroup'>[]): WorkoutFocus {
  const focuses = exercises.map(({ muscleGroup }) => FOCUS_BY_MUSCLE_GROUP[muscleGroup]);
  const limbFocuses = focuses.filter((focus) => focus === 'lowerBody' || focus === 'upperBody');
  if (new Set(limbFocuses).size > 1) return 'fullBody';
  return limbFocuses[0] ?? focuses[0] ?? 'fullBody';
}
