import * as z from 'zod';

import type { Quantity } from './quantities';

/** PostgreSQL cannot store NUL, and cannot parse an unpaired surrogate in JSON. */
const STORABLE_TEXT_PATTERN = /^[^\0\ud800-\udfff]*$/u;
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const YEAR_MESSAGE = 'year must be between 1900 and 2999';

/** Lowercased, because ids are compared with those that PostgreSQL returns. */
export const uuidSchema = z.uuid().toLowerCase();
export const recordIdSchema = z
  .string()
  .min(1)
  .max(400)
  .regex(/^[!-~]+$/, 'must be printable ASCII without spaces');
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN, YEAR_MESSAGE);
/** `HH:mm` in the member's time zone. */
export const timeSchema = z.iso.time({ precision: -1 });
export const weekdaySchema = z.int().min(1).max(7);

/** Normalized to UTC with milliseconds, so that timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .regex(SUPPORTED_YEAR_PATTERN, YEAR_MESSAGE);

/** Text that a user types. The length limits apply after trimming. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength, { abort: true })
    .refine(
      (text) => STORABLE_TEXT_PATTERN.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

export function createQuantitySchema({ min, max, decimalCount }: Quantity): z.ZodNumber {
  const rangeError = {
    error: ({ input }: { input?: unknown }): string =>
      `must be between ${min} and ${max}, received ${String(input)}`,
  };
  const schema = z.number().min(min, rangeError).max(max, rangeError);
  return decimalCount === 0 ? schema.int() : schema;
}

/** Makes a field nullable, with null as the value of an omitted field. */
export function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** Options for `refine`. Forms translate `code`; the API returns `message`. */
export function describeRule(
  field: string,
  code: string,
  message: string,
): { path: string[]; message: string; params: { code: string } } {
  return { path: [field], message, params: { code } };
}
