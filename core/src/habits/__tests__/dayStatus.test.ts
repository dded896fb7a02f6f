import { describe, expect, it } from 'vitest';

import { createChange, createRecord } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { getHabitDayStatus } from '../dayStatus';

describe('getHabitDayStatus of a weekday habit created on Monday 6 January', () => {
  const habit = createRecord('habits', { id: 'habit', schedule: [1, 2, 3, 4, 5] });
  const records = new RecordSet([createChange('habitChecks', { date: '2025-01-02' })]);

  it.each([
    ['2025-01-02', 'checked'],
    ['2025-01-03', 'beforeCreation'],
    ['2025-01-04', 'unscheduled'],
    ['2025-01-06', 'unchecked'],
  ])('reports %s as %s', (date, expectedStatus) => {
    expect(getHabitDayStatus(records, habit, date)).toBe(expectedStatus);
  });
});
