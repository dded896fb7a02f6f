import { describe, expect, it } from 'vitest';

import { createChange } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { isCheckInDue } from '../checkIns';

const SIGN_UP_DATE = '2025-01-01';

describe('isCheckInDue', () => {
  it('is false in the week after sign-up', () => {
    expect(isCheckInDue(new RecordSet(), SIGN_UP_DATE, '2025-01-07')).toBe(false);
  });

  it.each([
    [false, '2025-01-16'],
    [true, '2025-01-17'],
  ])('is %s on %s after a check-in on 2025-01-10', (expected, today) => {
    const records = new RecordSet([createChange('checkIns', { date: '2025-01-10' })]);

    expect(isCheckInDue(records, SIGN_UP_DATE, today)).toBe(expected);
  });

  it('is false during a pause', () => {
    const records = new RecordSet([createChange('pauses', { startDate: '2025-01-10' })]);

    expect(isCheckInDue(records, SIGN_UP_DATE, '2025-01-20')).toBe(false);
  });
});
