import { describe, expect, it } from 'vitest';

import { createChange, createRecord } from '@dev/testing/fixtures';
import { createPlanItem } from '@dev/testing/planFixtures';

import { RecordSet } from '../../sync/RecordSet';
import type { WorkoutItem } from '../../training/schemas';
import { listWatchSets, type WatchSource } from '../listWatchSets';

function listSets(items: Partial<WorkoutItem>[], source: Partial<WatchSource> = {}) {
  return listWatchSets(
    { records: new RecordSet(), units: 'metric', exerciseNamesById: new Map(), ...source },
    createRecord('scheduledWorkouts', { items: items.map(createPlanItem) }),
  );
}

describe('listWatchSets', () => {
  it('rests after every set except the last', () => {
    expect(listSets([{ sets: 3, restSec: 90 }]).map((set) => set.restSec)).toEqual([90, 90, 0]);
  });

  it('alternates a superset and rests between its rounds', () => {
    const sets = listSets([
      { exerciseId: 'push-up', sets: 2, isSupersetWithNext: true },
      { exerciseId: 'bent-over-row', sets: 2, restSec: 60 },
    ]);

    expect(
      sets.map(({ exerciseId, setNumber, restSec }) => [exerciseId, setNumber, restSec]),
    ).toEqual([
      ['push-up', 1, 0],
      ['bent-over-row', 1, 60],
      ['push-up', 2, 0],
      ['bent-over-row', 2, 0],
    ]);
  });

  it('rounds a load prescribed in kilograms to a weight in pounds', () => {
    expect(listSets([{ sets: 1, targetLoadKg: 40 }], { units: 'imperial' })).toMatchObject([
      { displayLoad: 90, loadKg: 40.823 },
    ]);
  });

  it('gives a timed set its seconds as the amount', () => {
    const item = { sets: 1, targetReps: 0, targetDurationSec: 45, targetLoadKg: null };

    expect(listSets([item])).toMatchObject([{ isTimed: true, amount: 45, loadKg: 0 }]);
  });

  it('takes an unprescribed load from the previous log', () => {
    const sets = [{ exerciseId: 'back-squat', reps: 8, loadKg: 52.5 }];
    const records = new RecordSet([createChange('workoutLogs', { sets })]);

    expect(listSets([{ sets: 1, targetLoadKg: null }], { records })).toMatchObject([
      { loadKg: 52.5 },
    ]);
  });
});
