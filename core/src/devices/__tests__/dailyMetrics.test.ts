import { describe, expect, it } from 'vitest';

import { createRecord } from '@dev/testing/fixtures';

import { calculateDailyAverage, getDailyMetricSeries } from '../dailyMetrics';

describe('getDailyMetricSeries', () => {
  it('takes the wearable before the phone and never adds them', () => {
    const metrics = [
      createRecord('dailyMetrics', { source: 'watchA', steps: 6200 }),
      createRecord('dailyMetrics', { source: 'healthHub', steps: 6000 }),
    ];

    expect(getDailyMetricSeries(metrics, 'steps')).toEqual([
      { date: '2025-01-06', value: 6200, source: 'watchA' },
    ]);
  });

  it("takes the hub's total before the Sorrel watch, whose steps it includes", () => {
    const metrics = [
      createRecord('dailyMetrics', { source: 'watch', steps: 5000 }),
      createRecord('dailyMetrics', { source: 'healthHub', steps: 6200 }),
    ];

    expect(getDailyMetricSeries(metrics, 'steps')).toMatchObject([{ value: 6200 }]);
  });

  it("takes the Sorrel watch when the hub has only the phone's smaller count", () => {
    const metrics = [
      createRecord('dailyMetrics', { source: 'healthHub', steps: 6000 }),
      createRecord('dailyMetrics', { source: 'watch', steps: 6200 }),
    ];

    expect(getDailyMetricSeries(metrics, 'steps')).toMatchObject([
      { value: 6200, source: 'watch' },
    ]);
  });

  it.each([0, null])('takes the phone when the wearable reports %s', (steps) => {
    const metrics = [
      createRecord('dailyMetrics', { source: 'healthHub', steps: 6000 }),
      createRecord('dailyMetrics', { source: 'watchA', steps }),
    ];

    expect(getDailyMetricSeries(metrics, 'steps')).toMatchObject([{ value: 6000 }]);
  });
});

describe('calculateDailyAverage', () => {
  const points = [
    { date: '2025-01-03', value: 400, source: 'healthHub' },
    { date: '2025-01-05', value: 500, source: 'healthHub' },
    { date: '2025-01-06', value: 300, source: 'healthHub' },
  ];

  it("omits today's incomplete steps", () => {
    expect(calculateDailyAverage(points, 'steps', '2025-01-06')).toBe(450);
  });

  it("includes last night's sleep", () => {
    expect(calculateDailyAverage(points, 'sleepMin', '2025-01-06')).toBe(400);
  });

  it('returns null without data', () => {
    expect(calculateDailyAverage([], 'steps', '2025-01-06')).toBeNull();
  });
});
