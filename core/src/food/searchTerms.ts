const STOP_WORDS = new Set(['a', 'an', 'and', 'of', 'on', 'or', 'the', 'with']);
/** A shorter term is within one edit of too many unrelated words. */
const MIN_FUZZY_TERM_LENGTH = 4;

/** Maps a singular and its plural to one stem: "cookie" and "cookies" both give "cooky". */
function stemWord(word: string): string {
  return word
    .replace(/(..)ies?$/, '$1y')
    .replace(/(o|ch|sh|ss|x)es$/, '$1')
    .replace(/(..[^su])s$/, '$1');
}

/** Splits `text` into distinct lowercase stems that hold only letters and digits, without accents. */
export function extractSearchTerms(text: string): string[] {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return [...new Set((contentWords.length > 0 ? contentWords : words).map(stemWord))];
}

/**
 * Returns `term` and each form of it with one character deleted. Two terms share a variant when
 * they differ by one insertion, deletion, substitution or transposition.
 */
export function listDeletionVariants(term: string): string[] {
  const characters = [...term];
  if (characters.length < MIN_FUZZY_TERM_LENGTH) return [term];
  return [
    term,
    ...characters.map((_, deletedIndex) =>
      characters.filter((_character, index) => index !== deletedIndex).join(''),
    ),
  ];
}
