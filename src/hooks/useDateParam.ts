import { useLocalSearchParams } from 'expo-router';

import type { IsoDate } from '@core/common/dates';
import { dateSchema } from '@core/common/fields';

import { useToday } from './useClock';

/** Returns the route's `date` parameter, or today if it is missing, invalid or in the future. */
export function useDateParam(): IsoDate {
  const today = useToday();
  const { data: date } = dateSchema.safeParse(useLocalSearchParams().date);
  return date && date < today ? date : today;
}
