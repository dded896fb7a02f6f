import { normalizeSearchText } from '../common/normalizeSearchText';
import { sumValues } from '../common/numbers';
import { MEAL_SLOTS, type MealEntry } from '../food/schemas';
import { groupImportsByDate } from './groupImportsByDate';

/** The first provider of a pair has precedence, because the hub has neither portions nor reliable slots. */
const PROVIDER_PAIRS = [
  ['foodApp', 'bandB'],
  ['foodApp', 'healthHub'],
  ['bandB', 'healthHub'],
] as const;

/** The same food, as the provider with precedence and another one delivered it. */
interface MealMatch {
  originals: MealEntry[];
  copies: MealEntry[];
}

function sumEnergy(meals: readonly MealEntry[]): number {
  return sumValues(meals.map(({ kcal }) => kcal));
}

/** Each entry's energy is rounded on import, so equal totals can differ by under 0.5 kcal per entry. */
function hasSameEnergy({ originals, copies }: MealMatch): boolean {
  const toleranceKcal = (originals.length + copies.length) / 2;
  return (
    originals.length > 0 &&
    copies.length > 0 &&
    Math.abs(sumEnergy(originals) - sumEnergy(copies)) < toleranceKcal
  );
}

function isSameFood(left: MealEntry, right: MealEntry): boolean {
  return (
    left.kcal === right.kcal && normalizeSearchText(left.name) === normalizeSearchText(right.name)
  );
}

/** An original matches one copy only, so a repeated entry that one provider alone has still counts. */
function matchFoods({ originals, copies }: MealMatch): MealMatch[] {
  const unmatchedCopies = [...copies];
  return originals.flatMap((original) => {
    const index = unmatchedCopies.findIndex((copy) => isSameFood(original, copy));
    return index < 0 ? [] : [{ originals: [original], copies: unmatchedCopies.splice(index, 1) }];
  });
}

/** A food app exports its diary either as one total per slot or food by food. */
function matchMeals({ originals, copies }: MealMatch): MealMatch[] {
  const slots = MEAL_SLOTS.map((slot) => ({
    originals: originals.filter((meal) => meal.slot === slot),
    copies: copies.filter((meal) => meal.slot === slot),
  }));
  const unmatchedSlots = slots.filter((slot) => !hasSameEnergy(slot));
  return [
    ...slots.filter(hasSameEnergy),
    ...matchFoods({
      originals: unmatchedSlots.flatMap((slot) => slot.originals),
      copies: unmatchedSlots.flatMap((slot) => slot.copies),
    }),
  ];
}

function listDuplicates(dayImports: readonly MealEntry[]): MealEntry[] {
  return PROVIDER_PAIRS.flatMap(([originalProvider, copyProvider]) =>
    matchMeals({
      originals: dayImports.filter(({ provider }) => provider === originalProvider),
      copies: dayImports.filter(({ provider }) => provider === copyProvider),
    }),
  ).flatMap(({ originals, copies }) =>
    copies.every(({ isHidden }) => isHidden) ? originals : copies,
  );
}

/**
 * Omits hidden entries, and imports that another provider delivered too. Hiding either entry of
 * such a pair omits both. The phone and the server import concurrently, so neither can decide
 * this at import time.
 */
export function listDistinctMeals(entries: readonly MealEntry[]): MealEntry[] {
  const duplicates = new Set(groupImportsByDate(entries).flatMap(listDuplicates));
  return entries.filter((entry) => !entry.isHidden && !duplicates.has(entry));
}
