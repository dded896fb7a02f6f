import type { Food } from '@core/food/catalog';
import { extractSearchTerms } from '@core/food/searchTerms';

import type { foods } from './tables';

export type FoodRow = typeof foods.$inferSelect;

/** A food with the search terms that match and rank it. */
export interface IndexedFood {
  food: Food;
  isEveryday: boolean;
  sortOrder: number;
  /** The terms of the name and the aliases. */
  terms: string[];
  nameTerms: string[];
  /** The terms that a query must contain to name exactly this food. */
  identifyingTerms: string[];
  /** The noun that the name modifies: "rice" for "Brown rice, cooked", "cake" for "Rice cake". */
  headTerm: string;
}

export function indexFood({ aliases, isEveryday, sortOrder, ...food }: FoodRow): IndexedFood {
  const nameTerms = extractSearchTerms(food.name);
  return {
    food,
    isEveryday,
    sortOrder,
    terms: extractSearchTerms(`${food.name} ${aliases}`),
    nameTerms,
    // In an everyday name, the text after a comma is a qualifier. In USDA's "Fish, cod" it is not.
    identifyingTerms: isEveryday ? extractSearchTerms(food.name.replace(/,.*/, '')) : nameTerms,
    headTerm: extractSearchTerms(food.name.replace(/(,| with ).*/, '')).at(-1) ?? '',
  };
}
