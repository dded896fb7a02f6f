import { describe, expect, it } from 'vitest';

import {
  calculateServingNutrients,
  convertServing,
  createServingSchema,
  GRAM_PORTION,
} from '../catalog';
import { calculatePortionRatio } from '../portions';

const portion = { label: '1 large egg', grams: 50 };
const egg = {
  id: 1,
  name: 'Egg',
  per100g: { kcal: 143, proteinG: 12.4, carbsG: 0.96, fatG: 9.96 },
  portions: [portion],
};

describe('calculatePortionRatio', () => {
  it.each([
    ['150 g', '300g', 2],
    ['1 bowl', '1,5 bowls', 1.5],
    ['1 slice', '3 Slices', 3],
    ['1 glass', '2 glasses', 2],
    ['1 cup', '1/2 cup', 0.5],
    ['1 cup', '1 1/2 cups', 1.5],
    ['1 12 oz can', '2 12 oz cans', 2],
    ['2 × cup', '1 cup', 0.5],
    ['1 bowl', '300 g', null],
    ['a handful', '2 handfuls', null],
    ['0 g', '100 g', null],
  ])('from "%s" to "%s" is %s', (originalPortion, newPortion, expectedRatio) => {
    expect(calculatePortionRatio(originalPortion, newPortion)).toBe(expectedRatio);
  });
});

describe('a serving', () => {
  it('scales the nutrients by amount and portion weight', () => {
    expect(calculateServingNutrients(egg, { amount: 3, portion })).toEqual({
      kcal: 215,
      proteinG: 18.6,
      carbsG: 1.4,
      fatG: 14.9,
    });
  });

  it('keeps its weight when converted to grams', () => {
    expect(convertServing({ amount: 3, portion }, GRAM_PORTION).amount).toBe(150);
  });

  it('is refused above the energy limit of an entry', () => {
    expect(
      createServingSchema(egg).safeParse({ amount: 100, portion }).error?.issues,
    ).toMatchObject([{ path: ['amount'], params: { code: 'serving_too_large' } }]);
  });
});
