import { describe, expect, it } from 'vitest';

import { createExercise } from '@dev/testing/exerciseFixtures';
import { createPlanItem } from '@dev/testing/planFixtures';

import { groupSupersets } from '../../training/supersets';
import type { DraftItem } from '../draft';
import { createItem, moveItem, removeItem, replaceExercise, setItemTimed } from '../editItems';

const ITEMS = [
  createPlanItem({ exerciseId: 'row', isSupersetWithNext: true }),
  createPlanItem({ exerciseId: 'press' }),
  createPlanItem({ exerciseId: 'squat' }),
];

function listGroups(items: DraftItem[]) {
  return groupSupersets(items).map((group) => group.map(({ exerciseId }) => exerciseId));
}

describe('createItem', () => {
  it('prescribes seconds for a timed exercise', () => {
    const item = createItem(createExercise({ trackingType: 'duration' }));

    expect(item).toMatchObject({ targetReps: 0, targetDurationSec: 30 });
  });
});

describe('setItemTimed', () => {
  it('drops the invalid text of the field that it hides', () => {
    const item = { ...createPlanItem(), invalidTexts: { reps: 'x', load: '900' } };

    expect(setItemTimed(item, true).invalidTexts).toEqual({ load: '900' });
  });
});

describe('replaceExercise', () => {
  it('keeps the sets and reps, and clears the load', () => {
    const item = replaceExercise(createPlanItem({ sets: 5 }), createExercise({ id: 'lunge' }));

    expect(item).toMatchObject({ exerciseId: 'lunge', sets: 5, targetReps: 8, targetLoadKg: null });
  });
});

describe('moveItem', () => {
  it('keeps a superset whose exercises swap positions', () => {
    expect(listGroups(moveItem(ITEMS, 0, 1))).toEqual([['press', 'row'], ['squat']]);
  });

  it('dissolves a superset whose exercises are separated', () => {
    expect(listGroups(moveItem(ITEMS, 1, 2))).toEqual([['row'], ['squat'], ['press']]);
  });
});

describe('removeItem', () => {
  it('does not link the remaining partner to the next exercise', () => {
    expect(listGroups(removeItem(ITEMS, 1))).toEqual([['row'], ['squat']]);
  });
});
