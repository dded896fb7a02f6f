import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { creationColumns, isoTimestamp } from '../db/columns';
import { referenceOwnUpload } from '../media/tables';

export const CLIENT_ID_CONSTRAINT = 'chat_messages_client_id_unique';

/** Each `…Sequence` column is the sequence of a message, or 0, and never decreases. */
export const chatThreads = pgTable(
  'chat_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    coachId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Increases with each message and receipt. */
    version: integer().notNull().default(0),
    unreadMember: integer().notNull().default(0),
    unreadCoach: integer().notNull().default(0),
    lastSequence: integer().notNull().default(0),
    lastMessageAt: isoTimestamp(),
    lastSenderId: uuid(),
    memberDeliveredSequence: integer().notNull().default(0),
    memberReadSequence: integer().notNull().default(0),
    memberEmailedSequence: integer().notNull().default(0),
    coachDeliveredSequence: integer().notNull().default(0),
    coachReadSequence: integer().notNull().default(0),
    coachEmailedSequence: integer().notNull().default(0),
    ...creationColumns,
  },
  (table) => [
    unique('chat_threads_participants_unique').on(table.memberId, table.coachId),
    index().on(table.coachId),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().notNull().defaultRandom(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    /** Counts from 1 within the thread, without gaps. */
    sequence: integer().notNull(),
    /** A participant of the thread, whose deletion cascades through the thread. */
    senderId: uuid().notNull(),
    clientId: text().notNull(),
    text: text(),
    imagePath: text(),
    /** A log of the thread's member. The message outlives it. */
    workoutLogId: text(),
    sentAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.sequence] }),
    unique(CLIENT_ID_CONSTRAINT).on(table.threadId, table.senderId, table.clientId),
    index()
      .on(table.imagePath)
      .where(sql`${table.imagePath} is not null`),
    referenceOwnUpload('chat_messages_image_fk', [table.senderId, table.imagePath]).onDelete(
      'cascade',
    ),
    check(
      'chat_messages_has_content',
      sql`num_nonnulls(${table.text}, ${table.imagePath}, ${table.workoutLogId}) > 0`,
    ),
  ],
);
