import { estimateOneRepMax } from '../training/personalBests';
import type { WorkoutLog } from '../training/schemas';
import type { WorkoutSummary } from './schemas';

export interface WorkoutSummarySource extends Pick<
  WorkoutLog,
  'date' | 'title' | 'durationMin' | 'sets'
> {
  /** The exercises for which the log earned a personal-best badge. */
  bestExerciseIds: readonly string[];
}

/** Of several personal bests, selects the set with the highest estimated one-rep max. */
export function summarizeWorkout(source: WorkoutSummarySource): WorkoutSummary {
  const { date, title, durationMin, sets, bestExerciseIds } = source;
  const [bestSet] = sets
    .filter(({ exerciseId }) => bestExerciseIds.includes(exerciseId))
    .sort((left, right) => estimateOneRepMax(right) - estimateOneRepMax(left));
  return {
    date,
    title,
    durationMin,
    exerciseId: (bestSet ?? sets[0])?.exerciseId ?? null,
    personalBest: bestSet ? { reps: bestSet.reps, loadKg: bestSet.loadKg } : null,
  };
}
