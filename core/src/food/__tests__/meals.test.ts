import { describe, expect, it } from 'vitest';

import { createChange, createRecord, TEST_DATE } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { createFoodSearch, rankFrequentFoods } from '../frequentFoods';
import { getDefaultSlot, listMeals } from '../meals';

function listNames(foods: { name: string }[]) {
  return foods.map(({ name }) => name);
}

describe('listMeals', () => {
  const range = { from: TEST_DATE, to: TEST_DATE };

  it('omits a hidden entry', () => {
    expect(
      listMeals(new RecordSet([createChange('mealEntries', { isHidden: true })]), range),
    ).toEqual([]);
  });

  it('orders entries by creation time', () => {
    const records = new RecordSet([
      createChange('mealEntries', { name: 'Apple', createdAt: '2025-01-06T13:00:00Z' }),
      createChange('mealEntries', { name: 'Soup', createdAt: '2025-01-06T12:00:00Z' }),
    ]);

    expect(listNames(listMeals(records, range))).toEqual(['Soup', 'Apple']);
  });
});

describe('getDefaultSlot', () => {
  it.each([
    [1, 'snack'],
    [7, 'breakfast'],
    [11, 'lunch'],
    [16, 'snack'],
    [19, 'dinner'],
    [22, 'snack'],
  ])('maps hour %i to %s', (hour, expectedSlot) => {
    expect(getDefaultSlot(hour)).toBe(expectedSlot);
  });
});

describe('rankFrequentFoods', () => {
  const entries = [
    { name: 'Stew', date: '2024-10-01' },
    { name: 'Stew', date: '2024-10-02' },
    { name: 'Stew', date: '2024-10-03' },
    { name: 'soup', date: '2025-01-03', portion: '1 cup' },
    { name: 'Soup', date: '2025-01-04', portion: '2 cups' },
    { name: 'Toast', date: '2025-01-05' },
  ].map((fields) => createRecord('mealEntries', fields));

  it('weights frequency by recency', () => {
    expect(listNames(rankFrequentFoods(entries, TEST_DATE))).toEqual(['Soup', 'Toast', 'Stew']);
  });

  it('keeps the latest portion of a food', () => {
    expect(rankFrequentFoods(entries, TEST_DATE)[0]?.portion).toBe('2 cups');
  });
});

describe('createFoodSearch', () => {
  const searchFoods = createFoodSearch(
    ['Crème brûlée', 'Chicken rice bowl', 'Oat cookie', 'Beef', 'Beer', 'Борщ', '🍕'].map(
      (name) => ({ name }),
    ),
  );

  it.each([
    ['creme', 'Crème brûlée'],
    ['rice chi', 'Chicken rice bowl'],
    ['chikcen', 'Chicken rice bowl'],
    ['cookies', 'Oat cookie'],
    ['beef', 'Beef'],
    ['борщ', 'Борщ'],
    ['🍕', '🍕'],
  ])('matches "%s" with only %s', (query, expectedName) => {
    expect(listNames(searchFoods(query))).toEqual([expectedName]);
  });
});
