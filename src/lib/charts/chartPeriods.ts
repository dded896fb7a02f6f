import {
  addDays,
  ALL_DATES,
  type DateRange,
  getTrailingRange,
  type IsoDate,
} from '@core/common/dates';
import type { SeriesPoint } from '@core/progress/trend';

export const CHART_PERIODS = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const DAY_COUNTS = { month: 31, quarter: 92, halfYear: 183, year: 366 };
const MIN_DAY_COUNT = 7;

/** `points` is the series since `getPeriodStart`, oldest first. */
export function getPeriodRange(
  period: ChartPeriod,
  points: readonly SeriesPoint[],
  today: IsoDate,
): DateRange {
  // After a flight west, the latest entry can be dated after `today`.
  const lastDate = points.at(-1)?.date ?? today;
  const to = lastDate > today ? lastDate : today;
  if (period !== 'all') return getTrailingRange(to, DAY_COUNTS[period]);

  const firstDate = points[0]?.date ?? to;
  const latestFrom = addDays(to, 1 - MIN_DAY_COUNT);
  return { from: firstDate < latestFrom ? firstDate : latestFrom, to };
}

export function getPeriodStart(period: ChartPeriod, today: IsoDate): IsoDate {
  return (period === 'all' ? ALL_DATES : getTrailingRange(today, DAY_COUNTS[period])).from;
}

/** Returns three months, or all of a series that is shorter than one or has under two recent points. */
export function getDefaultPeriod(points: readonly SeriesPoint[], today: IsoDate): ChartPeriod {
  const includesPoint = (period: ChartPeriod, point: SeriesPoint | undefined): boolean =>
    point !== undefined && point.date >= getPeriodRange(period, points, today).from;
  if (includesPoint('month', points[0])) return 'all';
  return includesPoint('quarter', points.at(-2)) ? 'quarter' : 'all';
}
