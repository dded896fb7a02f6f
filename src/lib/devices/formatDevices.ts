import type { IsoDate } from '@core/common/dates';
import type { DailyMetricField } from '@core/devices/dailyMetrics';
import type { HealthDataType } from '@core/devices/providers';

import { t } from '@/i18n';

import { getLocalDate } from '../clock';
import { formatShortDate, formatTimestamp } from '../formatDate';
import { formatNumber } from '../formatNumber';

/** "8,412" or "7h 22m", and a dash without a value. */
export function formatDailyMetric(field: DailyMetricField, value: number | null): string {
  if (value === null) return '–';
  if (field === 'steps') return formatNumber(value);
  return t('devices.activity.duration', { hours: Math.floor(value / 60), minutes: value % 60 });
}

/** "9:36" for today, otherwise "2 Jan, 9:36". */
export function formatSyncTime(timestamp: string, today: IsoDate): string {
  const date = getLocalDate(timestamp);
  const time = formatTimestamp(timestamp);
  return date === today ? time : `${formatShortDate(date)}, ${time}`;
}

/** "Steps, sleep, workouts" */
export function formatDataTypes(types: readonly HealthDataType[]): string {
  const names = types.map((type) => t(`devices.types.${type}`));
  return names.map((name, index) => (index === 0 ? name : name.toLowerCase())).join(', ');
}
