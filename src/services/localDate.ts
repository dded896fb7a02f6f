import dayjs from 'dayjs';

import type { IsoDate } from '@core/common/dates';

export type Instant = Date | number | string;

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Instant): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getLocalInstant(date: IsoDate, hour = 0): Date {
  return dayjs(date).hour(hour).toDate();
}
