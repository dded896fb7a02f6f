import { describe, expect, it } from 'vitest';

import { createFoodSearch } from '../foodSearch';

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
    expect(searchFoods(query)).toEqual([{ name: expectedName }]);
  });
});
