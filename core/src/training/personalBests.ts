import { compareStrings } from '../common/dates';
import { roundToDecimals } from '../common/numbers';
import type { LoggedSet, PersonalBest, WorkoutLog } from './schemas';

export const MIN_IMPROVEMENT_KG = 0.01;
const MAX_PLAUSIBLE_LOAD_RATIO = 2;

type BestSet = Pick<
  PersonalBest,
  'exerciseId' | 'best1RmKg' | 'reps' | 'loadKg' | 'workoutLogId' | 'date'
>;

/** Returns the Epley estimate in kg, or 0 for a set without reps or load. */
export function estimateOneRepMax({ reps, loadKg }: Pick<LoggedSet, 'reps' | 'loadKg'>): number {
  return reps < 1 ? 0 : roundToDecimals(loadKg * (1 + reps / 30), 3);
}

export function improvesOnBest(estimateKg: number, bestKg: number): boolean {
  return roundToDecimals(estimateKg - bestKg, 3) >= MIN_IMPROVEMENT_KG;
}

/** A load over twice the member's best needs her confirmation, because its badge is permanent. */
export function isImplausibleLoad(loadKg: number, best: PersonalBest | undefined): boolean {
  return best !== undefined && loadKg > MAX_PLAUSIBLE_LOAD_RATIO * best.best1RmKg;
}

/** Imported workouts count toward neither personal bests nor badges. */
export function isEligibleLog(log: WorkoutLog): boolean {
  return log.deletedAt === null && log.source !== 'import';
}

/** Orders logs from the oldest to the newest. */
export function compareLogs(left: WorkoutLog, right: WorkoutLog): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.startedAt ?? '', right.startedAt ?? '') ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the sets of `exerciseId` that count toward a best, each with its estimate. */
function listCandidateSets({ id, date, sets }: WorkoutLog, exerciseId: string): BestSet[] {
  return sets
    .filter((set) => set.exerciseId === exerciseId)
    .map(({ reps, loadKg }) => {
      const best1RmKg = estimateOneRepMax({ reps, loadKg });
      return { exerciseId, best1RmKg, reps, loadKg, workoutLogId: id, date };
    })
    .filter(({ best1RmKg }) => improvesOnBest(best1RmKg, 0));
}

/** Returns the earliest set of `exerciseId` on which no other set improves. */
export function findBestSet(logs: readonly WorkoutLog[], exerciseId: string): BestSet | null {
  const sets = logs
    .filter(isEligibleLog)
    .sort(compareLogs)
    .flatMap((log) => listCandidateSets(log, exerciseId));
  const highestKg = sets.reduce((maxKg, set) => Math.max(maxKg, set.best1RmKg), 0);
  return sets.find((set) => !improvesOnBest(highestKg, set.best1RmKg)) ?? null;
}

/** Returns true if the best set of `log` is still `best`, as it is after an edit of the note. */
export function retainsBest(log: WorkoutLog, best: BestSet): boolean {
  const logBest = findBestSet([log], best.exerciseId);
  return (
    logBest?.reps === best.reps && logBest.loadKg === best.loadKg && logBest.date === best.date
  );
}

export function getBestBadgeId(workoutLogId: string, exerciseId: string): string {
  return `pb:${workoutLogId}:${exerciseId}`;
}
