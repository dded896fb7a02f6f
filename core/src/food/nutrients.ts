import { compareStrings, type IsoDate } from '../common/dates';
import { clampValue, roundToDecimals, sumValues } from '../common/numbers';
import { QUANTITIES } from '../common/quantities';
import type { RecordReader } from '../sync/RecordSet';
import type { NutritionTarget } from './schemas';

export const MACRONUTRIENTS = ['proteinG', 'carbsG', 'fatG'] as const;
export type Macronutrient = (typeof MACRONUTRIENTS)[number];

export const NUTRIENT_NAMES = ['kcal', ...MACRONUTRIENTS] as const;
export type Nutrients = Record<(typeof NUTRIENT_NAMES)[number], number>;

/** The general Atwater factors. */
export const KCAL_PER_GRAM: Record<Macronutrient, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

function createNutrients(getValue: (name: keyof Nutrients) => number): Nutrients {
  return {
    kcal: Math.round(getValue('kcal')),
    proteinG: roundToDecimals(getValue('proteinG'), 1),
    carbsG: roundToDecimals(getValue('carbsG'), 1),
    fatG: roundToDecimals(getValue('fatG'), 1),
  };
}

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  return createNutrients((name) => sumValues(items.map((item) => item[name])));
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return createNutrients((name) => nutrients[name] * factor);
}

export function estimateKcal(grams: Record<Macronutrient, number>): number {
  return Math.round(sumValues(MACRONUTRIENTS.map((name) => grams[name] * KCAL_PER_GRAM[name])));
}

/** Returns `previous.kcal` plus the energy of the change in macronutrients, within an entry's limits. */
export function adjustKcal(
  grams: Record<Macronutrient, number>,
  previous: Nutrients = sumNutrients([]),
): number {
  const { min, max } = QUANTITIES.mealEnergy;
  return clampValue(previous.kcal + estimateKcal(grams) - estimateKcal(previous), min, max);
}

/** Returns the target in force on `date`. Of two with one `effectiveFrom`, the later save wins. */
export function findTargetOnDate(
  records: RecordReader,
  date: IsoDate,
): NutritionTarget | undefined {
  return listTargetVersions(records).findLast((target) => target.effectiveFrom <= date);
}

/** Oldest first. */
export function listTargetVersions(records: RecordReader): NutritionTarget[] {
  return [...records.list('nutritionTargets')].sort(
    (left, right) =>
      compareStrings(left.effectiveFrom, right.effectiveFrom) ||
      compareStrings(left.updatedAt, right.updatedAt),
  );
}
