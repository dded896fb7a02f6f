import { useMemo } from 'react';

import type { DateRange } from '@core/common/dates';
import {
  type DailyMetricField,
  type DailyMetricPoint,
  getDailyMetricSeries,
} from '@core/devices/dailyMetrics';

import { type ChartPeriod, getPeriodRange } from '@/lib/charts/chartPeriods';

import { useToday } from '../useClock';
import { useRecordSelector } from '../useRecords';

export interface ActivitySeries {
  /** Oldest first. */
  points: DailyMetricPoint[];
  range: DateRange;
}

export function useActivitySeries(field: DailyMetricField, period: ChartPeriod): ActivitySeries {
  const today = useToday();
  const metrics = useRecordSelector((records) =>
    period === 'all'
      ? records.list('dailyMetrics')
      : records.listInRange('dailyMetrics', getPeriodRange(period, [], today)),
  );
  const points = useMemo(() => getDailyMetricSeries(metrics, field), [metrics, field]);
  return { points, range: getPeriodRange(period, points, today) };
}
