import type { FoodPortion } from '@core/food/catalog';

const MAX_PORTION_COUNT = 6;
const MAX_PORTION_LABEL_LENGTH = 80;
const DEFAULT_AMOUNT_LABEL = 'quantity not specified';
/** "1 oz yields" is the cooked weight of a raw ounce, and "100 calorie" would reveal hidden energy. */
const SURVEY_PORTION_PATTERN =
  /^1 oz yields|100 calorie|not specified|guideline amount|(cubic|surface) inch/i;

/** "NFS" is "not further specified", and "NS as to" is "not specified as to". */
const SURVEY_TERM_PATTERNS = [
  / ?\((NFS|NS as to|yield)[^)]*\)/g,
  /,? ?(or )?\bNS as to (light, heavy, or|fresh,)?[^,;]*/g,
  /,? ?(or )?\b(NFS|NS)\b/g,
  /,? as ingredient[^,;]*/g,
  /,? yields?( after cooking)?$/g,
  /, ?$/g,
];

export function removeSurveyTerms(text: string): string {
  return SURVEY_TERM_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ''),
    text.replace(/\s+/g, ' '),
  ).trim();
}

/** Returns the portions that a member can use, with USDA's default amount first. */
export function selectPortions(surveyPortions: readonly FoodPortion[]): FoodPortion[] {
  const portions = surveyPortions
    .filter(({ label, grams }) => grams > 0 && !SURVEY_PORTION_PATTERN.test(label))
    .map(({ label, grams }) => ({ label: removeSurveyTerms(label), grams }))
    .filter(({ label }) => label !== '' && label.length <= MAX_PORTION_LABEL_LENGTH);
  const defaultGrams = surveyPortions.find(
    ({ label }) => label.toLowerCase() === DEFAULT_AMOUNT_LABEL,
  )?.grams;
  if (defaultGrams) {
    portions.unshift(
      portions.find(({ grams }) => grams === defaultGrams) ?? {
        label: '1 serving',
        grams: defaultGrams,
      },
    );
  }
  return portions
    .filter(({ label }, index) => portions.findIndex((other) => other.label === label) === index)
    .slice(0, MAX_PORTION_COUNT);
}
