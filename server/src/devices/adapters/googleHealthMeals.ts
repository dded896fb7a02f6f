import * as z from 'zod';

import { roundToDecimals } from '@core/common/numbers';
import type { HealthSample } from '@core/devices/samples';
import { MEAL_SLOTS } from '@core/food/schemas';

import { getDateAtOffset, intervalSchema } from './googleHealthSamples';

const HUB_PLATFORMS = ['HEALTH_CONNECT', 'HEALTH_KIT'];
const DEFAULT_FOOD_NAME = 'Meal';

/** Protobuf JSON can omit a zero. */
const massSchema = z.object({ grams: z.number().default(0) }).prefault({});
const servingSchema = z.object({
  amount: z.number().optional(),
  foodMeasurementUnitDisplayName: z.string().optional(),
});

function formatServing({
  amount,
  foodMeasurementUnitDisplayName: unit,
}: z.infer<typeof servingSchema>): string {
  return amount && unit ? `${roundToDecimals(amount, 2)} ${unit}` : '';
}

/** Yields no sample for a log without energy, or for a copy from the hub, which the phone imports. */
export const nutritionLogSchema = z
  .object({
    name: z.string().min(1),
    dataSource: z.object({ platform: z.string().default('') }).prefault({}),
    nutritionLog: z.object({
      interval: intervalSchema,
      foodDisplayName: z.string().optional(),
      mealType: z.string().toLowerCase().optional(),
      serving: servingSchema.default({}),
      energy: z.object({ kcal: z.number().default(0) }).optional(),
      totalCarbohydrate: massSchema,
      totalFat: massSchema,
      nutrients: z.array(z.object({ nutrient: z.string(), quantity: massSchema })).default([]),
    }),
  })
  .transform(({ name, dataSource, nutritionLog: log }): HealthSample[] => {
    if (!log.energy || HUB_PLATFORMS.includes(dataSource.platform)) return [];
    const protein = log.nutrients.find(({ nutrient }) => nutrient === 'PROTEIN');
    return [
      {
        type: 'meals',
        externalId: `meals:${name.split('/').at(-1)}`,
        date: getDateAtOffset(log.interval.startTime, log.interval.startUtcOffset),
        slot: MEAL_SLOTS.find((slot) => slot === log.mealType) ?? 'snack',
        name: log.foodDisplayName || DEFAULT_FOOD_NAME,
        portion: formatServing(log.serving),
        kcal: log.energy.kcal,
        proteinG: protein?.quantity.grams ?? 0,
        carbsG: log.totalCarbohydrate.grams,
        fatG: log.totalFat.grams,
      },
    ];
  });
