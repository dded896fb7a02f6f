import { type DraftWorkout, findWorkoutProblem, type PlanDraft } from './draft';
import { getSlotKey, type PlanSlot } from './schemas';

/** Returns the week numbers from `firstWeek` to `lastWeek`, inclusive. */
export function listWeeks(firstWeek: number, lastWeek: number): number[] {
  return Array.from({ length: lastWeek - firstWeek + 1 }, (_, index) => firstWeek + index);
}

export function listWorkoutsInWeeks(
  draft: PlanDraft,
  firstWeek: number,
  lastWeek: number,
): DraftWorkout[] {
  return draft.workouts.filter(({ week }) => week >= firstWeek && week <= lastWeek);
}

export function findWorkout(draft: PlanDraft, slot: PlanSlot): DraftWorkout | undefined {
  return draft.workouts.find(({ week, day }) => week === slot.week && day === slot.day);
}

export function findIncompleteWorkout(draft: PlanDraft): DraftWorkout | undefined {
  return draft.workouts.find(findWorkoutProblem);
}

export function removeWorkouts(draft: PlanDraft, slots: readonly PlanSlot[]): PlanDraft {
  const slotKeys = new Set(slots.map(getSlotKey));
  const workouts = draft.workouts.filter((workout) => !slotKeys.has(getSlotKey(workout)));
  return { ...draft, workouts };
}

/** Each workout replaces the content of its slot. The result is ordered by week and day. */
export function putWorkouts(draft: PlanDraft, newWorkouts: readonly DraftWorkout[]): PlanDraft {
  const workouts = [...removeWorkouts(draft, newWorkouts).workouts, ...newWorkouts].sort(
    (left, right) => left.week - right.week || left.day - right.day,
  );
  return { ...draft, workouts };
}

export function copyWorkout(
  draft: PlanDraft,
  workout: DraftWorkout,
  targetSlots: readonly PlanSlot[],
): PlanDraft {
  return putWorkouts(
    draft,
    targetSlots.map(({ week, day }) => ({ ...workout, week, day })),
  );
}

export function moveWorkout(draft: PlanDraft, workout: DraftWorkout, slot: PlanSlot): PlanDraft {
  return copyWorkout(removeWorkouts(draft, [workout]), workout, [slot]);
}

/** Drops the workouts after the new last week. */
export function resizePlan(draft: PlanDraft, weeks: number): PlanDraft {
  return { ...draft, weeks, workouts: listWorkoutsInWeeks(draft, 1, weeks) };
}
