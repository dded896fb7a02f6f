import { extractSearchTerms, listDeletionVariants } from './searchTerms';

function isPrefixMatch(queryTerm: string, nameTerm: string): boolean {
  return nameTerm.startsWith(queryTerm);
}

function isFuzzyMatch(queryTerm: string, nameTerm: string): boolean {
  if (isPrefixMatch(queryTerm, nameTerm)) return true;
  if (queryTerm[0] !== nameTerm[0]) return false;
  const nameVariants = listDeletionVariants(nameTerm);
  return listDeletionVariants(queryTerm).some((variant) => nameVariants.includes(variant));
}

/** Indexes `foods` by name. The search keeps their order, and tolerates typos if nothing else matches. */
export function createFoodSearch<Item extends { name: string }>(
  foods: readonly Item[],
): (query: string) => Item[] {
  const index = foods.map((food) => ({ food, nameTerms: extractSearchTerms(food.name) }));
  return (query) => {
    const queryTerms = extractSearchTerms(query);
    if (queryTerms.length === 0) return foods.filter((food) => food.name.includes(query));
    const filterFoods = (isMatch: typeof isPrefixMatch): Item[] =>
      index
        .filter(({ nameTerms }) =>
          queryTerms.every((queryTerm) =>
            nameTerms.some((nameTerm) => isMatch(queryTerm, nameTerm)),
          ),
        )
        .map(({ food }) => food);
    const prefixMatches = filterFoods(isPrefixMatch);
    return prefixMatches.length > 0 ? prefixMatches : filterFoods(isFuzzyMatch);
  };
}
