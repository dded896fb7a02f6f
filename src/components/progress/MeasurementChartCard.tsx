import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isDateInRange } from '@core/common/dates';
import { getUnitSymbol, toDisplayValue } from '@core/common/quantities';
import { findActiveGoal } from '@core/progress/goalSummaries';
import { findLatestPoint, MEASUREMENT_QUANTITIES } from '@core/progress/measurements';
import type { MeasurementField } from '@core/progress/schemas';
import type { RecordReader } from '@core/sync/RecordSet';

import { useMeasurementSeries } from '@/hooks/progress/useMeasurementSeries';
import { useUser } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { getPeriodRange } from '@/lib/charts/chartPeriods';
import { appendUnit, formatNumber } from '@/lib/formatNumber';
import {
  describeChange,
  formatMeasurementNumber,
  type SeriesChange,
} from '@/lib/progress/formatMeasurement';

import { Card } from '../Card';
import { ChartPeriodPicker } from '../charts/ChartPeriodPicker';
import { TimeSeriesChart } from '../charts/TimeSeriesChart';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

const DIRECTION_ICONS = { up: ArrowUpRight, down: ArrowDownRight, steady: ArrowRight };

function LatestValue({ numberText, symbol }: { numberText: string; symbol: string }): ReactNode {
  return (
    <Row accessible gap="xs" align="baseline">
      <Text variant="numberLarge">{numberText}</Text>
      <Text variant="rowTitle" color="tertiary">
        {symbol}
      </Text>
    </Row>
  );
}

function ChangeTag({ direction, text }: SeriesChange): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={t(`progress.measurements.directions.${direction}`, { change: text })}
    >
      <Tag tone="body" icon={DIRECTION_ICONS[direction]} label={text} />
    </View>
  );
}

interface MeasurementChartCardProps {
  records: RecordReader;
  field: MeasurementField;
}

export function MeasurementChartCard({ records, field }: MeasurementChartCardProps): ReactNode {
  const today = useToday();
  const { role, units, isCycleLogEnabled } = useUser();
  const { points, period, setPeriod } = useMeasurementSeries(records, field);
  const quantity = MEASUREMENT_QUANTITIES[field];
  const range = getPeriodRange(period, points, today);
  const symbol = getUnitSymbol(quantity, units);
  const latestPoint = findLatestPoint(records, field);
  const change = describeChange(
    points.filter(({ date }) => isDateInRange(date, range)),
    symbol,
    units,
  );
  const goal = findActiveGoal(records, field);
  // A coach receives cycle entries only while the member shares them.
  const showsCycle = field === 'weightKg' && (role !== 'member' || isCycleLogEnabled);
  const cycleEntries = showsCycle ? records.listInRange('cycleEntries', range) : [];

  return (
    <Card>
      <Row justify="space-between" gap="xs" wrap>
        {latestPoint && (
          <LatestValue
            numberText={formatMeasurementNumber(
              toDisplayValue(latestPoint.value, quantity, units),
              units,
            )}
            symbol={symbol}
          />
        )}
        {change && <ChangeTag {...change} />}
      </Row>
      <TimeSeriesChart
        key={field}
        label={t(`progress.fields.${field}.label`)}
        points={points}
        range={range}
        tone="body"
        hasTrend
        formatValue={(value) => appendUnit(formatNumber(value), symbol)}
        goalValue={goal && toDisplayValue(goal.target, quantity, units)}
        shading={{
          label: t('progress.measurements.periodDays'),
          dates: cycleEntries.filter((entry) => entry.isPeriodDay).map(({ date }) => date),
        }}
      />
      <ChartPeriodPicker value={period} onChange={setPeriod} />
    </Card>
  );
}
