/** A calendar date in the member's time zone, formatted `YYYY-MM-DD`. Dates sort as strings. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const ALL_DATES: DateRange = { from: '1900-01-01', to: '2999-12-31' };

/** Monday through Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getUtcDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns a negative count when `to` precedes `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns Monday through Sunday of the week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const from = addDays(date, 1 - getIsoWeekday(date));
  return { from, to: addDays(from, 6) };
}

/** Returns the `dayCount` days that end on `to`. */
export function getTrailingRange(to: IsoDate, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

export function listDates({ from, to }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isDateInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** Returns the `YYYY-MM` prefix of `date`. */
export function getMonth(date: IsoDate): string {
  return date.slice(0, 7);
}

/** Returns the date in UTC+14, the latest date that is current anywhere at `nowMs`. */
export function getLatestCurrentDate(nowMs: number): IsoDate {
  return getUtcDate(nowMs + 14 * HOUR_MS);
}

/** Orders ISO dates, ISO timestamps and ids by code unit, independently of the locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a copy ordered from the oldest date to the newest. */
export function sortByDate<Item extends { date: IsoDate }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareStrings(left.date, right.date));
}
