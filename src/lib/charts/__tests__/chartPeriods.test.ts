import { describe, expect, it } from 'vitest';

import { getDefaultPeriod, getPeriodRange } from '../chartPeriods';

const TODAY = '2025-01-20';

const createPoints = (dates) => dates.map((date) => ({ date, value: 65 }));

describe('getPeriodRange', () => {
  it('spans a week for a single entry from today', () => {
    expect(getPeriodRange('all', createPoints([TODAY]), TODAY)).toEqual({
      from: '2025-01-14',
      to: TODAY,
    });
  });

  it("includes an entry dated after the viewer's today", () => {
    expect(getPeriodRange('month', createPoints(['2025-01-21']), TODAY).to).toBe('2025-01-21');
  });
});

describe('getDefaultPeriod', () => {
  it.each([
    [['2025-01-02', TODAY], 'all'],
    [['2023-01-02', '2024-12-01', TODAY], 'quarter'],
    [['2023-01-02', '2023-06-01'], 'all'],
  ])('shows %j as %s', (dates, expectedPeriod) => {
    expect(getDefaultPeriod(createPoints(dates), TODAY)).toBe(expectedPeriod);
  });
});
