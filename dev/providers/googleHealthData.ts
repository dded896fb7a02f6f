import { addDays, type IsoDate } from '@core/common/dates';

import { getSampleActivity } from './sampleData';

function createSampleTime(date: IsoDate): object {
  return { physicalTime: `${addDays(date, -1)}T21:00:00Z`, utcOffset: '36000s' };
}

function createSleep(date: IsoDate): object {
  const interval = {
    startTime: `${addDays(date, -1)}T22:00:00Z`,
    startUtcOffset: '0s',
    endTime: `${date}T06:30:00Z`,
    endUtcOffset: '0s',
  };
  return {
    sleep: { interval, summary: { minutesAsleep: String(getSampleActivity(date).sleepMin) } },
  };
}

function createExercise(date: IsoDate): object {
  const interval = {
    startTime: `${date}T15:00:00Z`,
    startUtcOffset: '3600s',
    endTime: `${date}T15:45:00Z`,
    endUtcOffset: '3600s',
  };
  return {
    dataPointName: `users/1/dataTypes/exercise/dataPoints/${Date.parse(date)}`,
    exercise: { interval, exerciseType: 'WALKING', displayName: 'Walk', activeDuration: '2400s' },
  };
}

/** Returns a meal logged in Fitbit, and one that Google copied from Health Connect. */
function createNutritionLogs(date: IsoDate): object[] {
  return ['FITBIT', 'HEALTH_CONNECT'].map((platform, index) => ({
    name: `users/1/dataTypes/nutrition-log/dataPoints/${Date.parse(date) + index}`,
    dataSource: { platform },
    nutritionLog: {
      interval: { startTime: `${date}T12:00:00Z`, endTime: `${date}T12:01:00Z` },
      foodDisplayName: 'Lentil soup',
      mealType: 'LUNCH',
      serving: { amount: 1.5, foodMeasurementUnitDisplayName: 'cup' },
      energy: { kcal: 279.6 },
      totalCarbohydrate: { grams: 40 },
      totalFat: {},
      nutrients: [
        { nutrient: 'SODIUM', quantity: { grams: 0.9 } },
        { nutrient: 'PROTEIN', quantity: { grams: 15.5 } },
      ],
    },
  }));
}

/** A doubled colon is a literal colon in a Fastify route. */
export const DATA_TYPES = [
  {
    path: 'sleep/dataPoints::reconcile',
    filterField: 'sleep.interval.civil_end_time',
    isDaily: true,
    createPoints: createSleep,
  },
  {
    path: 'exercise/dataPoints::reconcile',
    filterField: 'exercise.interval.civil_start_time',
    createPoints: createExercise,
  },
  {
    path: 'nutrition-log/dataPoints',
    filterField: 'nutrition_log.interval.civil_start_time',
    createPoints: createNutritionLogs,
  },
  {
    path: 'weight/dataPoints',
    filterField: 'weight.sample_time.civil_time',
    createPoints: (date: IsoDate) => ({
      weight: { sampleTime: createSampleTime(date), weightGrams: 66_200 },
    }),
  },
  {
    path: 'body-fat/dataPoints',
    filterField: 'body_fat.sample_time.civil_time',
    createPoints: (date: IsoDate) => ({
      bodyFat: { sampleTime: createSampleTime(date), percentage: 27.5 },
    }),
  },
];
