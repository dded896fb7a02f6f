import { QUANTITIES } from '@core/common/quantities';
import type { UnitSystem } from '@core/common/units';
import {
  calculateServingNutrients,
  convertServing,
  type Food,
  type FoodPortion,
  GRAM_PORTION,
  isWeightUnit,
  OUNCE_PORTION,
  type Serving,
} from '@core/food/catalog';
import type { MealContent } from '@core/food/meals';
import type { Macronutrient } from '@core/food/nutrients';
import { MEAL_SLOTS, type MealSlot } from '@core/food/schemas';

import { t } from '@/i18n';
import type { Tone } from '@/theme';

import { appendUnit, formatNumber } from '../formatNumber';
import { joinDetails } from '../joinDetails';

export const MACRONUTRIENT_TONES: Record<Macronutrient, Tone> = {
  proteinG: 'training',
  carbsG: 'nutrition',
  fatG: 'habit',
};

export function formatKcal(kcal: number): string {
  return appendUnit(formatNumber(kcal), QUANTITIES.mealEnergy.symbol);
}

/** Rounds to whole grams: "31 g". */
export function formatGrams(grams: number): string {
  return appendUnit(formatNumber(Math.round(grams)), QUANTITIES.macronutrient.symbol);
}

/** Returns null below 1 g, where the value is negligible or unknown. */
export function formatProtein(proteinG: number): string | null {
  return proteinG < 1 ? null : t('food.proteinAmount', { grams: formatGrams(proteinG) });
}

/** "1 cup · 135 g" or "1 cup · 4.8 oz". A weight unit has only its name. */
export function formatPortion(portion: FoodPortion, units: UnitSystem): string {
  if (portion === GRAM_PORTION) return t('food.serving.grams');
  if (portion === OUNCE_PORTION) return t('food.serving.ounces');
  const { amount: ounces } = convertServing({ amount: 1, portion }, OUNCE_PORTION);
  const weightText =
    units === 'imperial' && ounces >= 1
      ? appendUnit(formatNumber(ounces), OUNCE_PORTION.label)
      : formatGrams(portion.grams);
  return joinDetails(portion.label, weightText);
}

/** "150 g", "1 cup" or "2 × cup". The amount has no grouping, so that it parses unambiguously. */
function formatServing({ amount, portion }: Serving): string {
  if (isWeightUnit(portion)) return `${amount} ${portion.label}`;
  return amount === 1 ? portion.label : `${amount} × ${portion.label.replace(/^1 /, '')}`;
}

export function convertServingToMeal(food: Food, serving: Serving): MealContent {
  return {
    name: food.name,
    portion: formatServing(serving),
    ...calculateServingNutrients(food, serving),
  };
}

export function listSlotOptions(): { value: MealSlot; label: string }[] {
  return MEAL_SLOTS.map((slot) => ({ value: slot, label: t(`food.slots.${slot}`) }));
}
