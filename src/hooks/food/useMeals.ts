import type { DateRange, IsoDate } from '@core/common/dates';
import { listMeals } from '@core/food/meals';
import { findTargetOnDate } from '@core/food/nutrients';
import type { MealEntry, MealSlot, NutritionTarget } from '@core/food/schemas';

import { useRecordSelector } from '../useRecords';

export function useMealsInRange(range: DateRange): MealEntry[] {
  return useRecordSelector((records) => listMeals(records, range));
}

export function useMealsOnDate(date: IsoDate): MealEntry[] {
  return useMealsInRange({ from: date, to: date });
}

export function useMealsInSlot(date: IsoDate, slot: MealSlot): MealEntry[] {
  return useRecordSelector((records) =>
    listMeals(records, { from: date, to: date }).filter((entry) => entry.slot === slot),
  );
}

export function useNutritionTarget(date: IsoDate): NutritionTarget | undefined {
  return useRecordSelector((records) => findTargetOnDate(records, date));
}
