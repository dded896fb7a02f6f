import { countDaysBetween, type IsoDate } from '../common/dates';
import type { MealEntry } from './schemas';
import { extractSearchTerms, listDeletionVariants } from './searchTerms';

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

function isPrefixMatch(queryTerm: string, nameTerm: string): boolean {
  return nameTerm.startsWith(queryTerm);
}

function isFuzzyMatch(queryTerm: string, nameTerm: string): boolean {
  if (isPrefixMatch(queryTerm, nameTerm)) return true;
  if (queryTerm[0] !== nameTerm[0]) return false;
  const nameVariants = listDeletionVariants(nameTerm);
  return listDeletionVariants(queryTerm).some((variant) => nameVariants.includes(variant));
}

/** Indexes `foods` by name. The search keeps their order, and tolerates typos if nothing else matches. */
export function createFoodSearch<Item extends { name: string }>(
  foods: readonly Item[],
): (query: string) => Item[] {
  const index = foods.map((food) => ({ food, nameTerms: extractSearchTerms(food.name) }));
  return (query) => {
    const queryTerms = extractSearchTerms(query);
    if (queryTerms.length === 0) return foods.filter((food) => food.name.includes(query));
    const filterFoods = (isMatch: typeof isPrefixMatch): Item[] =>
      index
        .filter(({ nameTerms }) =>
          queryTerms.every((queryTerm) =>
            nameTerms.some((nameTerm) => isMatch(queryTerm, nameTerm)),
          ),
        )
        .map(({ food }) => food);
    const prefixMatches = filterFoods(isPrefixMatch);
    return prefixMatches.length > 0 ? prefixMatches : filterFoods(isFuzzyMatch);
  };
}
