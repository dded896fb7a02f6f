import { useMemo, useState } from 'react';

import type { IsoDate } from '@core/common/dates';
import type { MealEntry } from '@core/food/schemas';

import { useMealsOnDate } from './useMeals';

/** Returns the entries of `date` that she logged after the calling screen mounted, oldest first. */
export function useAddedMeals(date: IsoDate): MealEntry[] {
  const entries = useMealsOnDate(date);
  const [initialIds] = useState(() => new Set(entries.map(({ id }) => id)));
  const [mountedAt] = useState(() => new Date().toISOString());
  // The timestamp excludes older entries that a sync delivers while the screen is open.
  return useMemo(
    () =>
      entries.filter(
        ({ id, source, createdAt }) =>
          !initialIds.has(id) && source === 'app' && createdAt !== null && createdAt >= mountedAt,
      ),
    [entries, initialIds, mountedAt],
  );
}
