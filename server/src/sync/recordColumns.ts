import {
  type AnyPgColumn,
  boolean,
  type ExtraConfigColumn,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { PROVIDERS } from '@core/sync/recordFields';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../db/columns';

/** The columns of every collection. Column keys equal the record's field names. */
export const recordColumns = {
  memberId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: text().notNull(),
  version: integer().notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
};

/** An import's id is `<provider>:<externalId>`, so the primary key makes it unique. */
export const importColumns = {
  provider: text({ enum: PROVIDERS }),
  externalId: text(),
  isHidden: boolean().notNull(),
};

type KeyColumns = Record<'memberId' | 'id' | 'version', ExtraConfigColumn> & {
  date?: ExtraConfigColumn;
};

export function createRecordIndexes({
  memberId,
  id,
  version,
  date,
}: KeyColumns): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [memberId, id] }),
    index().on(memberId, version),
    ...(date ? [index().on(memberId, date)] : []),
  ];
}

/** Creates a foreign key to another record of the same member. */
export function referenceRecord(
  name: string,
  columns: [memberId: AnyPgColumn, parentId: AnyPgColumn],
  parent: Record<'memberId' | 'id', AnyPgColumn>,
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [parent.memberId, parent.id] }).onDelete(
    'cascade',
  );
}
