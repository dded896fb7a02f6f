import { countDaysBetween, type IsoDate } from '../common/dates';
import type { MealEntry } from './schemas';

const RECENCY_HALF_LIFE_DAYS = 21;

/** Entries with one key are the same food, whatever their portions. */
export function getFoodKey({ name }: MealEntry): string {
  return name.toLowerCase();
}

/** Returns the latest entry of each food, by recency-weighted frequency. `entries` is oldest first. */
export function rankFrequentFoods(entries: readonly MealEntry[], today: IsoDate): MealEntry[] {
  const foods = new Map<string, { entry: MealEntry; score: number }>();
  for (const entry of entries) {
    const key = getFoodKey(entry);
    const weight = 0.5 ** (countDaysBetween(entry.date, today) / RECENCY_HALF_LIFE_DAYS);
    foods.set(key, { entry, score: (foods.get(key)?.score ?? 0) + weight });
  }
  return [...foods.values()]
    .sort((left, right) => right.score - left.score)
    .map(({ entry }) => entry);
}
