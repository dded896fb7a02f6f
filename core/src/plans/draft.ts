import type { WorkoutItem } from '../training/schemas';
import type { Plan, PlanSlot, WorkoutContent } from './schemas';

const DEFAULT_WEEK_COUNT = 4;
const MAX_ITEM_COUNT = 30;

export type TargetField = 'sets' | 'reps' | 'duration' | 'load' | 'rest';

export interface DraftItem extends WorkoutItem {
  /** Typed text that is not a valid target. It blocks saving until the coach corrects it. */
  invalidTexts?: Partial<Record<TargetField, string>>;
}

/** Unlike `WorkoutContent`, it may have a blank title, no items or invalid targets. */
export interface DraftWorkoutContent extends WorkoutContent {
  items: DraftItem[];
}

export type DraftWorkout = DraftWorkoutContent & PlanSlot;

/** A plan as it is being edited on the coach's phone. No client sees it. */
export interface PlanDraft extends Pick<Plan, 'id' | 'title' | 'weeks'> {
  workouts: DraftWorkout[];
  /** The revision that the draft started from, or 0 for a plan that was never saved. */
  baseRevision: number;
}

export function createEmptyDraft(id: string): PlanDraft {
  return { id, title: '', weeks: DEFAULT_WEEK_COUNT, workouts: [], baseRevision: 0 };
}

export function createDraftFromPlan({ id, title, weeks, workouts, revision }: Plan): PlanDraft {
  return { id, title, weeks, workouts, baseRevision: revision };
}

export function hasInvalidTarget({ invalidTexts = {} }: DraftItem): boolean {
  return Object.keys(invalidTexts).length > 0;
}

/** Returns the error code of the first reason why `workout` cannot be saved. */
export function findWorkoutProblem({ title, items }: DraftWorkoutContent): string | null {
  if (items.length === 0) return 'workout_without_items';
  if (items.length > MAX_ITEM_COUNT) return 'too_many_items';
  if (items.some(hasInvalidTarget)) return 'invalid_target';
  return title.trim() === '' ? 'workout_without_title' : null;
}
