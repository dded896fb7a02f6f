import { useMemo, useState } from 'react';

import { toDisplayValue } from '@core/common/quantities';
import { getMeasurementSeries, MEASUREMENT_QUANTITIES } from '@core/progress/measurements';
import type { MeasurementField } from '@core/progress/schemas';
import type { SeriesPoint } from '@core/progress/trend';
import type { RecordReader } from '@core/sync/RecordSet';

import { type ChartPeriod, getDefaultPeriod, getPeriodStart } from '@/lib/charts/chartPeriods';

import { useUnits } from '../useAccount';
import { useToday } from '../useClock';

interface MeasurementSeries {
  /** The values of `period` in the displayed unit, oldest first. */
  points: SeriesPoint[];
  period: ChartPeriod;
  setPeriod: (period: ChartPeriod) => void;
}

export function useMeasurementSeries(
  records: RecordReader,
  field: MeasurementField,
): MeasurementSeries {
  const today = useToday();
  const units = useUnits();
  const [selectedPeriod, setPeriod] = useState<ChartPeriod>();
  const measurements = records.list('measurements');
  return useMemo(() => {
    function listPoints(period: ChartPeriod): SeriesPoint[] {
      const from = getPeriodStart(period, today);
      return getMeasurementSeries(
        measurements.filter(({ date }) => date >= from),
        field,
      );
    }

    const quarterPoints = listPoints('quarter');
    const period = selectedPeriod ?? getDefaultPeriod(quarterPoints, today);
    const points = (period === 'quarter' ? quarterPoints : listPoints(period)).map(
      ({ date, value }) => ({
        date,
        value: toDisplayValue(value, MEASUREMENT_QUANTITIES[field], units),
      }),
    );
    return { points, period, setPeriod };
  }, [measurements, field, selectedPeriod, today, units]);
}
