import { describe, expect, it } from 'vitest';

import { createExercise } from '@dev/testing/exerciseFixtures';

import {
  EMPTY_EXERCISE_FILTER,
  type ExerciseFilter,
  filterExercises,
  listAlternatives,
} from '../filterExercises';

const EXERCISES = [
  createExercise({ name: 'Bent-over row', muscleGroup: 'back' }),
  createExercise({ name: 'Back squat' }),
  createExercise({ name: "Child's pose", muscleGroup: 'mobility', equipment: 'bodyweight' }),
  createExercise({ name: 'Hack squat', isArchived: true }),
  createExercise({ name: 'Plié squat', equipment: 'dumbbell' }),
  createExercise({ name: 'Push-up', muscleGroup: 'chest', equipment: 'bodyweight' }),
];

function listMatchingNames(filter: Partial<ExerciseFilter>) {
  return filterExercises(EXERCISES, { ...EMPTY_EXERCISE_FILTER, ...filter }).map(
    ({ name }) => name,
  );
}

describe('filterExercises', () => {
  it.each([
    ['pushup', 'Push-up'],
    [' PUSH ups ', 'Push-up'],
    ['squat back', 'Back squat'],
    ['plie', 'Plié squat'],
    ['child’s', "Child's pose"],
    ['dumbbell squats', 'Plié squat'],
  ])('matches "%s" to %s', (searchText, expectedName) => {
    expect(listMatchingNames({ searchText })).toEqual([expectedName]);
  });

  it('omits archived exercises', () => {
    expect(listMatchingNames({ searchText: 'squat' })).toEqual(['Back squat', 'Plié squat']);
  });

  it('returns only archived exercises with isArchived', () => {
    expect(listMatchingNames({ isArchived: true })).toEqual(['Hack squat']);
  });

  it('orders a match by name before a match by muscle group', () => {
    expect(listMatchingNames({ searchText: 'back' })).toEqual(['Back squat', 'Bent-over row']);
  });

  it('combines the muscle group and equipment filters', () => {
    expect(listMatchingNames({ muscleGroup: 'quads', equipment: 'barbell' })).toEqual([
      'Back squat',
    ]);
  });

  it('treats pattern syntax as literal text', () => {
    expect(listMatchingNames({ searchText: '.*(' })).toEqual([]);
  });
});

describe('listAlternatives', () => {
  it('starts with the other exercises of the same muscle group', () => {
    const exercises = [
      createExercise({ id: 'back-squat' }),
      createExercise({ id: 'crunch', muscleGroup: 'core' }),
      createExercise({ id: 'leg-press' }),
    ];

    expect(listAlternatives(exercises, 'back-squat')).toMatchObject([
      { id: 'leg-press' },
      { id: 'crunch' },
    ]);
  });
});
