import { useCallback, useMemo } from 'react';

import { getTrailingRange } from '@core/common/dates';
import { rankFrequentFoods } from '@core/food/frequentFoods';
import { listMeals } from '@core/food/meals';
import type { MealEntry, MealSlot } from '@core/food/schemas';

import { useToday } from '../useClock';
import { useRecordComputation } from '../useRecords';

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
  const recentEntries = useRecordComputation(
    useCallback(
      (records) => listMeals(records, getTrailingRange(today, HISTORY_DAY_COUNT)),
      [today],
    ),
    ['mealEntries'],
  );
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
