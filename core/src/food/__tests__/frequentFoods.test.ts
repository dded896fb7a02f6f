import { describe, expect, it } from 'vitest';

import { createRecord, TEST_DATE } from '@dev/testing/fixtures';

import { rankFrequentFoods } from '../frequentFoods';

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
    const foods = rankFrequentFoods(entries, TEST_DATE);

    expect(foods.map(({ name }) => name)).toEqual(['Soup', 'Toast', 'Stew']);
  });

  it('keeps the latest portion of a food', () => {
    expect(rankFrequentFoods(entries, TEST_DATE)[0]?.portion).toBe('2 cups');
  });
});
