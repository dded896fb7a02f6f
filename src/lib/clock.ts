import dayjs from 'dayjs';

import type { IsoDate } from '@core/common/dates';

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date | number | string): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getToday(): IsoDate {
  return getLocalDate(Date.now());
}

export function getDeviceTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
