import { countDaysBetween } from '@core/common/dates';
import { roundToDecimals } from '@core/common/numbers';
import { getUnitSymbol, toDisplayValue } from '@core/common/quantities';
import type { UnitSystem } from '@core/common/units';
import { MEASUREMENT_QUANTITIES } from '@core/progress/measurements';
import type { MeasurementField } from '@core/progress/schemas';
import type { SeriesPoint } from '@core/progress/trend';

import { t } from '@/i18n';

import { appendUnit, formatNumber } from '../formatNumber';

const DAYS_PER_YEAR = 365.25;

const oneDecimalFormatter = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** Formats a value that is already in `units`: "65.0" in metric, and "150" as typed in imperial. */
export function formatMeasurementNumber(displayValue: number, units: UnitSystem): string {
  return units === 'metric' ? oneDecimalFormatter.format(displayValue) : formatNumber(displayValue);
}

/** Formats a stored metric value: "65.0 kg" or "150 lb". */
export function formatMeasurement(
  storedValue: number,
  field: MeasurementField,
  units: UnitSystem,
): string {
  const quantity = MEASUREMENT_QUANTITIES[field];
  return appendUnit(
    formatMeasurementNumber(toDisplayValue(storedValue, quantity, units), units),
    getUnitSymbol(quantity, units),
  );
}

function formatDayCount(dayCount: number): string {
  const monthCount = Math.round((dayCount / DAYS_PER_YEAR) * 12);
  if (dayCount < 14) return t('progress.measurements.days', { count: dayCount });
  if (monthCount < 4) return t('progress.measurements.weeks', { count: Math.round(dayCount / 7) });
  if (monthCount < 36) return t('progress.measurements.months', { count: monthCount });
  return t('progress.measurements.years', { count: Math.round(dayCount / DAYS_PER_YEAR) });
}

export interface SeriesChange {
  direction: 'up' | 'down' | 'steady';
  /** "5.0 kg in 12 weeks" */
  text: string;
}

/** Describes the change from the first of `points` to the last. Returns null for fewer than two. */
export function describeChange(
  points: readonly SeriesPoint[],
  symbol: string,
  units: UnitSystem,
): SeriesChange | null {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  const difference = roundToDecimals(last.value - first.value, 2);
  const duration = formatDayCount(countDaysBetween(first.date, last.date));
  if (difference === 0)
    return { direction: 'steady', text: t('progress.measurements.noChange', { duration }) };

  const amount = appendUnit(formatMeasurementNumber(Math.abs(difference), units), symbol);
  return {
    direction: difference > 0 ? 'up' : 'down',
    text: t('progress.measurements.change', { amount, duration }),
  };
}
