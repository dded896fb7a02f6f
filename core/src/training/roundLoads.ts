import { QUANTITIES, toDisplayValue, toStoredValue } from '../common/quantities';
import type { UnitSystem } from '../common/units';
import type { ScheduledWorkout, WorkoutItem } from './schemas';

/** The smallest plate, in kilograms or in pounds. */
const MIN_LOAD_INCREMENT = 0.25;

/** Returns true if `loadKg` is exactly a load that equipment marked in `units` can have. */
function isExactLoad(loadKg: number, units: UnitSystem): boolean {
  const load = toDisplayValue(loadKg, QUANTITIES.load, units);
  return load % MIN_LOAD_INCREMENT === 0 && toStoredValue(load, QUANTITIES.load, units) === loadKg;
}

/** Returns the usual difference between two neighbouring weights. Both numbers are in `units`. */
function getLoadIncrement(load: number, units: UnitSystem): number {
  if (units === 'imperial') {
    if (load < 10) return 1;
    return load < 25 ? 2.5 : 5;
  }
  if (load < 5) return 0.5;
  return load < 20 ? 1 : 2.5;
}

/**
 * Rounds a load that was prescribed in the other unit system to a weight that exists in `units`:
 * 22 kg becomes 50 lb. Any other load stays exact.
 */
export function roundTargetLoad(item: WorkoutItem, units: UnitSystem): WorkoutItem {
  const loadKg = item.targetLoadKg;
  const otherUnits = units === 'imperial' ? 'metric' : 'imperial';
  if (!loadKg || isExactLoad(loadKg, units) || !isExactLoad(loadKg, otherUnits)) return item;
  const load = toDisplayValue(loadKg, QUANTITIES.load, units);
  const increment = getLoadIncrement(load, units);
  const roundedLoad = Math.max(Math.round(load / increment), 1) * increment;
  return { ...item, targetLoadKg: toStoredValue(roundedLoad, QUANTITIES.load, units) };
}

export function roundWorkoutLoads(workout: ScheduledWorkout, units: UnitSystem): ScheduledWorkout {
  return { ...workout, items: workout.items.map((item) => roundTargetLoad(item, units)) };
}
