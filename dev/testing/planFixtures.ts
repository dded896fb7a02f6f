import type { PlanDraft } from '@core/plans/draft';
import type { PlanContent, PlanWorkout } from '@core/plans/schemas';
import type { WorkoutItem } from '@core/training/schemas';

export function createPlanItem(fields: Partial<WorkoutItem> = {}): WorkoutItem {
  return {
    exerciseId: 'back-squat',
    sets: 3,
    targetReps: 8,
    targetRepsMax: null,
    targetDurationSec: null,
    targetLoadKg: 40,
    restSec: 90,
    isPerSide: false,
    isSupersetWithNext: false,
    note: null,
    ...fields,
  };
}

export function createPlanWorkout(fields: Partial<PlanWorkout> = {}): PlanWorkout {
  return { week: 1, day: 1, title: 'Legs', note: null, items: [createPlanItem()], ...fields };
}

/** By default two weeks, with "Legs" on day 1 of each. */
export function createPlanContent(fields: Partial<PlanContent> = {}): PlanContent {
  const workouts = [createPlanWorkout({ week: 1 }), createPlanWorkout({ week: 2 })];
  return { title: 'Strong Start', weeks: 2, workouts, ...fields };
}

export function createPlanDraft(fields: Partial<PlanDraft> = {}): PlanDraft {
  return { id: crypto.randomUUID(), baseRevision: 0, ...createPlanContent(), ...fields };
}
