import { clampValue } from '../../common/numbers';
import { findSuperset } from '../supersets';
import { type DraftExercise, hasIncompleteSets } from './draftExercise';
import { isSetCompleted } from './draftSet';
import type { WorkoutDraft } from './workoutDraft';

/** Activates the first of `added`, unless the active exercise still has sets to do. */
export function addExercises(draft: WorkoutDraft, added: readonly DraftExercise[]): WorkoutDraft {
  const active = draft.exercises[draft.activeIndex];
  const keepsActive = added.length === 0 || (active !== undefined && hasIncompleteSets(active));
  return {
    ...draft,
    exercises: [...draft.exercises, ...added],
    activeIndex: keepsActive ? draft.activeIndex : draft.exercises.length,
  };
}

export function removeActiveExercise(draft: WorkoutDraft): WorkoutDraft {
  const { activeIndex } = draft;
  const endsSuperset = !draft.exercises[activeIndex]?.isSupersetWithNext;
  const exercises = draft.exercises
    .map((exercise, index) =>
      endsSuperset && index === activeIndex - 1
        ? { ...exercise, isSupersetWithNext: false }
        : exercise,
    )
    .filter((_, index) => index !== activeIndex);
  const lastIndex = Math.max(exercises.length - 1, 0);
  return { ...draft, exercises, activeIndex: clampValue(activeIndex, 0, lastIndex) };
}

/** The completed sets stay with the original exercise. */
export function swapActiveExercise(draft: WorkoutDraft, replacement: DraftExercise): WorkoutDraft {
  const exercises = draft.exercises.flatMap((exercise, index) => {
    if (index !== draft.activeIndex) return [exercise];
    const sets = exercise.sets.filter(isSetCompleted);
    if (sets.length === 0) return [replacement];
    const isSupersetWithNext = findSuperset(draft.exercises, exercise).length > 1;
    return [{ ...exercise, sets, isSupersetWithNext }, replacement];
  });
  return { ...draft, exercises, activeIndex: exercises.indexOf(replacement) };
}
