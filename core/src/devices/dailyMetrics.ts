import { type IsoDate, sortByDate } from '../common/dates';
import type { DailyMetric } from './schemas';

/** From the lowest priority to the highest. */
const SOURCE_PRIORITY = ['watch', 'healthHub', 'bandB', 'watchA'];

export interface DailyMetricPoint {
  date: IsoDate;
  value: number;
  source: string;
}

/** Returns one value of `field` per date, oldest first. Sources are never summed. */
export function getDailyMetricSeries(
  metrics: readonly DailyMetric[],
  field: 'steps' | 'sleepMin',
): DailyMetricPoint[] {
  const pointsByDate = new Map<IsoDate, DailyMetricPoint>();
  for (const { date, source, [field]: value } of metrics) {
    if (value === null) continue;
    const point = pointsByDate.get(date);
    if (!point || SOURCE_PRIORITY.indexOf(source) > SOURCE_PRIORITY.indexOf(point.source)) {
      pointsByDate.set(date, { date, value, source });
    }
  }
  return sortByDate([...pointsByDate.values()]);
}
