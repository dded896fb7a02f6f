import type { IsoDate } from '@core/common/dates';

import { getLocalDate } from '@/services/localDate';

export { getLocalDate };

export function getToday(): IsoDate {
  return getLocalDate(Date.now());
}

export function getDeviceTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
