import dayjs from 'dayjs';

import { getDefaultSlot } from '@core/food/meals';
import type { MealSlot } from '@core/food/schemas';

import type { Instant } from '../localDate';

/** For a meal whose source names no slot. */
export function inferMealSlot(instant: Instant): MealSlot {
  return getDefaultSlot(dayjs(instant).hour());
}
