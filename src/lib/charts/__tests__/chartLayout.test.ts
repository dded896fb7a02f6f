import { describe, expect, it } from 'vitest';

import { createChartLayout, findNearestPoint } from '../chartLayout';

const RANGE = { from: '2025-01-01', to: '2025-01-31' };
const WIDTH = 334;

const getLabels = (ticks) => ticks.map(({ label }) => label);

describe('createChartLayout', () => {
  it('spaces dates by elapsed time', () => {
    const { getX } = createChartLayout([60, 70], RANGE, WIDTH);

    expect(['2025-01-01', '2025-01-04', '2025-01-31'].map(getX).map(Math.round)).toEqual([
      26, 56, 326,
    ]);
  });

  it('centres a single value', () => {
    expect(createChartLayout([65], RANGE, WIDTH).getY(65)).toBe(90);
  });

  it.each([
    ['2024-12-08', ['8 Dec', '15 Dec', '22 Dec', '29 Dec', '5 Jan']],
    ['2024-10-08', ['Nov', 'Dec', 'Jan']],
    ['2024-01-08', ['Apr', 'Jul', 'Oct', '2025']],
    ['2020-06-01', ['2021', '2022', '2023', '2024', '2025']],
  ])('labels the axis from %s to 2025-01-07 with %j', (from, expectedLabels) => {
    const { dateTicks } = createChartLayout([65], { from, to: '2025-01-07' }, WIDTH);

    expect(getLabels(dateTicks)).toEqual(expectedLabels);
  });

  it('omits every second date label with 200% text', () => {
    const { dateTicks } = createChartLayout(
      [65],
      { from: '2024-07-08', to: '2025-01-07' },
      WIDTH,
      2,
    );

    expect(getLabels(dateTicks)).toEqual(['Sep', 'Nov', 'Jan']);
  });

  it('omits every second date label on a narrow chart', () => {
    const { dateTicks } = createChartLayout([65], { from: '2024-07-08', to: '2025-01-07' }, 240);

    expect(getLabels(dateTicks)).toEqual(['Sep', 'Nov', 'Jan']);
  });
});

describe('findNearestPoint', () => {
  const layout = createChartLayout([65], RANGE, WIDTH);
  const points = ['2025-01-01', '2025-01-04', '2025-01-31'].map((date) => ({ date, value: 65 }));

  it.each([
    [-20, '2025-01-01'],
    [180, '2025-01-04'],
    [200, '2025-01-31'],
    [900, '2025-01-31'],
  ])('maps x = %d to %s', (x, expectedDate) => {
    expect(findNearestPoint(points, layout, x)?.date).toBe(expectedDate);
  });

  it('returns undefined without points', () => {
    expect(findNearestPoint([], layout, 100)).toBeUndefined();
  });
});
