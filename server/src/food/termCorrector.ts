import { listDeletionVariants } from '@core/food/searchTerms';

import type { IndexedFood } from './indexedFood';
import { buildInvertedIndex, listPrefixes } from './invertedIndex';

const MIN_SIMILARITY = 0.4;
/** Added to the similarity of a term that an everyday food has. */
const EVERYDAY_TERM_BONUS = 0.2;
/** A shorter term with one letter missing is often another word: "beet" and "bet". */
const MIN_MISSPELLING_LENGTH = 7;

interface KnownTerm {
  term: string;
  trigrams: string[];
  isEveryday: boolean;
}

/** Returns "  e", " eg", "egg" and "gg " for "egg". The padding makes the start count most. */
function listTrigrams(term: string): string[] {
  const trigrams = listPrefixes(`${term} `).map((prefix) => prefix.padStart(3).slice(-3));
  return [...new Set(trigrams)];
}

/** Omits USDA's misspelled aliases, such as "cappucino", so that the same typo is corrected. */
function listKnownTerms(foods: readonly IndexedFood[]): KnownTerm[] {
  const nameTerms = new Set(foods.flatMap((food) => food.nameTerms));
  const nameVariants = new Set([...nameTerms].flatMap(listDeletionVariants));
  const isMisspelling = (term: string): boolean =>
    term.length >= MIN_MISSPELLING_LENGTH && !nameTerms.has(term) && nameVariants.has(term);
  return [...buildInvertedIndex(foods, ({ terms }) => terms)]
    .filter(([term]) => !isMisspelling(term))
    .map(([term, termFoods]) => ({
      term,
      trigrams: listTrigrams(term),
      isEveryday: termFoods.some(({ isEveryday }) => isEveryday),
    }));
}

/** Returns a function for the Jaccard index, from 0 to 1, of two terms' trigrams. */
function createSimilarityFunction(
  typedTerm: string,
  termsByTrigram: Map<string, KnownTerm[]>,
): (knownTerm: KnownTerm) => number {
  const trigrams = listTrigrams(typedTerm);
  const sharedCounts = new Map<KnownTerm, number>();
  for (const trigram of trigrams) {
    for (const knownTerm of termsByTrigram.get(trigram) ?? [])
      sharedCounts.set(knownTerm, (sharedCounts.get(knownTerm) ?? 0) + 1);
  }
  return (knownTerm) => {
    const sharedCount = sharedCounts.get(knownTerm) ?? 0;
    return sharedCount / (trigrams.length + knownTerm.trigrams.length - sharedCount);
  };
}

/**
 * Returns a function that keeps the prefix of a known term. It replaces any other term with a known
 * term within one edit, otherwise with a similar one, otherwise with undefined.
 */
export function createTermCorrector(
  foods: readonly IndexedFood[],
): (typedTerm: string) => string | undefined {
  const knownTerms = listKnownTerms(foods);
  const knownPrefixes = new Set(knownTerms.flatMap(({ term }) => listPrefixes(term)));
  const termsByVariant = buildInvertedIndex(knownTerms, ({ term }) => listDeletionVariants(term));
  const termsByTrigram = buildInvertedIndex(knownTerms, ({ trigrams }) => trigrams);

  return (typedTerm) => {
    if (knownPrefixes.has(typedTerm)) return typedTerm;
    const getSimilarity = createSimilarityFunction(typedTerm, termsByTrigram);
    const getScore = (knownTerm: KnownTerm): number =>
      getSimilarity(knownTerm) + (knownTerm.isEveryday ? EVERYDAY_TERM_BONUS : 0);
    const editMatches = listDeletionVariants(typedTerm).flatMap(
      (variant) => termsByVariant.get(variant) ?? [],
    );
    const candidates =
      editMatches.length > 0
        ? editMatches
        : knownTerms.filter((knownTerm) => getSimilarity(knownTerm) >= MIN_SIMILARITY);
    const [closestTerm] = candidates.sort(
      (left, right) => getScore(right) - getScore(left) || (left.term < right.term ? -1 : 1),
    );
    return closestTerm?.term;
  };
}
