import { describe, expect, it } from 'vitest';

import { createTestExercise } from '@dev/testing/trainingFixtures';

import { toggleSet } from '../draft/draftExercise';
import { getFieldText } from '../draft/draftSet';
import { stepSetValue } from '../draft/stepSetValue';

const DEFAULT_STEP = {
  field: 'load',
  direction: 'increase',
  units: 'metric',
  equipment: 'barbell',
};

function listSteppedTexts(exercise, stepFields = {}) {
  const step = { ...DEFAULT_STEP, ...stepFields };
  const format = { isTimed: exercise.isTimed, units: step.units };
  return stepSetValue(exercise, step).sets.map((set) => getFieldText(set, step.field, format));
}

describe('stepSetValue', () => {
  it.each([
    ['a 40 kg barbell up', '42.5', {}, {}],
    ['a 41 kg barbell down', '40', { targetLoadKg: 41 }, { direction: 'decrease' }],
    ['a 45 lb barbell up', '50', { targetLoadKg: 20.412 }, { units: 'imperial' }],
    ['an 8 kg dumbbell up', '9', { targetLoadKg: 8 }, { equipment: 'dumbbell' }],
    ['a blank load down', '0', { targetLoadKg: null }, { direction: 'decrease' }],
    ['8 reps down', '7', {}, { field: 'amount', direction: 'decrease' }],
    ['100 reps up', '100', { targetReps: 100 }, { field: 'amount' }],
    ['45 seconds up', '50', { targetDurationSec: 45 }, { field: 'amount' }],
  ])('steps %s to %s', (_, expectedText, item, step) => {
    const exercise = createTestExercise({ sets: 1, ...item });

    expect(listSteppedTexts(exercise, step)).toEqual([expectedText]);
  });

  it('changes the load of the remaining sets only', () => {
    const exercise = toggleSet(createTestExercise(), 0, 'metric');

    expect(listSteppedTexts(exercise)).toEqual(['40', '42.5', '42.5']);
  });
});
