import type { Exercise } from './schemas';

export interface ExerciseFilter {
  searchText: string;
  muscleGroup: Exercise['muscleGroup'] | null;
  equipment: Exercise['equipment'] | null;
}

export const EMPTY_EXERCISE_FILTER: ExerciseFilter = {
  searchText: '',
  muscleGroup: null,
  equipment: null,
};

/** Removes case, accents, hyphens and apostrophes, so that "pushup" matches "Push-up". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '')
    .toLowerCase();
}

/** Removes a plural "s", so that "squats" matches "Back squat". */
function parseSearchTerms(searchText: string): string[] {
  return normalizeText(searchText)
    .split(/\s+/)
    .map((term) => term.replace(/(..)s$/, '$1'));
}

/** Returns the unarchived matches. Matches by name precede those by muscle group or equipment. */
export function filterExercises(
  exercises: readonly Exercise[],
  { searchText, muscleGroup, equipment }: ExerciseFilter,
): Exercise[] {
  const terms = parseSearchTerms(searchText);
  const hasAllTerms = (text: string): boolean =>
    terms.every((term) => normalizeText(text).includes(term));
  const matches = exercises.filter(
    (exercise) =>
      !exercise.isArchived &&
      (muscleGroup === null || exercise.muscleGroup === muscleGroup) &&
      (equipment === null || exercise.equipment === equipment) &&
      hasAllTerms(`${exercise.name} ${exercise.muscleGroup} ${exercise.equipment}`),
  );
  return [
    ...matches.filter(({ name }) => hasAllTerms(name)),
    ...matches.filter(({ name }) => !hasAllTerms(name)),
  ];
}
