import { describe, expect, it } from 'vitest';

import { createRecord } from '@dev/testing/fixtures';
import { createImport } from '@dev/testing/testImports';

import type { MealEntry } from '../../food/schemas';
import type { Provider } from '../../sync/recordFields';
import { listDistinctMeals } from '../distinctMeals';

function createMeal(provider: Provider, fields: Partial<MealEntry> = {}) {
  return createImport('mealEntries', provider, { name: 'Toast', kcal: 180, ...fields });
}

const diary = [createMeal('foodApp'), createMeal('foodApp', { name: 'Egg', kcal: 70 })];

describe('listDistinctMeals', () => {
  it.each<[string, Partial<MealEntry>]>([
    ['the same food', { name: 'toast' }],
    ['the same food in another slot', { slot: 'snack' }],
    ["the slot's total", { name: 'Lunch', kcal: 250 }],
    ["the slot's total before rounding", { name: 'Lunch', kcal: 251 }],
  ])('omits %s from the hub', (_title, fields) => {
    expect(listDistinctMeals([createMeal('healthHub', fields), ...diary])).toEqual(diary);
  });

  it.each<[string, Partial<MealEntry>]>([
    ['another food', { name: 'Latte' }],
    ['the same food on another date', { date: '2025-01-05' }],
  ])('keeps %s from the hub', (_title, fields) => {
    expect(listDistinctMeals([createMeal('healthHub', fields), ...diary])).toHaveLength(3);
  });

  it('keeps a repeated entry that only the hub has', () => {
    const meals = [...diary, createMeal('healthHub'), createMeal('healthHub')];

    expect(listDistinctMeals(meals)).toHaveLength(3);
  });

  it('counts a meal from three providers once', () => {
    const meals = [createMeal('healthHub'), createMeal('bandB'), createMeal('foodApp')];

    expect(listDistinctMeals(meals)).toMatchObject([{ provider: 'foodApp' }]);
  });

  it.each(['foodApp', 'healthHub'])('omits both when the %s entry is hidden', (hiddenProvider) => {
    const meals = (['foodApp', 'healthHub'] as const).map((provider) =>
      createMeal(provider, { isHidden: provider === hiddenProvider }),
    );

    expect(listDistinctMeals(meals)).toEqual([]);
  });

  it('keeps a manual entry that equals an import', () => {
    const manualMeal = createRecord('mealEntries', { name: 'Toast', kcal: 180 });

    expect(listDistinctMeals([manualMeal, createMeal('healthHub')])).toHaveLength(2);
  });
});
