import * as z from 'zod';

import {
  createQuantitySchema,
  createTextSchema,
  dateSchema,
  defaultToNull,
  timestampSchema,
} from '../common/fields';
import { QUANTITIES } from '../common/quantities';
import { mediaPathSchema } from '../media/schemas';
import { baseRecordSchema, importFields } from '../sync/recordFields';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

const gramsSchema = createQuantitySchema(QUANTITIES.macronutrient);
const macronutrientFields = { proteinG: gramsSchema, carbsG: gramsSchema, fatG: gramsSchema };

export const mealEntrySchema = baseRecordSchema.extend({
  date: dateSchema,
  slot: z.enum(MEAL_SLOTS),
  name: createTextSchema(1, 200),
  portion: createTextSchema(0, 120),
  kcal: createQuantitySchema(QUANTITIES.mealEnergy),
  ...macronutrientFields,
  photoUrl: defaultToNull(mediaPathSchema),
  /** Orders the entries of a slot. */
  createdAt: defaultToNull(timestampSchema),
  source: z.enum(['app', 'import']).default('app'),
  ...importFields,
});
export type MealEntry = z.infer<typeof mealEntrySchema>;

export const nutritionTargetSchema = baseRecordSchema.extend({
  effectiveFrom: dateSchema,
  kcal: createQuantitySchema(QUANTITIES.dailyEnergy),
  ...macronutrientFields,
});
export type NutritionTarget = z.infer<typeof nutritionTargetSchema>;

const optionalGramsSchema = gramsSchema.nullable().transform((grams) => grams ?? 0);

/** The fields that a member edits. An unknown macronutrient adds nothing to her totals. */
export const mealFormSchema = mealEntrySchema
  .pick({ date: true, slot: true, name: true, portion: true, kcal: true, photoUrl: true })
  .extend({
    proteinG: optionalGramsSchema,
    carbsG: optionalGramsSchema,
    fatG: optionalGramsSchema,
  });
export type MealFormInput = z.input<typeof mealFormSchema>;
export type MealFormValues = z.output<typeof mealFormSchema>;

export const targetFormSchema = nutritionTargetSchema.pick({
  kcal: true,
  proteinG: true,
  carbsG: true,
  fatG: true,
});
