import { describe, expect, it } from 'vitest';

import { createPlanDraft, createPlanItem, createPlanWorkout } from '@dev/testing/planFixtures';

import { LOAD_POUNDS } from '../../common/units';
import { repeatWeek, type WeekRepetition } from '../repeatWeek';
import { getSlotKey } from '../schemas';

function createRepetition(fields: Partial<WeekRepetition>): WeekRepetition {
  return {
    sourceWeek: 1,
    lastWeek: 4,
    loadStep: 0,
    stepIntervalWeeks: 1,
    units: 'metric',
    ...fields,
  };
}

function listRepeatedLoads(targetLoadKg: number | null, fields: Partial<WeekRepetition>) {
  const workouts = [createPlanWorkout({ items: [createPlanItem({ targetLoadKg })] })];
  const draft = repeatWeek(createPlanDraft({ workouts }), createRepetition(fields));
  return draft.workouts.map(({ items }) => items[0].targetLoadKg);
}

describe('repeatWeek', () => {
  it('extends the plan to the last week', () => {
    expect(repeatWeek(createPlanDraft(), createRepetition({ lastWeek: 12 })).weeks).toBe(12);
  });

  it('replaces only the weeks after the source, up to the last week', () => {
    const workouts = [1, 2, 3, 4].map((week) => createPlanWorkout({ week, day: week }));
    const repetition = createRepetition({ sourceWeek: 2, lastWeek: 3 });

    const draft = repeatWeek(createPlanDraft({ weeks: 4, workouts }), repetition);

    expect(draft.workouts.map(getSlotKey)).toEqual(['w1d1', 'w2d2', 'w3d2', 'w4d4']);
  });

  it('adds the step each week', () => {
    expect(listRepeatedLoads(40, { loadStep: 2.5 })).toEqual([40, 42.5, 45, 47.5]);
  });

  it('adds the step every second week', () => {
    expect(listRepeatedLoads(40, { loadStep: 5, stepIntervalWeeks: 2 })).toEqual([40, 40, 45, 45]);
  });

  it('reaches exactly 300 lb from 45 lb in 51 steps of 5 lb', () => {
    const repetition = { loadStep: 5, lastWeek: 52, units: 'imperial' } as const;

    const loadsKg = listRepeatedLoads(LOAD_POUNDS.toMetric(45), repetition);

    expect(LOAD_POUNDS.fromMetric(loadsKg.at(-1)!)).toBe(300);
  });

  it('adds no load to a bodyweight exercise', () => {
    expect(listRepeatedLoads(null, { loadStep: 5 })).toEqual([null, null, null, null]);
  });

  it('stops at the maximum load', () => {
    expect(listRepeatedLoads(492, { loadStep: 5 })).toEqual([492, 497, 500, 500]);
  });
});
