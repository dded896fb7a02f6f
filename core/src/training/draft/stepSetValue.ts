import { clampValue } from '../../common/numbers';
import { getDisplayRange, toDisplayValue } from '../../common/quantities';
import type { UnitSystem } from '../../common/units';
import type { Exercise } from '../../exercises/schemas';
import { changeSetText, type DraftExercise, findNextSetIndex } from './draftExercise';
import { getFieldQuantity, type SetField } from './draftSet';

const DURATION_STEP_SEC = 5;
const PLATE_EQUIPMENT: readonly Exercise['equipment'][] = ['barbell', 'cable', 'machine'];
/** In the displayed unit: kilograms or pounds. */
const PLATE_STEPS: Record<UnitSystem, number> = { metric: 2.5, imperial: 5 };
const HAND_WEIGHT_STEPS: Record<UnitSystem, number> = { metric: 1, imperial: 2.5 };

export type StepDirection = 'decrease' | 'increase';

interface SetStep {
  field: SetField;
  direction: StepDirection;
  units: UnitSystem;
  /** Undefined until the library has been downloaded. */
  equipment: Exercise['equipment'] | undefined;
}

function getStepSize({ field, units, equipment }: SetStep, isTimed: boolean): number {
  if (field === 'amount') return isTimed ? DURATION_STEP_SEC : 1;
  const usesPlates = equipment !== undefined && PLATE_EQUIPMENT.includes(equipment);
  return usesPlates ? PLATE_STEPS[units] : HAND_WEIGHT_STEPS[units];
}

/** Moves a field of the next set to the neighbouring multiple of its step size, as if typed. */
export function stepSetValue(exercise: DraftExercise, step: SetStep): DraftExercise {
  const { field, direction, units } = step;
  const setIndex = findNextSetIndex(exercise);
  const set = exercise.sets[setIndex];
  if (!set) return exercise;

  const quantity = getFieldQuantity(field, exercise.isTimed);
  const stepSize = getStepSize(step, exercise.isTimed);
  const stepCount = toDisplayValue(set[field].value ?? 0, quantity, units) / stepSize;
  const newStepCount =
    direction === 'increase' ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const { min, max } = getDisplayRange(quantity, units);
  const text = String(clampValue(newStepCount * stepSize, min, max));
  return changeSetText(exercise, { setIndex, field, text, units });
}
