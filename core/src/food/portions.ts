import { parseQuantity } from '../common/parseQuantity';
import type { Quantity } from '../common/quantities';
import type { MealContent } from './meals';
import { type Nutrients, scaleNutrients } from './nutrients';
import { extractSearchTerms } from './searchTerms';

export const PORTION_AMOUNT: Quantity = { min: 0.01, max: 5000, decimalCount: 2 };

/** Captures the whole part of a mixed number such as "1 1/2", the amount, a denominator and the unit. */
const PORTION_PATTERN = /^(?:(\d+) (?=\d+\/))?([\d.,]+)(?:\/([1-9]\d*))?\s*(?:[×x]\s)?(.*)$/;

function parsePortion(portion: string): { amount: number; unit: string } | null {
  const [, wholePart = '0', amountText = '', denominator = '1', unit = ''] =
    PORTION_PATTERN.exec(portion.trim().toLowerCase()) ?? [];
  const parsed = parseQuantity(amountText, PORTION_AMOUNT, 'metric');
  if (parsed.error || parsed.value === null) return null;
  const amount = Number(wholePart) + parsed.value / Number(denominator);
  return { amount, unit: extractSearchTerms(unit).join(' ') };
}

/** Returns 2 for "1 bowl" and "2 bowls". Returns null unless both are amounts of one unit. */
export function calculatePortionRatio(originalPortion: string, newPortion: string): number | null {
  const original = parsePortion(originalPortion);
  const edited = parsePortion(newPortion);
  return original && edited?.unit === original.unit ? edited.amount / original.amount : null;
}

export function isScalablePortion(portion: string): boolean {
  return parsePortion(portion) !== null;
}

/** Returns the nutrients of `meal` at `portion`, unchanged if the portions are not comparable. */
export function scaleMealToPortion(meal: MealContent, portion: string): Nutrients {
  return scaleNutrients(meal, calculatePortionRatio(meal.portion, portion) ?? 1);
}
