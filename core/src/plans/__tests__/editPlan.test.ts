import { describe, expect, it } from 'vitest';

import { createPlanDraft, createPlanItem, createPlanWorkout } from '@dev/testing/planFixtures';

import { findWorkoutProblem } from '../draft';
import { copyWorkout, moveWorkout, resizePlan } from '../editPlan';
import { getSlotKey } from '../schemas';
import { getWorkoutFocus } from '../workoutFocus';

describe('copyWorkout', () => {
  it('replaces the workout in the target slot', () => {
    const source = createPlanWorkout({ title: 'Source' });
    const draft = createPlanDraft({ workouts: [source, createPlanWorkout({ day: 3 })] });

    expect(copyWorkout(draft, source, [{ week: 1, day: 3 }]).workouts).toMatchObject([
      { day: 1, title: 'Source' },
      { day: 3, title: 'Source' },
    ]);
  });
});

describe('moveWorkout', () => {
  it('empties the source slot and keeps the workouts in order', () => {
    const draft = createPlanDraft();

    const { workouts } = moveWorkout(draft, draft.workouts[0], { week: 2, day: 5 });

    expect(workouts.map(getSlotKey)).toEqual(['w2d1', 'w2d5']);
  });
});

describe('resizePlan', () => {
  it('drops the workouts after the last week', () => {
    expect(resizePlan(createPlanDraft(), 1)).toMatchObject({ weeks: 1, workouts: [{ week: 1 }] });
  });
});

describe('findWorkoutProblem', () => {
  it.for([
    [null, { items: Array(30).fill(createPlanItem()) }],
    ['too_many_items', { items: Array(31).fill(createPlanItem()) }],
    ['workout_without_items', { items: [] }],
    ['workout_without_title', { title: ' ' }],
    ['invalid_target', { items: [{ ...createPlanItem(), invalidTexts: { sets: '' } }] }],
  ] as [string | null, object][])('returns %s', ([expectedCode, fields]) => {
    expect(findWorkoutProblem(createPlanWorkout(fields))).toBe(expectedCode);
  });
});

describe('getWorkoutFocus', () => {
  it.for([
    [['core', 'glutes'], 'lowerBody'],
    [['quads', 'back'], 'fullBody'],
    [['mobility'], 'mobility'],
  ] as const)('classifies %j as %s', ([muscleGroups, expectedFocus]) => {
    expect(getWorkoutFocus(muscleGroups.map((muscleGroup) => ({ muscleGroup })))).toBe(
      expectedFocus,
    );
  });
});
