import type { LoggedSet, WorkoutItem } from './schemas';

export interface ExerciseResult {
  exerciseId: string;
  /** Null for an exercise that the member added. Its `exerciseId` differs after a swap. */
  prescription: WorkoutItem | null;
  /** Empty for a prescribed exercise that she left out. */
  sets: LoggedSet[];
}

function groupByExercise(
  sets: readonly LoggedSet[],
  prescription: WorkoutItem | null,
): ExerciseResult[] {
  return [...new Set(sets.map((set) => set.exerciseId))].map((exerciseId) => ({
    exerciseId,
    prescription,
    sets: sets.filter((set) => set.exerciseId === exerciseId),
  }));
}

/** Matches logged `sets` to prescribed `items`, in the order of `items`. Added exercises follow. */
export function listExerciseResults(
  sets: readonly LoggedSet[],
  items: readonly WorkoutItem[],
): ExerciseResult[] {
  let unmatchedSets = sets;
  const prescribedResults = items.flatMap((item, index) => {
    const { exerciseId } = item;
    const isRepeatedLater = items.slice(index + 1).some((other) => other.exerciseId === exerciseId);
    const itemSets = unmatchedSets
      .filter((set) => (set.replacedExerciseId ?? set.exerciseId) === exerciseId)
      .slice(0, isRepeatedLater ? item.sets : undefined);
    unmatchedSets = unmatchedSets.filter((set) => !itemSets.includes(set));
    return itemSets.length > 0
      ? groupByExercise(itemSets, item)
      : [{ exerciseId, prescription: item, sets: [] }];
  });
  return [...prescribedResults, ...groupByExercise(unmatchedSets, null)];
}
