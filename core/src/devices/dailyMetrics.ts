import {
  addDays,
  compareStrings,
  getTrailingRange,
  type IsoDate,
  sortByDate,
} from '../common/dates';
import { sumValues } from '../common/numbers';
import type { RecordReader } from '../sync/RecordSet';
import type { DailyMetric } from './schemas';

/**
 * The hub and the Sorrel watch share the lowest priority, and the larger value wins: an iPhone's hub
 * includes the watch's steps, but an Android phone's hub may hold only its own.
 */
const SOURCE_PRIORITIES = new Map([
  ['watchA', 2],
  ['bandB', 1],
]);

export const DAILY_METRIC_FIELDS = ['steps', 'sleepMin'] as const;
export type DailyMetricField = (typeof DAILY_METRIC_FIELDS)[number];

export interface DailyMetricPoint {
  date: IsoDate;
  value: number;
  source: string;
}

/** A wearable that was not worn reports zero, which must not replace another source's value. */
function getPriority({ source, value }: DailyMetricPoint): number {
  return value > 0 ? (SOURCE_PRIORITIES.get(source) ?? 0) : -1;
}

function comparePoints(left: DailyMetricPoint, right: DailyMetricPoint): number {
  return (
    getPriority(left) - getPriority(right) ||
    left.value - right.value ||
    compareStrings(right.source, left.source)
  );
}

/** Returns one value of `field` per date, oldest first. Sources are never summed. */
export function getDailyMetricSeries(
  metrics: readonly DailyMetric[],
  field: DailyMetricField,
): DailyMetricPoint[] {
  const pointsByDate = new Map<IsoDate, DailyMetricPoint>();
  for (const { date, source, [field]: value } of metrics) {
    if (value === null) continue;
    const point = { date, value, source };
    const currentPoint = pointsByDate.get(date);
    if (!currentPoint || comparePoints(point, currentPoint) > 0) pointsByDate.set(date, point);
  }
  return sortByDate([...pointsByDate.values()]);
}

/** Steps accumulate until midnight, whereas sleep is complete on waking. */
export function getIncompleteDate(field: DailyMetricField, today: IsoDate): IsoDate | undefined {
  return field === 'steps' ? today : undefined;
}

/** Returns the mean of the complete days with data, rounded down, or null. */
export function calculateDailyAverage(
  points: readonly DailyMetricPoint[],
  field: DailyMetricField,
  today: IsoDate,
): number | null {
  const incompleteDate = getIncompleteDate(field, today);
  const values = points
    .filter(({ date }) => !incompleteDate || date < incompleteDate)
    .map(({ value }) => value);
  return values.length > 0 ? Math.floor(sumValues(values) / values.length) : null;
}

/** Returns the mean of the last 7 complete days, without those that have no data, or null. */
export function calculateWeeklyAverage(
  records: RecordReader,
  field: DailyMetricField,
  today: IsoDate,
): number | null {
  const endDate = getIncompleteDate(field, today) ? addDays(today, -1) : today;
  const metrics = records.listInRange('dailyMetrics', getTrailingRange(endDate, 7));
  return calculateDailyAverage(getDailyMetricSeries(metrics, field), field, today);
}
