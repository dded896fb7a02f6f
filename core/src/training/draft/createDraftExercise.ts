import type { Exercise } from '../../exercises/schemas';
import type { RecordReader } from '../../sync/RecordSet';
import { findPreviousSets } from '../exerciseHistory';
import { isTimedItem, type LoggedSet, type WorkoutItem } from '../schemas';
import { completeAllSets, type DraftExercise } from './draftExercise';
import { createDraftSet, type DraftSet, isSetCompleted } from './draftSet';

const DEFAULT_SET_COUNT = 3;

const UNPRESCRIBED_DEFAULTS = {
  replacedExerciseId: null,
  prescription: null,
  target: null,
  isPerSide: false,
  isSupersetWithNext: false,
  restSec: 90,
};

export type LibraryExercise = Pick<Exercise, 'id' | 'trackingType' | 'isPerSide'>;

/** Fills each set from the target, and from the previous log where the target has no value. */
function prefillSets(
  records: RecordReader,
  exercise: Omit<DraftExercise, 'sets'>,
  setCount?: number,
): DraftExercise {
  const { exerciseId, target, isTimed } = exercise;
  const previousSets = findPreviousSets(records, exerciseId);
  const length = setCount ?? (previousSets.length || DEFAULT_SET_COUNT);
  const sets = Array.from({ length }, (_, index): DraftSet => {
    const previousSet = previousSets[index] ?? previousSets.at(-1);
    const amount = isTimed
      ? (target?.targetDurationSec ?? previousSet?.durationSec)
      : (target?.targetReps ?? previousSet?.reps);
    return createDraftSet(amount ?? null, target?.targetLoadKg ?? previousSet?.loadKg ?? null);
  });
  return { ...exercise, sets };
}

export function createPrescribedExercise(records: RecordReader, item: WorkoutItem): DraftExercise {
  const { exerciseId, isPerSide, isSupersetWithNext, restSec } = item;
  const settings = { exerciseId, isPerSide, isSupersetWithNext, restSec };
  return prefillSets(
    records,
    {
      ...settings,
      replacedExerciseId: null,
      prescription: item,
      target: item,
      isTimed: isTimedItem(item),
    },
    item.sets,
  );
}

export function createAddedExercise(
  records: RecordReader,
  { id, trackingType, isPerSide }: LibraryExercise,
): DraftExercise {
  const isTimed = trackingType === 'duration';
  return prefillSets(records, { ...UNPRESCRIBED_DEFAULTS, exerciseId: id, isTimed, isPerSide });
}

/** The load and the note apply only to the prescribed exercise, and reps never to a timed one. */
function adaptPrescription(
  item: WorkoutItem,
  { id, trackingType, isPerSide }: LibraryExercise,
): WorkoutItem | null {
  if (item.exerciseId === id) return item;
  const hasSameTracking = isTimedItem(item) === (trackingType === 'duration');
  return hasSameTracking ? { ...item, isPerSide, targetLoadKg: null, note: null } : null;
}

/** Takes over the remaining sets of `original`. */
export function createReplacementExercise(
  records: RecordReader,
  original: DraftExercise,
  exercise: LibraryExercise,
): DraftExercise {
  const { prescription } = original;
  const prescribedId = prescription?.exerciseId ?? null;
  const target = prescription && adaptPrescription(prescription, exercise);
  const replacement = {
    ...original,
    exerciseId: exercise.id,
    replacedExerciseId: prescribedId === exercise.id ? null : prescribedId,
    target,
    isTimed: target ? isTimedItem(target) : exercise.trackingType === 'duration',
    isPerSide: target?.isPerSide ?? exercise.isPerSide,
  };
  const remainingSetCount = original.sets.filter((set) => !isSetCompleted(set)).length;
  return prefillSets(records, replacement, Math.max(remainingSetCount, 1));
}

/** Converts the sets of a saved log for editing. */
export function createLoggedExercises(loggedSets: readonly LoggedSet[]): DraftExercise[] {
  const exercisesByKey = new Map<string, DraftExercise>();
  for (const { exerciseId, replacedExerciseId = null, reps, loadKg, durationSec } of loggedSets) {
    const identity = { exerciseId, replacedExerciseId, isTimed: Boolean(durationSec) };
    const key = JSON.stringify(identity);
    const earlierSets = exercisesByKey.get(key)?.sets ?? [];
    const sets = [...earlierSets, createDraftSet(durationSec ?? reps, loadKg)];
    exercisesByKey.set(key, { ...UNPRESCRIBED_DEFAULTS, ...identity, sets });
  }
  return [...exercisesByKey.values()].map(completeAllSets);
}
