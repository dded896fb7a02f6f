import { describe, expect, it } from 'vitest';

import { createChange } from '@dev/testing/fixtures';

import { getLatestRange } from '../latestRange';
import { RecordSet } from '../RecordSet';

const RECORDS = new RecordSet([
  createChange('measurements', { date: '2025-03-09', weightKg: 70 }),
  createChange('measurements', { date: '2024-11-02', weightKg: 70 }),
  createChange('measurements', { date: '2025-03-01', weightKg: 80 }),
  createChange('measurements', { date: '2024-11-20', weightKg: 70 }),
]);

describe('getLatestRange', () => {
  it.each([
    [1, '2025-03-09'],
    [2, '2024-11-20'],
    [3, '2024-11-02'],
    [4, '1900-01-01'],
  ])('starts the latest %i matches on %s', (matchCount, from) => {
    const range = getLatestRange(
      RECORDS,
      'measurements',
      matchCount,
      ({ weightKg }) => weightKg === 70,
    );

    expect(range).toEqual({ from, to: '2999-12-31' });
  });
});
