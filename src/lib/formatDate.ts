import dayjs from 'dayjs';

import {
  countDaysBetween,
  type DateRange,
  HOUR_MS,
  type IsoDate,
  MINUTE_MS,
} from '@core/common/dates';

import { t } from '@/i18n';

import { getLocalDate, getToday } from './clock';

const NO_BREAK_SPACE = '\u00a0';

const timeFormatter = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

const DAY_FIRST_PATTERNS = {
  long: 'D MMMM',
  longWithWeekday: 'dddd D MMMM',
  short: 'D MMM',
  shortWithWeekday: 'ddd D MMM',
  rangeStart: 'D',
  rangeEnd: 'D MMMM',
  yearSuffix: ' YYYY',
};

const MONTH_FIRST_PATTERNS: typeof DAY_FIRST_PATTERNS = {
  long: 'MMMM D',
  longWithWeekday: 'dddd, MMMM D',
  short: 'MMM D',
  shortWithWeekday: 'ddd, MMM D',
  rangeStart: 'MMMM D',
  rangeEnd: 'D',
  yearSuffix: ', YYYY',
};

/** Uses the month's name, because en-ZA and fr-CA put the month first only in numeric dates. */
function isMonthFirstLocale(): boolean {
  const options = { month: 'long', day: 'numeric', timeZone: 'UTC' } as const;
  const dateText = new Intl.DateTimeFormat(undefined, options).format(new Date('2000-12-31'));
  return dateText.indexOf('31') > 0;
}

/** The device's locale sets only the order of day and month. The names stay English, like the app. */
const PATTERNS = isMonthFirstLocale() ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;

function formatWithOptionalYear(date: IsoDate, pattern: string): string {
  const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
  return dayjs(date).format(isCurrentYear ? pattern : pattern + PATTERNS.yearSuffix);
}

/** "Thursday 7 January" */
export function formatFullDate(date: IsoDate): string {
  return formatWithOptionalYear(date, PATTERNS.longWithWeekday);
}

/** "7 January" */
export function formatDate(date: IsoDate): string {
  return formatWithOptionalYear(date, PATTERNS.long);
}

/** "7 Jan" */
export function formatShortDate(date: IsoDate): string {
  return formatWithOptionalYear(date, PATTERNS.short);
}

/** "7 Jan", in any year. */
export function formatDayAndMonth(date: IsoDate): string {
  return dayjs(date).format(PATTERNS.short);
}

/** "Today", "Yesterday", "Tomorrow" or "Tue 5 Jan" */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === -1) return t('common.yesterday');
  if (dayOffset === 1) return t('common.tomorrow');
  return formatWithOptionalYear(date, PATTERNS.shortWithWeekday);
}

/** "4 – 10 January" or "28 Jan – 3 Feb" */
export function formatDateRange({ from, to }: DateRange): string {
  return dayjs(from).isSame(to, 'month')
    ? `${dayjs(from).format(PATTERNS.rangeStart)} – ${formatWithOptionalYear(to, PATTERNS.rangeEnd)}`
    : `${formatShortDate(from)} – ${formatShortDate(to)}`;
}

/** "Monday", "Mon" or "M" for the ISO weekday 1. */
export function formatWeekday(isoWeekday: number, width: 'long' | 'short' | 'narrow'): string {
  const name = dayjs().day(isoWeekday).format('dddd');
  return name.slice(0, { long: name.length, short: 3, narrow: 1 }[width]);
}

/** Formats `HH:mm` for the device's locale: "17:30" or "5:30 PM". */
export function formatTime(time: string): string {
  return timeFormatter.format(new Date(`2000-01-01T${time}:00Z`)).replace(/\s/g, NO_BREAK_SPACE);
}

/** Formats the local time of day of an ISO timestamp. */
export function formatTimestamp(timestamp: string): string {
  return formatTime(dayjs(timestamp).format('HH:mm'));
}

/** "Just now", "5 min ago", "2 h ago", "Yesterday" or "Tue 5 Jan" */
export function formatElapsedTime(timestamp: string, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(timestamp);
  if (elapsedMs < MINUTE_MS) return t('common.justNow');
  if (elapsedMs < HOUR_MS)
    return t('common.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
  if (dayjs(timestamp).isSame(nowMs, 'day'))
    return t('common.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
  return formatRelativeDate(getLocalDate(timestamp), getLocalDate(nowMs));
}
