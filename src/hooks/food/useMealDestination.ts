import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getDefaultSlot, type MealDestination } from '@core/food/meals';
import { MEAL_SLOTS } from '@core/food/schemas';

import { useDateParam } from '../useDateParam';

/** Reads the route's `date` and `slot` once. A missing or invalid value follows the clock. */
export function useMealDestination(): MealDestination {
  const params = useLocalSearchParams();
  const date = useDateParam();
  const [destination] = useState(() => ({
    date,
    slot: MEAL_SLOTS.find((slot) => slot === params.slot) ?? getDefaultSlot(new Date().getHours()),
  }));
  return destination;
}
