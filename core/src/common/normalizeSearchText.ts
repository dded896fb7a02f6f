/** The letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

/** Removes case, accents, hyphens and apostrophes, so that "ines" matches "Inés". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '')
    .replace(/\W/g, (character) => BASE_LETTERS[character] ?? character);
}
