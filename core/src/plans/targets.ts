import { parseQuantity, type QuantityError } from '../common/parseQuantity';
import { QUANTITIES, type Quantity, toDisplayValue } from '../common/quantities';
import type { UnitSystem } from '../common/units';
import type { WorkoutItem } from '../training/schemas';
import type { DraftItem, TargetField } from './draft';

export const TARGET_QUANTITIES: Record<TargetField, Quantity> = {
  sets: QUANTITIES.setCount,
  reps: { ...QUANTITIES.reps, min: 1 },
  duration: QUANTITIES.setDuration,
  load: QUANTITIES.load,
  rest: QUANTITIES.restDuration,
};

const ITEM_KEYS = {
  sets: 'sets',
  duration: 'targetDurationSec',
  load: 'targetLoadKg',
  rest: 'restSec',
} as const;

const RANGE_SEPARATOR_PATTERN = /[-–—]/;

export type TargetError = QuantityError | 'blank' | 'invalid_rep_range';

type ParsedTarget = { fields: Partial<WorkoutItem>; error?: undefined } | { error: TargetError };

/** Parses "8" or "8-10". */
function parseReps(text: string, units: UnitSystem): ParsedTarget {
  const bounds: number[] = [];
  for (const boundText of text.split(RANGE_SEPARATOR_PATTERN)) {
    const parsed = parseQuantity(boundText, TARGET_QUANTITIES.reps, units);
    if (parsed.error) return parsed;
    if (parsed.value === null) return { error: 'invalid_rep_range' };
    bounds.push(parsed.value);
  }
  const [targetReps = 0, targetRepsMax = null] = bounds;
  const isValid = bounds.length <= 2 && (targetRepsMax === null || targetRepsMax > targetReps);
  return isValid ? { fields: { targetReps, targetRepsMax } } : { error: 'invalid_rep_range' };
}

/** Only the load may be blank. */
export function parseTarget(field: TargetField, text: string, units: UnitSystem): ParsedTarget {
  if (field !== 'load' && text.trim() === '') return { error: 'blank' };
  if (field === 'reps') return parseReps(text, units);
  const parsed = parseQuantity(text, TARGET_QUANTITIES[field], units);
  return parsed.error ? parsed : { fields: { [ITEM_KEYS[field]]: parsed.value } };
}

/** Sets the target that `text` denotes, or keeps `text` in `invalidTexts`. */
export function applyTargetText(
  item: DraftItem,
  field: TargetField,
  text: string,
  units: UnitSystem,
): DraftItem {
  const parsed = parseTarget(field, text, units);
  if (parsed.error) return { ...item, invalidTexts: { ...item.invalidTexts, [field]: text } };
  const { [field]: correctedText, ...invalidTexts } = item.invalidTexts ?? {};
  return { ...item, ...parsed.fields, invalidTexts };
}

/** Returns the editable text of a target, in `units`: "8–10", "22.5" or "90 s". */
export function getTargetText(item: DraftItem, field: TargetField, units: UnitSystem): string {
  const invalidText = item.invalidTexts?.[field];
  if (invalidText !== undefined) return invalidText;
  if (field === 'reps')
    return [item.targetReps, item.targetRepsMax].filter((reps) => reps !== null).join('–');
  const value = item[ITEM_KEYS[field]];
  if (value === null) return '';
  const quantity = TARGET_QUANTITIES[field];
  const isSeconds = field === 'duration' || field === 'rest';
  return isSeconds ? `${value} ${quantity.symbol}` : String(toDisplayValue(value, quantity, units));
}
