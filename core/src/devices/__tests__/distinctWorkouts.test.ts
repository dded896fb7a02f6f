import { describe, expect, it } from 'vitest';

import { createRecord } from '@dev/testing/fixtures';

import type { Provider } from '../../sync/recordFields';
import { listDistinctWorkouts } from '../distinctWorkouts';

const manualLog = createRecord('workoutLogs', {
  id: 'manual',
  startedAt: '2025-01-06T18:00:00Z',
  durationMin: 45,
});

function createImport(provider: Provider, time: string, isHidden = false) {
  return createRecord('workoutLogs', {
    id: `${provider}:1`,
    source: 'import',
    provider,
    externalId: '1',
    startedAt: `2025-01-06T${time}:00Z`,
    durationMin: 30,
    isHidden,
  });
}

describe('listDistinctWorkouts', () => {
  it.each(['17:31', '18:05', '18:44'])(
    'omits an import at %s that overlaps a logged workout',
    (time) => {
      expect(listDistinctWorkouts([createImport('watchA', time), manualLog])).toMatchObject([
        { id: 'manual' },
      ]);
    },
  );

  it.each(['17:30', '18:45'])(
    'keeps an import at %s that only touches a logged workout',
    (time) => {
      expect(listDistinctWorkouts([createImport('watchA', time), manualLog])).toHaveLength(2);
    },
  );

  it('counts a workout from two providers once', () => {
    expect(
      listDistinctWorkouts([createImport('watchA', '07:00'), createImport('healthHub', '07:01')]),
    ).toHaveLength(1);
  });

  it('omits a hidden import together with its copy from another provider', () => {
    expect(
      listDistinctWorkouts([
        createImport('watchA', '07:00', true),
        createImport('healthHub', '07:01'),
      ]),
    ).toEqual([]);
  });
});
