import { sql } from 'drizzle-orm';
import { type AnyPgColumn, check, type CheckBuilder, customType } from 'drizzle-orm/pg-core';

import type { Quantity } from '@core/common/quantities';

/** The largest value of an `integer` column. */
export const MAX_INTEGER = 2 ** 31 - 1;

/** A `timestamptz` that reads and writes ISO strings in UTC, as the API does. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const creationColumns = {
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`now()`),
};

export function checkRange(
  name: string,
  column: AnyPgColumn,
  { min, max }: Pick<Quantity, 'min' | 'max'>,
): CheckBuilder {
  return check(name, sql`${column} between ${sql.raw(String(min))} and ${sql.raw(String(max))}`);
}
