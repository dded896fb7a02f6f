import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions, users } from '../accounts/tables';
import { isoTimestamp } from '../db/columns';

/** A pairing in progress. Approval sets `userId` and `approverSessionId`. */
export const watchPairings = pgTable(
  'watch_pairings',
  {
    deviceCodeHash: text().primaryKey(),
    userCode: text().notNull().unique(),
    deviceName: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Revoking a session also revokes the approvals that it gave and no watch has redeemed. */
    approverSessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    lastPolledAt: isoTimestamp(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
