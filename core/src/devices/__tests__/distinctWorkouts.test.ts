import { describe, expect, it } from 'vitest';

import { createRecord } from '@dev/testing/fixtures';
import { createImport } from '@dev/testing/testImports';

import type { Provider } from '../../sync/recordFields';
import { countDistinctWorkouts, listDistinctWorkouts } from '../distinctWorkouts';

const manualLog = createRecord('workoutLogs', {
  id: 'manual',
  startedAt: '2025-01-06T18:00:00Z',
  durationMin: 45,
});

function createImportedLog(provider: Provider, time: string, isHidden = false) {
  return createImport('workoutLogs', provider, {
    startedAt: `2025-01-06T${time}:00Z`,
    durationMin: 30,
    isHidden,
  });
}

describe('listDistinctWorkouts', () => {
  it.each(['17:31', '18:05', '18:44'])(
    'omits an import at %s that overlaps a logged workout',
    (time) => {
      expect(listDistinctWorkouts([createImportedLog('watchA', time), manualLog])).toMatchObject([
        { id: 'manual' },
      ]);
    },
  );

  it.each(['17:30', '18:45'])(
    'keeps an import at %s that only touches a logged workout',
    (time) => {
      expect(listDistinctWorkouts([createImportedLog('watchA', time), manualLog])).toHaveLength(2);
    },
  );

  it('counts a workout from two providers once', () => {
    expect(
      listDistinctWorkouts([
        createImportedLog('watchA', '07:00'),
        createImportedLog('healthHub', '07:01'),
      ]),
    ).toHaveLength(1);
  });

  it('omits a hidden import together with its copy from another provider', () => {
    expect(
      listDistinctWorkouts([
        createImportedLog('watchA', '07:00', true),
        createImportedLog('healthHub', '07:01'),
      ]),
    ).toEqual([]);
  });
});

describe('countDistinctWorkouts', () => {
  it('counts a planned workout that was logged on the watch and the phone once', () => {
    const logs = (['watch', 'app'] as const).map((source) =>
      createRecord('workoutLogs', { workoutId: 'planned', source }),
    );

    expect(countDistinctWorkouts(logs)).toBe(1);
  });

  it('counts each unplanned workout of a day', () => {
    expect(countDistinctWorkouts([manualLog, createRecord('workoutLogs')])).toBe(2);
  });
});
