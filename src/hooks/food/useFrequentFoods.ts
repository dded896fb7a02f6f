import { useCallback, useMemo } from 'react';

import { rankFrequentFoods } from '@core/food/frequentFoods';
import { listMeals } from '@core/food/meals';
import type { MealEntry, MealSlot } from '@core/food/schemas';
import { getLatestRange } from '@core/sync/latestRange';

import { useToday } from '../useClock';
import { useRecordComputation } from '../useRecords';

/** About one month and six months of full logging. */
const ENTRY_COUNTS = { suggestions: 150, search: 1000 };

export interface FrequentFoods {
  allFoods: MealEntry[];
  slotFoods: MealEntry[];
}

/** Ranks her recent foods. Leaving out `excludedEntries` keeps the order stable while she adds. */
export function useFrequentFoods(
  slot: MealSlot,
  excludedEntries: readonly MealEntry[],
  purpose: keyof typeof ENTRY_COUNTS,
): FrequentFoods {
  const today = useToday();
  const entryCount = ENTRY_COUNTS[purpose] + excludedEntries.length;
  const recentEntries = useRecordComputation(
    useCallback(
      (records) =>
        listMeals(
          records,
          getLatestRange(records, 'mealEntries', entryCount, (entry) => !entry.isHidden),
        ),
      [entryCount],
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
