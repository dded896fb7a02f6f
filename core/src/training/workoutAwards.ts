import { type Change, selectRecords } from '../sync/collections';
import type { PersonalBest } from './schemas';

export interface BestImprovement {
  best: PersonalBest;
  gainKg: number;
}

export interface WorkoutAwards {
  logId: string;
  /** The largest gain first. */
  improvements: BestImprovement[];
}

/** Summarizes the badges among the `derivedChanges` of a new log. Returns null without a badge. */
export function summarizeAwards(
  logId: string,
  previousBests: readonly PersonalBest[],
  derivedChanges: readonly Change[],
): WorkoutAwards | null {
  if (selectRecords(derivedChanges, 'badges').length === 0) return null;
  const improvements = selectRecords(derivedChanges, 'personalBests')
    .flatMap((best) => {
      const previousBest = previousBests.find(({ id }) => id === best.id);
      return previousBest ? [{ best, gainKg: best.best1RmKg - previousBest.best1RmKg }] : [];
    })
    .sort((left, right) => right.gainKg - left.gainKg);
  return { logId, improvements };
}
