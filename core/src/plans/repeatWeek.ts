import { roundToDecimals } from '../common/numbers';
import { getDisplayRange, QUANTITIES, toDisplayValue, toStoredValue } from '../common/quantities';
import type { UnitSystem } from '../common/units';
import type { PlanDraft } from './draft';
import { listWeeks, listWorkoutsInWeeks, putWorkouts, removeWorkouts } from './editPlan';

/** In the displayed unit: kilograms or pounds. */
export const LOAD_STEPS: Record<UnitSystem, number[]> = {
  metric: [1, 2, 2.5, 5],
  imperial: [2.5, 5, 10],
};

export interface WeekRepetition {
  sourceWeek: number;
  lastWeek: number;
  /** In the load unit of `units`, so that steps in pounds accumulate no conversion error. */
  loadStep: number;
  stepIntervalWeeks: number;
  units: UnitSystem;
}

/** Returns the load in `week` of an item that has `loadKg` in the source week. */
export function calculateSteppedLoad(
  loadKg: number,
  week: number,
  { sourceWeek, loadStep, stepIntervalWeeks, units }: WeekRepetition,
): number {
  const increase = loadStep * Math.floor((week - sourceWeek) / stepIntervalWeeks);
  if (increase === 0) return loadKg;
  const load = roundToDecimals(toDisplayValue(loadKg, QUANTITIES.load, units) + increase, 2);
  const { max } = getDisplayRange(QUANTITIES.load, units);
  return toStoredValue(Math.min(load, max), QUANTITIES.load, units);
}

/**
 * Replaces each week after `sourceWeek` up to `lastWeek` with a copy of it, and extends the plan if
 * necessary. An item without a load stays without one.
 */
export function repeatWeek(draft: PlanDraft, repetition: WeekRepetition): PlanDraft {
  const { sourceWeek, lastWeek } = repetition;
  const sourceWorkouts = listWorkoutsInWeeks(draft, sourceWeek, sourceWeek);
  const copies = listWeeks(sourceWeek + 1, lastWeek).flatMap((week) =>
    sourceWorkouts.map((workout) => ({
      ...workout,
      week,
      items: workout.items.map(({ targetLoadKg, ...item }) => ({
        ...item,
        targetLoadKg: targetLoadKg && calculateSteppedLoad(targetLoadKg, week, repetition),
      })),
    })),
  );
  const clearedDraft = removeWorkouts(draft, listWorkoutsInWeeks(draft, sourceWeek + 1, lastWeek));
  return { ...putWorkouts(clearedDraft, copies), weeks: Math.max(draft.weeks, lastWeek) };
}
