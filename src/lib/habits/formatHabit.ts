import type { Habit } from '@core/habits/schemas';

import { t } from '@/i18n';

import { formatTime, formatWeekday } from '../formatDate';

function formatWeekdays(schedule: readonly number[]): string {
  const weekdays = [...new Set(schedule)].sort();
  switch (weekdays.join('')) {
    case '1234567':
      return t('habits.everyDay');
    case '12345':
      return t('habits.weekdays');
    case '67':
      return t('habits.weekends');
    default:
      return weekdays.map((weekday) => formatWeekday(weekday, 'short')).join(', ');
  }
}

/** "Every day" or "Mon, Thu · reminder at 20:00" */
export function formatHabitSchedule({
  schedule,
  reminderTime,
}: Pick<Habit, 'schedule' | 'reminderTime'>): string {
  const weekdays = formatWeekdays(schedule);
  return reminderTime
    ? t('habits.scheduleWithReminder', { schedule: weekdays, time: formatTime(reminderTime) })
    : weekdays;
}
