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
  trigrams: Set<string>;
  isEveryday: boolean;
}

/** The padding makes the start of `term` count most. */
function extractTrigrams(term: string): Set<string> {
  const paddedTerm = `  ${term} `;
  return new Set(
    Array.from({ length: term.length + 1 }, (_, index) => paddedTerm.slice(index, index + 3)),
  );
}

/** Returns the Jaccard index of two sets, from 0 to 1. */
function calculateSimilarity(left: Set<string>, right: Set<string>): number {
  let sharedCount = 0;
  for (const trigram of left) if (right.has(trigram)) sharedCount++;
  return sharedCount / (left.size + right.size - sharedCount);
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
      trigrams: extractTrigrams(term),
      isEveryday: termFoods.some(({ isEveryday }) => isEveryday),
    }));
}

function findClosestTerm(
  trigrams: Set<string>,
  candidates: KnownTerm[],
  minSimilarity: number,
): string | undefined {
  const [closest] = candidates
    .filter((candidate) => calculateSimilarity(trigrams, candidate.trigrams) >= minSimilarity)
    .map((candidate) => ({
      term: candidate.term,
      score:
        calculateSimilarity(trigrams, candidate.trigrams) +
        (candidate.isEveryday ? EVERYDAY_TERM_BONUS : 0),
    }))
    .sort((left, right) => right.score - left.score || (left.term < right.term ? -1 : 1));
  return closest?.term;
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
    const trigrams = extractTrigrams(typedTerm);
    const editMatches = listDeletionVariants(typedTerm).flatMap(
      (variant) => termsByVariant.get(variant) ?? [],
    );
    if (editMatches.length > 0) return findClosestTerm(trigrams, editMatches, 0);
    const trigramMatches = [...trigrams].flatMap((trigram) => termsByTrigram.get(trigram) ?? []);
    return findClosestTerm(trigrams, trigramMatches, MIN_SIMILARITY);
  };
}
