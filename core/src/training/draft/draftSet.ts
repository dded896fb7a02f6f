import { type ParsedQuantity, parseQuantity, type QuantityError } from '../../common/parseQuantity';
import { QUANTITIES, type Quantity, toDisplayValue } from '../../common/quantities';
import type { UnitSystem } from '../../common/units';
import type { LoggedSet } from '../schemas';

/** `amount` is reps, or seconds in a timed set. */
export const SET_FIELDS = ['amount', 'load'] as const;
export type SetField = (typeof SET_FIELDS)[number];

interface DraftValue {
  /** Metric. Null while the text is blank or invalid. */
  value: number | null;
  /** Absent until the member edits the field, so a prefilled value is never converted. */
  input?: { text: string; units: UnitSystem };
}

export interface DraftSet extends Record<SetField, DraftValue> {
  /** `rejected` is an incomplete set whose completion failed validation. */
  status: 'incomplete' | 'rejected' | 'completed';
}

/** Determines how the fields of a set are displayed and parsed. */
export interface SetFormat {
  isTimed: boolean;
  units: UnitSystem;
}

export type SetValues = Pick<LoggedSet, 'reps' | 'loadKg' | 'durationSec'>;

export function createDraftSet(amount: number | null, loadKg: number | null): DraftSet {
  return { amount: { value: amount }, load: { value: loadKg || null }, status: 'incomplete' };
}

export function isSetCompleted(set: DraftSet): boolean {
  return set.status === 'completed';
}

export function getFieldQuantity(field: SetField, isTimed: boolean): Quantity {
  if (field === 'load') return QUANTITIES.load;
  return isTimed ? QUANTITIES.setDuration : QUANTITIES.reps;
}

export function createTypedValue(field: SetField, text: string, format: SetFormat): DraftValue {
  const parsed = parseQuantity(text, getFieldQuantity(field, format.isTimed), format.units);
  return { value: parsed.error ? null : parsed.value, input: { text, units: format.units } };
}

/** Returns the text as typed, unless it is a valid value that was typed in other units. */
export function getFieldText(set: DraftSet, field: SetField, format: SetFormat): string {
  const { value, input } = set[field];
  if (value === null || input?.units === format.units) return input?.text ?? '';
  return String(toDisplayValue(value, getFieldQuantity(field, format.isTimed), format.units));
}

function parseField(set: DraftSet, field: SetField, format: SetFormat): ParsedQuantity {
  const { value, input } = set[field];
  if (value !== null) return { value };
  return parseQuantity(input?.text ?? '', getFieldQuantity(field, format.isTimed), format.units);
}

/** A blank amount is an error only once the member has tried to complete the set. */
export function findFieldError(
  set: DraftSet,
  field: SetField,
  format: SetFormat,
): QuantityError | null {
  const parsed = parseField(set, field, format);
  if (parsed.error) return parsed.error;
  const isMissing = field === 'amount' && parsed.value === null && set.status !== 'incomplete';
  return isMissing ? 'out_of_range' : null;
}

/** Returns null when a field is invalid or the amount is blank. A blank load is body weight. */
export function parseDraftSet(set: DraftSet, format: SetFormat): SetValues | null {
  const amount = parseField(set, 'amount', format);
  const load = parseField(set, 'load', format);
  if (amount.error || load.error || amount.value === null) return null;
  const loadKg = load.value ?? 0;
  return format.isTimed
    ? { reps: 0, loadKg, durationSec: amount.value }
    : { reps: amount.value, loadKg };
}
