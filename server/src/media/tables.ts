import {
  type AnyPgColumn,
  foreignKey,
  type ForeignKeyBuilder,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { MEDIA_PURPOSES } from '@core/media/schemas';

import { users } from '../accounts/tables';
import { creationColumns, isoTimestamp } from '../db/columns';

export const mediaFiles = pgTable(
  'media_files',
  {
    path: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    /** When the cleanup job first found no live row that references the upload. */
    unreferencedSince: isoTimestamp(),
    /** When the files were removed. The row stays while a tombstone references it. */
    purgedAt: isoTimestamp(),
    ...creationColumns,
  },
  (table) => [unique('media_files_owner_path_unique').on(table.ownerId, table.path)],
);

/** Creates a foreign key that accepts only an upload by the row's owner. */
export function referenceOwnUpload(
  name: string,
  columns: [ownerId: AnyPgColumn, path: AnyPgColumn],
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [mediaFiles.ownerId, mediaFiles.path] });
}
