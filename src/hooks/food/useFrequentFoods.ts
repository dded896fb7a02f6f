import { useMemo } from 'react';

import { getTrailingRange } from '@core/common/dates';
import { rankFrequentFoods } from '@core/food/frequentFoods';
import type { MealEntry, MealSlot } from '@core/food/schemas';

import { useToday } from '../useClock';
import { useMealsInRange } from './useMeals';

const HISTORY_DAY_COUNT = 180;

export interface FrequentFoods {
  allFoods: MealEntry[];
  slotFoods: MealEntry[];
}

/** Ranks her recent foods. Leaving out `excludedEntries` keeps the order stable while she adds. */
export function useFrequentFoods(
  slot: MealSlot,
  excludedEntries: readonly MealEntry[],
): FrequentFoods {
  const today = useToday();
  const recentEntries = useMealsInRange(getTrailingRange(today, HISTORY_DAY_COUNT));
  return useMemo(() => {
    const history = recentEntries.filter((entry) => !excludedEntries.includes(entry));
    return {
      allFoods: rankFrequentFoods(history, today),
      slotFoods: rankFrequentFoods(
        history.filter((entry) => entry.slot === slot),
        today,
      ),
    };
  }, [recentEntries, excludedEntries, slot, today]);
}
