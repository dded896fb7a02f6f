import type { UnitSystem } from '../../common/units';
import { estimateOneRepMax, improvesOnBest } from '../personalBests';
import type { WorkoutItem } from '../schemas';
import {
  createDraftSet,
  createTypedValue,
  type DraftSet,
  isSetCompleted,
  parseDraftSet,
  type SetField,
} from './draftSet';

export interface DraftExercise {
  exerciseId: string;
  /** The prescribed exercise, when the member swapped it for `exerciseId`. */
  replacedExerciseId: string | null;
  /** The coach's item, which a swap leaves unchanged. Null for an added exercise. */
  prescription: WorkoutItem | null;
  /** The part of `prescription` that applies to `exerciseId`, if any. */
  target: WorkoutItem | null;
  isTimed: boolean;
  isPerSide: boolean;
  isSupersetWithNext: boolean;
  restSec: number;
  sets: DraftSet[];
}

export type ExerciseUpdate = (exercise: DraftExercise) => DraftExercise;

interface SetTextChange {
  setIndex: number;
  field: SetField;
  text: string;
  units: UnitSystem;
}

/** Returns the index of the first set that is not completed, or -1. */
export function findNextSetIndex({ sets }: DraftExercise): number {
  return sets.findIndex((set) => !isSetCompleted(set));
}

export function hasIncompleteSets(exercise: DraftExercise): boolean {
  return findNextSetIndex(exercise) !== -1;
}

export interface SetCounts {
  completedCount: number;
  totalCount: number;
}

export function countSets(exercises: readonly DraftExercise[]): SetCounts {
  const sets = exercises.flatMap((exercise) => exercise.sets);
  return { completedCount: sets.filter(isSetCompleted).length, totalCount: sets.length };
}

export function hasMemberInput({ sets }: DraftExercise): boolean {
  return sets.some((set) => isSetCompleted(set) || set.amount.input || set.load.input);
}

/**
 * Stores `text` in one field. A valid load also fills the later sets that are neither completed
 * nor edited, and so does an amount when the exercise has no target.
 */
export function changeSetText(
  exercise: DraftExercise,
  { setIndex, field, text, units }: SetTextChange,
): DraftExercise {
  const typedValue = createTypedValue(field, text, { isTimed: exercise.isTimed, units });
  const isValid = typedValue.value !== null || text.trim() === '';
  const fillsLaterSets = isValid && (field === 'load' || exercise.target === null);
  const sets = exercise.sets.map((set, index) => {
    if (index === setIndex) return { ...set, [field]: typedValue };
    const isFillable = index > setIndex && !isSetCompleted(set) && !set[field].input;
    return fillsLaterSets && isFillable ? { ...set, [field]: { value: typedValue.value } } : set;
  });
  return { ...exercise, sets };
}

/** Reopens a completed set. Completes any other set, or rejects it if its values are invalid. */
export function toggleSet(
  exercise: DraftExercise,
  setIndex: number,
  units: UnitSystem,
): DraftExercise {
  const sets = exercise.sets.map((set, index): DraftSet => {
    if (index !== setIndex) return set;
    if (isSetCompleted(set)) return { ...set, status: 'incomplete' };
    const isValid = parseDraftSet(set, { isTimed: exercise.isTimed, units }) !== null;
    return { ...set, status: isValid ? 'completed' : 'rejected' };
  });
  return { ...exercise, sets };
}

/** Does not validate. Saving reports a completed set whose values are invalid. */
export function completeAllSets(exercise: DraftExercise): DraftExercise {
  return { ...exercise, sets: exercise.sets.map((set) => ({ ...set, status: 'completed' })) };
}

/** Appends a set with the values of the last one. */
export function addSet(exercise: DraftExercise, status: DraftSet['status']): DraftExercise {
  const lastSet = exercise.sets.at(-1);
  const newSet = createDraftSet(lastSet?.amount.value ?? null, lastSet?.load.value ?? null);
  return { ...exercise, sets: [...exercise.sets, { ...newSet, status }] };
}

/** Removes the last incomplete set, or the last set when all are completed. */
export function removeSet(exercise: DraftExercise): DraftExercise {
  const { sets } = exercise;
  const removedSet = sets.filter((set) => !isSetCompleted(set)).at(-1) ?? sets.at(-1);
  return { ...exercise, sets: sets.filter((set) => set !== removedSet) };
}

/** Returns the index of the completed set that improves most on `best1RmKg`, or -1. */
export function findNewBestIndex(
  { sets, isTimed }: DraftExercise,
  best1RmKg: number,
  units: UnitSystem,
): number {
  const estimatesKg = sets.map((set) => {
    const values = isSetCompleted(set) && parseDraftSet(set, { isTimed, units });
    return values ? estimateOneRepMax(values) : 0;
  });
  const maxEstimateKg = Math.max(0, ...estimatesKg);
  return improvesOnBest(maxEstimateKg, best1RmKg) ? estimatesKg.indexOf(maxEstimateKg) : -1;
}
