import type { IsoDate } from '@core/common/dates';

/** Constructing a formatter costs about a hundred times more than using one. */
const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

export function getDateInTimezone(timezone: string, epochMs: number = Date.now()): IsoDate {
  const timeZone = timezone.toLowerCase();
  // The Swedish locale formats dates as YYYY-MM-DD.
  const formatter =
    formattersByTimezone.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  formattersByTimezone.set(timeZone, formatter);
  return formatter.format(epochMs);
}

export function isValidTimezone(timezone: string): boolean {
  try {
    getDateInTimezone(timezone);
    return true;
  } catch {
    return false;
  }
}
