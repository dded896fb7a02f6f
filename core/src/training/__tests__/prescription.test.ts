import { describe, expect, it } from 'vitest';

import { createPlanItem } from '@dev/testing/planFixtures';

import { estimateDurationMin } from '../estimateDuration';
import { listExerciseResults } from '../exerciseResults';
import { listFollowAlongSteps } from '../followAlong';

function describeSteps(...items) {
  return listFollowAlongSteps(items.map(createPlanItem)).map(
    ({ kind, item, durationSec }) => `${kind} ${item.exerciseId} ${durationSec}`,
  );
}

function describeResults(sets, items) {
  const loggedSets = sets.map((set) => ({ exerciseId: 'back-squat', reps: 8, loadKg: 40, ...set }));
  return listExerciseResults(loggedSets, items.map(createPlanItem)).map((result) => [
    result.exerciseId,
    result.prescription?.exerciseId,
    result.sets.length,
  ]);
}

it('rounds the estimated duration up to five minutes', () => {
  expect(estimateDurationMin([createPlanItem(), createPlanItem()])).toBe(20);
});

describe('listFollowAlongSteps', () => {
  it('alternates a superset, and rests between its rounds', () => {
    const steps = describeSteps(
      { sets: 2, isSupersetWithNext: true },
      { exerciseId: 'high-plank', sets: 2, targetDurationSec: 45, restSec: 60 },
    );

    expect(steps).toEqual([
      'preparation back-squat 10',
      'work back-squat 32',
      'work high-plank 45',
      'rest back-squat 60',
      'work back-squat 32',
      'work high-plank 45',
    ]);
  });

  it('gives each side of a per-side set its own step', () => {
    expect(describeSteps({ sets: 1, isPerSide: true }).slice(1)).toEqual([
      'firstSide back-squat 32',
      'secondSide back-squat 32',
    ]);
  });
});

describe('listExerciseResults', () => {
  it('lists an omitted exercise and an added one', () => {
    expect(describeResults([{ exerciseId: 'push-up' }], [{}])).toEqual([
      ['back-squat', 'back-squat', 0],
      ['push-up', undefined, 1],
    ]);
  });

  it('matches a swapped exercise to the prescription that it replaced', () => {
    const sets = [{ exerciseId: 'goblet-squat', replacedExerciseId: 'back-squat' }];

    expect(describeResults(sets, [{}])).toEqual([['goblet-squat', 'back-squat', 1]]);
  });

  it('divides the sets of an exercise that is prescribed twice', () => {
    expect(describeResults([{}, {}, {}], [{ sets: 2 }, { sets: 2 }])).toEqual([
      ['back-squat', 'back-squat', 2],
      ['back-squat', 'back-squat', 1],
    ]);
  });
});
