import { describe, expect, it } from 'vitest';

import { createChange } from '@dev/testing/fixtures';
import { createPlanItem } from '@dev/testing/planFixtures';
import { createTestExercise } from '@dev/testing/trainingFixtures';

import { RecordSet } from '../../sync/RecordSet';
import { findInvalidExerciseIndex, listLoggedSets } from '../draft/convertDraft';
import {
  createAddedExercise,
  createLoggedExercises,
  createPrescribedExercise,
} from '../draft/createDraftExercise';
import {
  addSet,
  changeSetText,
  completeAllSets,
  findNewBestIndex,
  removeSet,
  toggleSet,
} from '../draft/draftExercise';
import { getFieldText } from '../draft/draftSet';

const PREVIOUS_SET = { exerciseId: 'back-squat', reps: 6, loadKg: 35 };
const HISTORY = new RecordSet([createChange('workoutLogs', { sets: [PREVIOUS_SET] })]);

function typeText(exercise, change) {
  return changeSetText(exercise, { setIndex: 0, field: 'load', units: 'metric', ...change });
}

function listAllSets(exercise, units = 'metric') {
  return listLoggedSets([completeAllSets(exercise)], units);
}

function listLoads(exercise, units = 'metric') {
  return listAllSets(exercise, units).map(({ loadKg }) => loadKg);
}

describe('prefilled sets', () => {
  it('start at the lower bound of a rep range', () => {
    const exercise = createTestExercise({ sets: 1, targetReps: 8, targetRepsMax: 12 });

    expect(listAllSets(exercise)).toMatchObject([{ reps: 8 }]);
  });

  it('hold the seconds of a timed exercise', () => {
    const exercise = createTestExercise({ sets: 1, targetDurationSec: 45, targetLoadKg: null });

    expect(listAllSets(exercise)).toMatchObject([{ reps: 0, loadKg: 0, durationSec: 45 }]);
  });

  it('take the previous load when none is prescribed', () => {
    const exercise = createPrescribedExercise(HISTORY, createPlanItem({ targetLoadKg: null }));

    expect(listLoads(exercise)).toEqual([35, 35, 35]);
  });

  it('repeat the previous sets of an added exercise', () => {
    const exercise = createAddedExercise(HISTORY, {
      id: 'back-squat',
      trackingType: 'reps',
      isPerSide: false,
    });

    expect(listAllSets(exercise)).toEqual([PREVIOUS_SET]);
  });

  it('are not converted for a member who uses pounds', () => {
    expect(listLoads(createTestExercise({ targetLoadKg: 22 }), 'imperial')).toEqual([22, 22, 22]);
  });
});

describe('changeSetText', () => {
  it.each(['42,', '42.50', '600', 'abc'])('keeps %s as typed', (text) => {
    const [set] = typeText(createTestExercise(), { text }).sets;

    expect(getFieldText(set, 'load', { isTimed: false, units: 'metric' })).toBe(text);
  });

  it('converts a typed load after a change of units', () => {
    const [set] = typeText(createTestExercise(), { text: '45', units: 'imperial' }).sets;

    expect(getFieldText(set, 'load', { isTimed: false, units: 'metric' })).toBe('20.41');
  });

  it('copies a load to the later sets', () => {
    expect(listLoads(typeText(createTestExercise(), { setIndex: 1, text: '42,5' }))).toEqual([
      40, 42.5, 42.5,
    ]);
  });

  it('does not copy a load over a completed or edited set', () => {
    const exercise = typeText(toggleSet(createTestExercise(), 1, 'metric'), {
      setIndex: 2,
      text: '30',
    });

    expect(listLoads(typeText(exercise, { text: '50' }))).toEqual([50, 40, 30]);
  });

  it('leaves the prescribed reps of the later sets', () => {
    const exercise = typeText(createTestExercise(), { field: 'amount', text: '6' });

    expect(listAllSets(exercise).map(({ reps }) => reps)).toEqual([6, 8, 8]);
  });
});

describe('toggleSet', () => {
  it.each([
    ['amount', '100', 'completed'],
    ['amount', '101', 'rejected'],
    ['amount', '', 'rejected'],
    ['load', '500', 'completed'],
    ['load', '500.1', 'rejected'],
    ['load', '', 'completed'],
  ])('leaves a set with the %s "%s" %s', (field, text, expectedStatus) => {
    const exercise = toggleSet(typeText(createTestExercise(), { field, text }), 0, 'metric');

    expect(exercise.sets[0].status).toBe(expectedStatus);
  });
});

it('finds a completed set that was edited to an invalid value', () => {
  const exercise = typeText(completeAllSets(createTestExercise()), { text: '600' });

  expect(findInvalidExerciseIndex([createTestExercise(), exercise], 'metric')).toBe(1);
});

it('adds a set with the values of the last one', () => {
  const exercise = typeText(createTestExercise({ sets: 1 }), { text: '50' });

  expect(listLoads(addSet(exercise, 'incomplete'))).toEqual([50, 50]);
});

it('removes an incomplete set before a completed one', () => {
  const exercise = toggleSet(createTestExercise({ sets: 2 }), 1, 'metric');

  expect(removeSet(exercise).sets).toMatchObject([{ status: 'completed' }]);
});

it('marks only the first of equal sets as a new best', () => {
  expect(findNewBestIndex(completeAllSets(createTestExercise()), 50, 'metric')).toBe(0);
});

it('reproduces the sets of a log that is opened for editing', () => {
  const sets = [
    { exerciseId: 'goblet-squat', reps: 5, loadKg: 20.412, replacedExerciseId: 'back-squat' },
    { exerciseId: 'goblet-squat', reps: 8, loadKg: 22 },
    { exerciseId: 'high-plank', reps: 0, loadKg: 0, durationSec: 45 },
  ];

  expect(listLoggedSets(createLoggedExercises(sets), 'imperial')).toEqual(sets);
});
