import dayjs from 'dayjs';

import type { IsoDate } from '@core/common/dates';
import { getDefaultSlot } from '@core/food/meals';
import type { MealSlot } from '@core/food/schemas';

type Instant = Date | number | string;

export function getSampleDate(instant: Instant): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getLocalInstant(date: IsoDate, hour = 0): Date {
  return dayjs(date).hour(hour).toDate();
}

/** For a meal whose source names no slot. */
export function inferMealSlot(instant: Instant): MealSlot {
  return getDefaultSlot(dayjs(instant).hour());
}
