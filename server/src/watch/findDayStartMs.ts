import { DAY_MS, type IsoDate, MINUTE_MS } from '@core/common/dates';

import { getDateInTimezone } from '../accounts/timezones';

/**
 * Returns the first instant of `date` in `timezone`. A binary search over minutes also handles
 * the days on which daylight saving time skips midnight.
 */
export function findDayStartMs(date: IsoDate, timezone: string): number {
  let lowMinute = (Date.parse(date) - DAY_MS) / MINUTE_MS;
  let highMinute = (Date.parse(date) + DAY_MS) / MINUTE_MS;
  while (lowMinute < highMinute) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (getDateInTimezone(timezone, middleMinute * MINUTE_MS) < date) lowMinute = middleMinute + 1;
    else highMinute = middleMinute;
  }
  return lowMinute * MINUTE_MS;
}
