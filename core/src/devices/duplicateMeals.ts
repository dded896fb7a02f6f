import { normalizeSearchText } from '../common/normalizeSearchText';
import { sumValues } from '../common/numbers';
import { getImportId, type Provider } from '../sync/recordFields';
import type { RecordReader } from '../sync/RecordSet';
import type { HealthSample, MealSample } from './samples';

const FOOD_APP_PATTERN = /fatsecret/i;

type Meal = Pick<MealSample, 'date' | 'slot' | 'name' | 'kcal'>;

function isSameFood(left: Meal, right: Meal): boolean {
  return (
    Math.round(left.kcal) === Math.round(right.kcal) &&
    normalizeSearchText(left.name) === normalizeSearchText(right.name)
  );
}

function sumSlotEnergy(meals: readonly Meal[], { date, slot }: Meal): number {
  const slotMeals = meals.filter((meal) => meal.date === date && meal.slot === slot);
  return sumValues(slotMeals.map(({ kcal }) => Math.round(kcal)));
}

/**
 * Omits the new meals that another provider delivers. A food app also writes its diary to
 * the phone's hub, under other ids, either food by food or as one total per slot.
 */
export function omitDuplicateMeals(
  records: RecordReader,
  provider: Provider,
  samples: readonly HealthSample[],
): HealthSample[] {
  const meals = samples.filter((sample) => sample.type === 'meals');
  const isFoodAppConnected = records.get('deviceLinks', 'foodApp')?.status === 'connected';

  function isDuplicate(meal: MealSample): boolean {
    if (records.get('mealEntries', getImportId(provider, meal.externalId))) return false;
    if (isFoodAppConnected && FOOD_APP_PATTERN.test(meal.originApp ?? '')) return true;
    const otherMeals = records
      .listInRange('mealEntries', { from: meal.date, to: meal.date })
      .filter((entry) => entry.source === 'import' && entry.provider !== provider);
    const otherSlotKcal = sumSlotEnergy(otherMeals, meal);
    return (
      otherMeals.some((otherMeal) => isSameFood(meal, otherMeal)) ||
      (otherSlotKcal > 0 && otherSlotKcal === sumSlotEnergy(meals, meal))
    );
  }

  return samples.filter((sample) => sample.type !== 'meals' || !isDuplicate(sample));
}
