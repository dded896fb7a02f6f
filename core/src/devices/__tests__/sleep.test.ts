import { describe, expect, it } from 'vitest';

import { mergeSleepIntervals, sumSleepByDate } from '../sleep';

function createInterval(start: string, end: string) {
  return { startMs: Date.parse(`2025-01-${start}Z`), endMs: Date.parse(`2025-01-${end}Z`) };
}

describe('mergeSleepIntervals', () => {
  it('counts 23:00–03:40 and 23:00–06:05 as 425 minutes', () => {
    const intervals = [
      createInterval('05T23:00', '06T06:05'),
      createInterval('05T23:00', '06T03:40'),
    ];

    expect(mergeSleepIntervals(intervals)).toMatchObject([{ asleepMin: 425 }]);
  });

  it('joins a stage that ends before midnight to its night, without the time awake', () => {
    const intervals = [
      createInterval('06T00:10', '06T06:10'),
      createInterval('05T22:30', '05T23:30'),
    ];

    expect(mergeSleepIntervals(intervals)).toEqual([
      { asleepMin: 420, endMs: Date.parse('2025-01-06T06:10Z') },
    ]);
  });

  it('keeps an afternoon nap apart from the following night', () => {
    const intervals = [
      createInterval('05T14:00', '05T14:30'),
      createInterval('05T23:00', '06T06:00'),
    ];

    expect(mergeSleepIntervals(intervals)).toMatchObject([{ asleepMin: 30 }, { asleepMin: 420 }]);
  });
});

describe('sumSleepByDate', () => {
  it('adds a nap to the night that ended on its date', () => {
    const sessions = [420, 30].map((asleepMin) => ({ date: '2025-01-06', asleepMin }));

    expect(sumSleepByDate(sessions)).toEqual([{ type: 'sleep', date: '2025-01-06', value: 450 }]);
  });
});
