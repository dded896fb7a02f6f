import { getIsoWeekday, type IsoDate } from '@core/common/dates';

import { getToday } from '@/lib/clock';

/** Fixed by the weekday, except that today always has 8,412 steps and 7 h 22 min of sleep. */
export function getSampleActivity(date: IsoDate): { steps: number; sleepMin: number } {
  if (date === getToday()) return { steps: 8412, sleepMin: 442 };
  const weekday = getIsoWeekday(date);
  return { steps: 6240 + ((weekday * 3) % 7) * 731, sleepMin: 398 + ((weekday * 5) % 7) * 14 };
}
