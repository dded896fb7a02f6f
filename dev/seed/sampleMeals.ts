import type { MealContent } from '@core/food/meals';
import type { MealSlot } from '@core/food/schemas';

function createMeal(
  name: string,
  portion: string,
  [kcal, proteinG, carbsG, fatG]: [number, number, number, number],
): MealContent {
  return { name, portion, kcal, proteinG, carbsG, fatG };
}

export const FLAT_WHITE = createMeal('Flat white', '1 cup', [120, 6, 9, 7]);
const BROWN_RICE = createMeal('Brown rice', '1 cup', [241, 5, 50, 2]);
const GREEN_SALAD = createMeal('Green salad with olive oil', '1 plate', [140, 2, 6, 12]);
const BANANA = createMeal('Banana', '1 banana', [122, 1, 29, 0]);

/** The alternatives for each slot. */
export const SAMPLE_MEALS: Record<MealSlot, MealContent[][]> = {
  breakfast: [
    [createMeal('Greek yogurt and oats', '1 bowl', [352, 31, 42, 7])],
    [createMeal('Scrambled eggs on toast', '1 plate', [380, 21, 30, 19]), BANANA],
    [createMeal('Porridge with berries', '1 bowl', [340, 14, 54, 8]), FLAT_WHITE],
  ],
  lunch: [
    [createMeal('Chicken rice bowl', '450 g', [722, 45, 80, 24])],
    [createMeal('Tuna and white bean salad', '1 bowl', [510, 42, 44, 18])],
    [createMeal('Turkey and avocado wrap', '1 wrap', [480, 34, 46, 18]), GREEN_SALAD],
    [createMeal('Lentil soup with sourdough', '1 bowl', [490, 26, 76, 9])],
  ],
  dinner: [
    [
      createMeal('Baked salmon', '150 g', [312, 33, 0, 20]),
      createMeal('Roast potatoes', '200 g', [252, 4, 40, 8]),
      GREEN_SALAD,
    ],
    [createMeal('Lentil curry', '1 bowl', [430, 22, 58, 12]), BROWN_RICE],
    [createMeal('Tofu stir-fry', '1 bowl', [465, 28, 34, 24]), BROWN_RICE],
  ],
  snack: [
    [createMeal('Protein shake', '1 glass', [180, 28, 9, 3]), BANANA],
    [createMeal('Apple with peanut butter', '1 apple', [215, 4, 30, 9])],
    [createMeal('Cottage cheese and crackers', '1 plate', [220, 19, 22, 6])],
  ],
};
