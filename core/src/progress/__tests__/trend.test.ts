import { describe, expect, it } from 'vitest';

import { addDays } from '../../common/dates';
import { roundToDecimals } from '../../common/numbers';
import { calculateTrend } from '../trend';

function createSeries(values, intervalDays = 1) {
  return values.map((value, index) => ({
    date: addDays('2020-01-01', index * intervalDays),
    value,
  }));
}

const calculateTrendValues = (points) =>
  calculateTrend(points).map(({ value }) => roundToDecimals(value, 1));

describe('calculateTrend', () => {
  it.each([[[]], [[70]], [[70, 68]]])('returns the values %j unchanged', (values) => {
    expect(calculateTrendValues(createSeries(values))).toEqual(values);
  });

  it('follows a steady change without lag', () => {
    expect(calculateTrendValues(createSeries([70, 69, 68, 67, 66], 3))).toEqual([
      70, 69, 68, 67, 66,
    ]);
  });

  it('damps a one-day spike of 3 kg to 0.2 kg', () => {
    const values = Array.from({ length: 31 }, (_, index) => (index === 15 ? 73 : 70));

    expect(calculateTrendValues(createSeries(values))[15]).toBe(70.2);
  });

  it('does not average entries that are months apart', () => {
    expect(calculateTrendValues(createSeries([70, 80, 70], 90))).toEqual([70, 80, 70]);
  });

  it('reduces 2,000 points to 51 that end on the last date', () => {
    const trend = calculateTrend(createSeries(Array(2000).fill(70)));

    expect([trend.length, trend.at(-1)?.date]).toEqual([51, '2025-06-22']);
  });
});
