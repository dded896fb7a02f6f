import { describe, expect, it } from 'vitest';

import { createChange, createRecord } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { createStrengthSeries, findPreviousSets } from '../exerciseHistory';
import { readLogHistory } from '../logHistory';

function createSet(fields) {
  return { exerciseId: 'back-squat', reps: 5, loadKg: 0, ...fields };
}

describe('readLogHistory', () => {
  const records = new RecordSet(
    ['2020-03-01', '2024-12-01', '2025-01-06'].map((date) => createChange('workoutLogs', { date })),
  );

  it('reads only the newest months for the first page', () => {
    expect(readLogHistory(records, 1)).toMatchObject({
      logs: [{ date: '2025-01-06' }, { date: '2024-12-01' }],
      hasMore: true,
    });
  });

  it('crosses a gap of years with one more page', () => {
    expect(readLogHistory(records, 2)).toMatchObject({ logs: { length: 3 }, hasMore: false });
  });
});

it('takes the previous sets from the later of two logs on one day', () => {
  const records = new RecordSet([
    createChange('workoutLogs', {
      startedAt: '2025-01-06T18:00:00Z',
      sets: [createSet({ loadKg: 50 })],
    }),
    createChange('workoutLogs', {
      startedAt: '2025-01-06T07:00:00Z',
      sets: [createSet({ loadKg: 30 })],
    }),
  ]);

  expect(findPreviousSets(records, 'back-squat')).toMatchObject([{ loadKg: 50 }]);
});

it.each([
  ['oneRepMax', 87.5, [{ loadKg: 60 }, { loadKg: 75 }]],
  ['duration', 45, [{ reps: 0, durationSec: 45 }]],
  ['reps', 12, [{ reps: 12 }, { reps: 10 }]],
])('charts the highest %s of a day', (metric, value, sets) => {
  const log = createRecord('workoutLogs', { sets: sets.map(createSet) });

  expect(createStrengthSeries([log], 'back-squat')).toEqual({
    metric,
    points: [{ date: '2025-01-06', value }],
  });
});
