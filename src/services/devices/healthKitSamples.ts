import {
  type CorrelationSampleTyped,
  type QuantityTypeIdentifier,
  WorkoutActivityType,
  type WorkoutSample,
} from '@kingstinct/react-native-healthkit';

import { sumValues } from '@core/common/numbers';
import { formatActivityName, type HealthSample } from '@core/devices/samples';

import { t } from '@/i18n';

import { getLocalDate } from '../localDate';
import { inferMealSlot } from './inferMealSlot';

export const NUTRIENT_IDENTIFIERS = {
  kcal: 'HKQuantityTypeIdentifierDietaryEnergyConsumed',
  proteinG: 'HKQuantityTypeIdentifierDietaryProtein',
  carbsG: 'HKQuantityTypeIdentifierDietaryCarbohydrates',
  fatG: 'HKQuantityTypeIdentifierDietaryFatTotal',
} as const;

/** A food's nutrients arrive in the units chosen in the Health app. These give kcal or grams. */
const UNIT_FACTORS: Record<string, number> = {
  kcal: 1,
  Cal: 1,
  kJ: 1 / 4.184,
  g: 1,
  mg: 0.001,
  oz: 28.3495,
};

/** An unknown unit gives NaN, which fails validation and skips the meal. */
function sumNutrient(
  { objects }: CorrelationSampleTyped,
  identifier: QuantityTypeIdentifier,
): number {
  return sumValues(
    objects.map((sample) =>
      'quantityType' in sample && sample.quantityType === identifier
        ? sample.quantity * (UNIT_FACTORS[sample.unit] ?? NaN)
        : 0,
    ),
  );
}

export function convertFood(food: CorrelationSampleTyped): HealthSample {
  return {
    type: 'meals',
    externalId: food.uuid,
    originApp: food.sourceRevision.source.bundleIdentifier,
    date: getLocalDate(food.startDate),
    slot: inferMealSlot(food.startDate),
    name: food.metadata.HKFoodType || t('devices.unnamedMeal'),
    portion: '',
    kcal: sumNutrient(food, NUTRIENT_IDENTIFIERS.kcal),
    proteinG: sumNutrient(food, NUTRIENT_IDENTIFIERS.proteinG),
    carbsG: sumNutrient(food, NUTRIENT_IDENTIFIERS.carbsG),
    fatG: sumNutrient(food, NUTRIENT_IDENTIFIERS.fatG),
  };
}

export function convertWorkout({
  uuid,
  startDate,
  duration,
  workoutActivityType,
}: WorkoutSample): HealthSample {
  return {
    type: 'workouts',
    externalId: uuid,
    date: getLocalDate(startDate),
    startedAt: startDate.toISOString(),
    durationMin: duration.quantity / 60,
    title: formatActivityName(WorkoutActivityType[workoutActivityType] ?? ''),
  };
}
