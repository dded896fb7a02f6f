import * as z from 'zod';

import { createQuantitySchema, describeRule } from '../common/fields';
import { roundToDecimals } from '../common/numbers';
import { type Nutrients, scaleNutrients } from './nutrients';
import { PORTION_AMOUNT } from './portions';
import { mealEntrySchema } from './schemas';

export const MAX_FOOD_QUERY_LENGTH = 100;

const foodPortionSchema = z.object({ label: z.string(), grams: z.number() });
export type FoodPortion = z.infer<typeof foodPortionSchema>;

export const foodSchema = z.object({
  id: z.int().describe("The food's code in USDA's FNDDS"),
  name: z.string(),
  per100g: z.object({
    kcal: z.number(),
    proteinG: z.number(),
    carbsG: z.number(),
    fatG: z.number(),
  }),
  portions: z.array(foodPortionSchema).describe('The default portion is first'),
});
export type Food = z.infer<typeof foodSchema>;

export const GRAM_PORTION: FoodPortion = { label: 'g', grams: 1 };
export const OUNCE_PORTION: FoodPortion = { label: 'oz', grams: 28.35 };

export interface Serving {
  amount: number;
  portion: FoodPortion;
}

export function isWeightUnit({ label }: FoodPortion): boolean {
  return label === GRAM_PORTION.label || label === OUNCE_PORTION.label;
}

export function getDefaultServing({ portions: [portion] }: Food): Serving {
  return portion ? { amount: 1, portion } : { amount: 100, portion: GRAM_PORTION };
}

/** A weight unit keeps the weight of `serving`. Any other portion starts at an amount of 1. */
export function convertServing(serving: Serving, portion: FoodPortion): Serving {
  const grams = serving.amount * serving.portion.grams;
  return { portion, amount: isWeightUnit(portion) ? roundToDecimals(grams / portion.grams, 1) : 1 };
}

export function calculateServingNutrients(food: Food, { amount, portion }: Serving): Nutrients {
  return scaleNutrients(food.per100g, (amount * portion.grams) / 100);
}

const mealNutrientsSchema = mealEntrySchema.pick({
  kcal: true,
  proteinG: true,
  carbsG: true,
  fatG: true,
});

/** Accepts the servings of `food` that fit in one meal entry. */
export function createServingSchema(food: Food): z.ZodType<Serving, Serving> {
  return z
    .object({ amount: createQuantitySchema(PORTION_AMOUNT), portion: foodPortionSchema })
    .refine(
      (serving) => mealNutrientsSchema.safeParse(calculateServingNutrients(food, serving)).success,
      describeRule('amount', 'serving_too_large', 'exceeds the nutrient limits of a meal entry'),
    );
}
