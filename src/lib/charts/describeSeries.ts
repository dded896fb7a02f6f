import type { SeriesPoint } from '@core/progress/trend';

import { t } from '@/i18n';

import { formatDate } from '../formatDate';

/** Returns the summary that a screen reader speaks in place of a chart. */
export function describeSeries(
  label: string,
  points: readonly SeriesPoint[],
  formatValue: (value: number) => string,
): string {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return t('progress.chart.emptySummary', { label });
  const values = points.map(({ value }) => value);
  return t('progress.chart.summary', {
    label,
    count: points.length,
    firstValue: formatValue(first.value),
    firstDate: formatDate(first.date),
    lastValue: formatValue(last.value),
    lastDate: formatDate(last.date),
    min: formatValue(Math.min(...values)),
    max: formatValue(Math.max(...values)),
  });
}
