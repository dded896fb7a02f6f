import { getDisplayRange, getUnitSymbol, type Quantity, toStoredValue } from './quantities';
import type { UnitSystem } from './units';

export type QuantityError = 'not_a_number' | 'not_an_integer' | 'ambiguous_number' | 'out_of_range';

/** `value` is metric, and null for blank text. */
export type ParsedQuantity = { value: number | null; error?: undefined } | { error: QuantityError };

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its thousands separator, and decimals after a different separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Returns each number that `text` can denote: "1,200" is 1.2 or 1200. */
function listInterpretations(text: string): number[] {
  const interpretations: number[] = [];
  if (DECIMAL_PATTERN.test(text)) interpretations.push(Number(text.replace(',', '.')));
  const [, integerPart, , decimals = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  if (integerPart) interpretations.push(Number(`${integerPart.replace(/\D/g, '')}.${decimals}`));
  return interpretations;
}

/** Parses `text` typed in `units`, with either decimal separator and an optional unit symbol. */
export function parseQuantity(text: string, quantity: Quantity, units: UnitSystem): ParsedQuantity {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  if (normalizedText === '') return { value: null };

  const symbol = getUnitSymbol(quantity, units);
  const numberText = symbol
    ? normalizedText.replace(new RegExp(` ?${symbol}s?$`), '')
    : normalizedText;
  const interpretations = listInterpretations(numberText);
  if (interpretations.length === 0) return { error: 'not_a_number' };

  const candidates =
    quantity.decimalCount === 0
      ? interpretations.slice(-1).filter(Number.isInteger)
      : interpretations;
  if (candidates.length === 0) return { error: 'not_an_integer' };

  const { min, max } = getDisplayRange(quantity, units);
  const [value, alternative] = candidates.filter(
    (candidate) => candidate >= min && candidate <= max,
  );
  if (value === undefined) return { error: 'out_of_range' };
  if (alternative !== undefined) return { error: 'ambiguous_number' };
  return { value: toStoredValue(value, quantity, units) };
}
