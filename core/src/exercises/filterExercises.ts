import { normalizeSearchText } from '../common/normalizeSearchText';
import type { Exercise } from './schemas';

export interface ExerciseFilter {
  searchText: string;
  muscleGroup: Exercise['muscleGroup'] | null;
  equipment: Exercise['equipment'] | null;
  isArchived: boolean;
}

export const EMPTY_EXERCISE_FILTER: ExerciseFilter = {
  searchText: '',
  muscleGroup: null,
  equipment: null,
  isArchived: false,
};

/** Removes a plural "s", so that "squats" matches "Back squat". */
function parseSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .map((term) => term.replace(/(..)s$/, '$1'));
}

/** Matches by name precede those by muscle group or equipment. */
export function filterExercises(
  exercises: readonly Exercise[],
  { searchText, muscleGroup, equipment, isArchived }: ExerciseFilter,
): Exercise[] {
  const terms = parseSearchTerms(searchText);
  const hasAllTerms = (text: string): boolean =>
    terms.every((term) => normalizeSearchText(text).includes(term));
  const matches = exercises.filter(
    (exercise) =>
      exercise.isArchived === isArchived &&
      (muscleGroup === null || exercise.muscleGroup === muscleGroup) &&
      (equipment === null || exercise.equipment === equipment) &&
      hasAllTerms(`${exercise.name} ${exercise.muscleGroup} ${exercise.equipment}`),
  );
  return [
    ...matches.filter(({ name }) => hasAllTerms(name)),
    ...matches.filter(({ name }) => !hasAllTerms(name)),
  ];
}

/** Omits the exercise with `replacedId`, and orders those of its muscle group first. */
export function listAlternatives(exercises: readonly Exercise[], replacedId: string): Exercise[] {
  const replacedGroup = exercises.find(({ id }) => id === replacedId)?.muscleGroup;
  const alternatives = exercises.filter(({ id }) => id !== replacedId);
  return [
    ...alternatives.filter(({ muscleGroup }) => muscleGroup === replacedGroup),
    ...alternatives.filter(({ muscleGroup }) => muscleGroup !== replacedGroup),
  ];
}
