import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useMemo } from 'react';

import { getUnitSymbol, QUANTITIES } from '@core/common/quantities';
import type { UnitSystem } from '@core/common/units';
import {
  createStrengthSeries,
  type StrengthMetric,
  type StrengthSeries,
} from '@core/training/exerciseHistory';
import type { WorkoutLog } from '@core/training/schemas';

import type { ExerciseLogs } from '@/hooks/training/useExerciseLogs';
import { useUnits } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { getPeriodRange } from '@/lib/charts/chartPeriods';
import { formatShortDate } from '@/lib/formatDate';
import { appendUnit, formatNumber } from '@/lib/formatNumber';
import { formatEstimate, toDisplayEstimate } from '@/lib/training/formatTraining';

import { Card } from '../../Card';
import { ChartPeriodPicker } from '../../charts/ChartPeriodPicker';
import { TimeSeriesChart } from '../../charts/TimeSeriesChart';
import { Column, Row } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';

function createDisplaySeries(
  logs: readonly WorkoutLog[],
  exerciseId: string,
  units: UnitSystem,
): StrengthSeries {
  const { metric, points } = createStrengthSeries(logs, exerciseId);
  if (metric !== 'oneRepMax') return { metric, points };
  return {
    metric,
    points: points.map(({ date, value }) => ({ date, value: toDisplayEstimate(value, units) })),
  };
}

function formatMetricValue(metric: StrengthMetric, value: number, units: UnitSystem): string {
  if (metric === 'oneRepMax')
    return appendUnit(formatNumber(value), getUnitSymbol(QUANTITIES.load, units));
  return t(metric === 'duration' ? 'training.seconds' : 'training.repCount', { count: value });
}

export function StrengthChartCard({
  exerciseId,
  logs,
  period,
  setPeriod,
}: ExerciseLogs & { exerciseId: string }): ReactNode {
  const units = useUnits();
  const today = useToday();
  const best = useRecord('personalBests', exerciseId);
  const { metric, points } = useMemo(
    () => createDisplaySeries(logs, exerciseId, units),
    [logs, exerciseId, units],
  );
  const label = t(`training.exerciseHistory.metrics.${metric}`);
  const formatValue = (value: number): string => formatMetricValue(metric, value, units);
  const latestPoint = points.at(-1);

  return (
    <Card>
      {latestPoint && (
        <Column gap="xs">
          <Text variant="label" color="training">
            {label}
          </Text>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="numberLarge">{formatValue(latestPoint.value)}</Text>
            {best && (
              <Tag
                tone="training"
                icon={Trophy}
                label={t('training.exerciseHistory.best', {
                  value: formatEstimate(best.best1RmKg, units),
                  date: formatShortDate(best.date),
                })}
              />
            )}
          </Row>
        </Column>
      )}
      <TimeSeriesChart
        label={label}
        points={points}
        range={getPeriodRange(period, points, today)}
        tone="training"
        formatValue={formatValue}
      />
      <ChartPeriodPicker value={period} onChange={setPeriod} />
    </Card>
  );
}
