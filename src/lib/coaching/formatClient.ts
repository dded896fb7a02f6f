import type { ClientSummary } from '@core/coaching/schemas';
import { countDaysBetween, type IsoDate } from '@core/common/dates';

import { t } from '@/i18n';

import { formatShortDate } from '../formatDate';
import { formatPause } from '../wellbeing/formatWellbeing';

const MAX_RELATIVE_DAY_COUNT = 30;

function formatElapsedDays(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount > MAX_RELATIVE_DAY_COUNT) return formatShortDate(date);
  // A log can be dated after `today` once the client has moved to an earlier time zone.
  return dayCount <= 0
    ? t('coaching.clients.today')
    : t('coaching.clients.daysAgo', { count: dayCount });
}

/** "Last log 5 days ago", or "Joined yesterday" before her first log. */
export function formatLastActivity({
  lastLogDate,
  coachAssignedDate,
  today,
}: ClientSummary): string {
  return lastLogDate
    ? t('coaching.clients.lastLog', { when: formatElapsedDays(lastLogDate, today) })
    : t('coaching.clients.joined', { when: formatElapsedDays(coachAssignedDate, today) });
}

/** "Strong Start · week 3", or "Strong Start · from 11 Jan" before it starts. */
export function formatPlanStatus({
  planTitle: title,
  planStartDate,
  today,
}: ClientSummary): string {
  if (planStartDate === null) return t('common.notSet');
  if (planStartDate > today)
    return t('coaching.program.planStart', { title, date: formatShortDate(planStartDate) });
  return t('coaching.program.planWeek', {
    title,
    week: Math.floor(countDaysBetween(planStartDate, today) / 7) + 1,
  });
}

/** Returns the accessible name of a client's row. */
export function describeClient(client: ClientSummary): string {
  const { name, attentionReasons, pause, today, unreadCount, adherence } = client;
  return [
    name,
    ...attentionReasons.map((reason) => t(`coaching.reasons.${reason}`)),
    pause && formatPause(pause, today),
    unreadCount > 0 && t('coaching.clients.unreadCount', { count: unreadCount }),
    formatLastActivity(client),
    adherence.percent !== null && t('coaching.clients.adherence', { percent: adherence.percent }),
  ]
    .filter(Boolean)
    .join(', ');
}
