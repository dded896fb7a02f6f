import type { IsoDate } from '@core/common/dates';
import { isPausedOn, type PausePeriod } from '@core/wellbeing/pauses';
import type { CheckInMetric, CycleEntry, Intake } from '@core/wellbeing/schemas';

import { t } from '@/i18n';

import { formatDateRange, formatShortDate, formatWeekday } from '../formatDate';

/** "Paused until 14 Jan", "Paused since 4 Jan", "Pause from 20 Jan" or "Pause 20 – 27 January" */
export function formatPause(pause: PausePeriod, today: IsoDate): string {
  const { startDate, endDate } = pause;
  const isCurrent = isPausedOn([pause], today);
  if (endDate === null) {
    return t(isCurrent ? 'wellbeing.pause.currentOpen' : 'wellbeing.pause.upcomingOpen', {
      from: formatShortDate(startDate),
    });
  }
  return isCurrent
    ? t('wellbeing.pause.current', { to: formatShortDate(endDate) })
    : t('wellbeing.pause.range', { range: formatDateRange({ from: startDate, to: endDate }) });
}

/** "Mon, Wed, Fri" */
export function formatAvailableWeekdays({ availableWeekdays }: Intake): string {
  return [...availableWeekdays]
    .sort()
    .map((weekday) => formatWeekday(weekday, 'short'))
    .join(', ');
}

/** "1 Calm · 5 Very stressed" */
export function formatRatingScale(metric: CheckInMetric): string {
  return t('wellbeing.checkIn.scale', {
    min: t(`wellbeing.checkIn.minLabels.${metric}`),
    max: t(`wellbeing.checkIn.maxLabels.${metric}`),
  });
}

export function formatSymptoms({ symptoms }: CycleEntry): string {
  return symptoms.map((symptom) => t(`wellbeing.cycle.symptoms.${symptom}`)).join(', ');
}
