import { type ReactNode, useMemo } from 'react';

import {
  calculateDailyAverage,
  type DailyMetricField,
  getIncompleteDate,
} from '@core/devices/dailyMetrics';

import type { ActivitySeries } from '@/hooks/devices/useActivitySeries';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDailyMetric } from '@/lib/devices/formatDevices';

import { TimeSeriesChart } from '../charts/TimeSeriesChart';
import { Column } from '../Layout';
import { Text } from '../Text';

/** The stored units in one unit of the value axis, which shows sleep in hours. */
const AXIS_FACTORS = { steps: 1, sleepMin: 60 };

export function ActivityChart({
  field,
  points,
  range,
}: ActivitySeries & { field: DailyMetricField }): ReactNode {
  const today = useToday();
  const average = calculateDailyAverage(points, field, today);
  const factor = AXIS_FACTORS[field];
  const axisPoints = useMemo(
    () => points.map(({ date, value }) => ({ date, value: value / factor })),
    [points, factor],
  );
  return (
    <>
      <Column accessible gap="none">
        <Text variant="label" color="secondary">
          {t('devices.activity.dailyAverage')}
        </Text>
        <Text variant="numberLarge">{formatDailyMetric(field, average)}</Text>
      </Column>
      <TimeSeriesChart
        label={t(`devices.activity.${field}`)}
        points={axisPoints}
        range={range}
        tone="body"
        hasTrend
        incompleteDate={getIncompleteDate(field, today)}
        formatValue={(value) => formatDailyMetric(field, Math.round(value * factor))}
      />
    </>
  );
}
