import { ExerciseType, MealType, type RecordResult } from 'react-native-health-connect';

import { MINUTE_MS } from '@core/common/dates';
import { formatActivityName, type HealthSample } from '@core/devices/samples';
import type { MealSlot } from '@core/food/schemas';

import { t } from '@/i18n';

import { getLocalDate } from '../localDate';
import { inferMealSlot } from './inferMealSlot';

const SLOTS_BY_MEAL_TYPE: Record<number, MealSlot> = {
  [MealType.BREAKFAST]: 'breakfast',
  [MealType.LUNCH]: 'lunch',
  [MealType.DINNER]: 'dinner',
  [MealType.SNACK]: 'snack',
};

export function convertExercise({
  metadata,
  startTime,
  endTime,
  title,
  exerciseType,
}: RecordResult<'ExerciseSession'>): HealthSample {
  const [typeName = ''] =
    Object.entries(ExerciseType).find(([, value]) => value === exerciseType) ?? [];
  return {
    type: 'workouts',
    externalId: metadata?.id ?? '',
    date: getLocalDate(startTime),
    startedAt: startTime,
    durationMin: (Date.parse(endTime) - Date.parse(startTime)) / MINUTE_MS,
    title: title || formatActivityName(typeName),
  };
}

export function convertNutrition(record: RecordResult<'Nutrition'>): HealthSample {
  return {
    type: 'meals',
    externalId: record.metadata?.id ?? '',
    originApp: record.metadata?.dataOrigin,
    date: getLocalDate(record.startTime),
    slot: SLOTS_BY_MEAL_TYPE[record.mealType] ?? inferMealSlot(record.startTime),
    name: record.name || t('devices.unnamedMeal'),
    portion: '',
    kcal: record.energy?.inKilocalories ?? 0,
    proteinG: record.protein?.inGrams ?? 0,
    carbsG: record.totalCarbohydrate?.inGrams ?? 0,
    fatG: record.totalFat?.inGrams ?? 0,
  };
}

export function convertWeight({ metadata, time, weight }: RecordResult<'Weight'>): HealthSample {
  return {
    type: 'weight',
    externalId: metadata?.id ?? '',
    date: getLocalDate(time),
    value: weight.inKilograms,
  };
}

export function convertBodyFat({
  metadata,
  time,
  percentage,
}: RecordResult<'BodyFat'>): HealthSample {
  return {
    type: 'bodyFat',
    externalId: metadata?.id ?? '',
    date: getLocalDate(time),
    value: percentage,
  };
}
