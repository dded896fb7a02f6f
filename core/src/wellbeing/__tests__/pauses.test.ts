import { describe, expect, it } from 'vitest';

import { createChange, createRecord } from '@dev/testing/fixtures';

import { listDates } from '../../common/dates';
import { calculateCurrentStreak } from '../../habits/streaks';
import { deriveChanges } from '../../sync/deriveChanges';
import { RecordSet } from '../../sync/RecordSet';
import { createResumePatch, findUnfinishedPause } from '../pauses';

describe('a 10-day pause after a 29-day streak', () => {
  const RETURN_DATE = '2025-02-14';

  function createRecords() {
    return new RecordSet([
      createChange('habits', { id: 'habit' }),
      ...listDates({ from: '2025-01-06', to: '2025-02-03' }).map((date) =>
        createChange('habitChecks', { date }),
      ),
      createChange('pauses', { startDate: '2025-02-04', endDate: '2025-02-13' }),
    ]);
  }

  it('keeps the streak', () => {
    const records = createRecords();

    expect(calculateCurrentStreak(records, records.get('habits', 'habit'), RETURN_DATE)).toBe(29);
  });

  it('lets the next check earn the 30-day badge', () => {
    const records = createRecords();
    const check = createChange('habitChecks', { date: RETURN_DATE });

    records.put(check);

    expect(deriveChanges(records, check, RETURN_DATE).map(({ record }) => record.id)).toContain(
      'streak30:habit',
    );
  });
});

describe('findUnfinishedPause', () => {
  it('returns the earliest pause that has not ended', () => {
    const pauses = [
      { startDate: '2025-03-01', endDate: null },
      { startDate: '2025-01-01', endDate: '2025-01-09' },
      { startDate: '2025-02-01', endDate: '2025-02-07' },
    ];

    expect(findUnfinishedPause(pauses, '2025-01-10').startDate).toBe('2025-02-01');
  });
});

describe('createResumePatch', () => {
  const NOW_MS = Date.parse('2025-01-10T08:00:00Z');

  it('ends a current pause yesterday', () => {
    const pause = createRecord('pauses', { id: 'pause', startDate: '2025-01-06' });

    expect(createResumePatch(pause, '2025-01-10', NOW_MS)).toEqual({
      id: 'pause',
      endDate: '2025-01-09',
    });
  });

  it('deletes a pause that starts today', () => {
    const pause = createRecord('pauses', { id: 'pause', startDate: '2025-01-10' });

    expect(createResumePatch(pause, '2025-01-10', NOW_MS)).toEqual({
      id: 'pause',
      deletedAt: '2025-01-10T08:00:00.000Z',
    });
  });
});
