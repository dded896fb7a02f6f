import type { Food } from '@core/food/catalog';
import { extractSearchTerms } from '@core/food/searchTerms';

import { type FoodRow, type IndexedFood, indexFood } from './indexedFood';
import { buildInvertedIndex, listPrefixes } from './invertedIndex';
import { createTermCorrector } from './termCorrector';

const MAX_RESULT_COUNT = 20;
/** Bounds the foods that are ranked for a common term. */
const MAX_CANDIDATE_COUNT = 80;
const MAX_TERM_COUNT = 8;

export interface FoodIndex {
  /** Returns the foods that match every term of `query` or, if there are none, any term. */
  searchFoods: (query: string) => Food[];
}

/** A single character matches only itself, because as a prefix it would match most of the catalog. */
function listMatchingTerms(foodTerm: string): string[] {
  return foodTerm.length > 1 ? listPrefixes(foodTerm).slice(1) : [foodTerm];
}

/** Puts everyday foods first. */
function compareCatalogOrder(left: IndexedFood, right: IndexedFood): number {
  return Number(right.isEveryday) - Number(left.isEveryday) || left.sortOrder - right.sortOrder;
}

/** Both lists and the result are in catalog order. */
function intersectMatches(leftFoods: IndexedFood[], rightFoods: IndexedFood[]): IndexedFood[] {
  const rightSet = new Set(rightFoods);
  return leftFoods.filter((food) => rightSet.has(food));
}

/** `matchLists` holds the matches of each term of a query, in catalog order. */
function selectCandidates(matchLists: IndexedFood[][]): IndexedFood[] {
  const fullMatches = matchLists.reduce(intersectMatches);
  if (fullMatches.length > 0) return fullMatches.slice(0, MAX_CANDIDATE_COUNT);
  const partialMatches = new Set(
    matchLists.flatMap((matches) => matches.slice(0, MAX_CANDIDATE_COUNT)),
  );
  return [...partialMatches].sort(compareCatalogOrder).slice(0, MAX_CANDIDATE_COUNT);
}

function rankFoods(candidates: IndexedFood[], queryTerms: string[]): Food[] {
  const isQueried = (term: string): boolean => queryTerms.includes(term);
  return candidates
    .map(({ food, isEveryday, terms, identifyingTerms, headTerm }) => ({
      food,
      isEveryday,
      exactNameLength: identifyingTerms.every(isQueried) ? identifyingTerms.length : 0,
      wholeTermCount: terms.filter(isQueried).length,
      isHeadTermQueried: isQueried(headTerm),
      isNameQueried: identifyingTerms.some(isQueried),
    }))
    .sort(
      (left, right) =>
        right.exactNameLength - left.exactNameLength ||
        Number(right.isEveryday) - Number(left.isEveryday) ||
        right.wholeTermCount - left.wholeTermCount ||
        Number(right.isHeadTermQueried) - Number(left.isHeadTermQueried) ||
        Number(right.isNameQueried) - Number(left.isNameQueried),
    )
    .map(({ food }) => food);
}

export function buildFoodIndex(rows: readonly FoodRow[]): FoodIndex {
  const foods = rows.map(indexFood).sort(compareCatalogOrder);
  const foodsByQueryTerm = buildInvertedIndex(foods, ({ terms }) =>
    terms.flatMap(listMatchingTerms),
  );
  const correctTerm = createTermCorrector(foods);
  return {
    searchFoods(query) {
      const terms = extractSearchTerms(query)
        .slice(0, MAX_TERM_COUNT)
        .map(correctTerm)
        .filter((term) => term !== undefined);
      if (terms.length === 0) return [];
      const candidates = selectCandidates(terms.map((term) => foodsByQueryTerm.get(term) ?? []));
      return rankFoods(candidates, terms).slice(0, MAX_RESULT_COUNT);
    },
  };
}
