import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getDefaultSlot, type MealDestination, parseMealDate } from '@core/food/meals';
import { MEAL_SLOTS } from '@core/food/schemas';

import { getToday } from '@/lib/clock';

/** Reads the route's `date` and `slot` once. A missing or invalid value follows the clock. */
export function useMealDestination(): MealDestination {
  const params = useLocalSearchParams();
  const [destination] = useState(() => ({
    date: parseMealDate(params.date, getToday()),
    slot: MEAL_SLOTS.find((slot) => slot === params.slot) ?? getDefaultSlot(new Date().getHours()),
  }));
  return destination;
}
