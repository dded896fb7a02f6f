import type { LibraryExercise } from '../training/draft/createDraftExercise';
import { isTimedItem } from '../training/schemas';
import { findSuperset } from '../training/supersets';
import type { DraftItem } from './draft';

const DEFAULT_REP_TARGET = { targetReps: 10, targetRepsMax: null, targetDurationSec: null };
const DEFAULT_TIMED_TARGET = { targetReps: 0, targetRepsMax: null, targetDurationSec: 30 };

export function createItem({ id, trackingType, isPerSide }: LibraryExercise): DraftItem {
  const isTimed = trackingType === 'duration';
  return {
    exerciseId: id,
    sets: 3,
    ...(isTimed ? DEFAULT_TIMED_TARGET : DEFAULT_REP_TARGET),
    targetLoadKg: null,
    restSec: isTimed ? 45 : 90,
    isPerSide,
    isSupersetWithNext: false,
    note: null,
  };
}

/** Switches between reps and seconds. */
export function setItemTimed(item: DraftItem, isTimed: boolean): DraftItem {
  if (isTimed === isTimedItem(item)) return item;
  const { reps, duration, ...invalidTexts } = item.invalidTexts ?? {};
  return { ...item, ...(isTimed ? DEFAULT_TIMED_TARGET : DEFAULT_REP_TARGET), invalidTexts };
}

/** Keeps the volume and the rest. The load and the note applied only to the previous exercise. */
export function replaceExercise(item: DraftItem, exercise: LibraryExercise): DraftItem {
  const { invalidTexts, ...fields } = setItemTimed(item, exercise.trackingType === 'duration');
  const { id: exerciseId, isPerSide } = exercise;
  return { ...fields, exerciseId, isPerSide, targetLoadKg: null, note: null };
}

/** Links two neighbours in `items` only if they shared a superset in `previousItems`. */
function relinkSupersets(
  items: readonly DraftItem[],
  previousItems: readonly DraftItem[],
): DraftItem[] {
  return items.map((item, index) => ({
    ...item,
    isSupersetWithNext: findSuperset(previousItems, item).some(
      (partner) => partner === items[index + 1],
    ),
  }));
}

export function moveItem(
  items: readonly DraftItem[],
  fromIndex: number,
  toIndex: number,
): DraftItem[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return relinkSupersets(reorderedItems, items);
}

export function removeItem(items: readonly DraftItem[], removedIndex: number): DraftItem[] {
  return relinkSupersets(
    items.filter((_, index) => index !== removedIndex),
    items,
  );
}
