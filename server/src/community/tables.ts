import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  CONTENT_STATUSES,
  DEFAULT_GROUP_ILLUSTRATION,
  GROUP_ILLUSTRATIONS,
} from '@core/community/schemas';

import { users } from '../accounts/tables';
import { creationColumns, isoTimestamp } from '../db/columns';
import { referenceOwnUpload } from '../media/tables';

export const groups = pgTable('groups', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  description: text().notNull().default(''),
  open: boolean().notNull(),
  illustration: text({ enum: GROUP_ILLUSTRATIONS }).notNull().default(DEFAULT_GROUP_ILLUSTRATION),
  /** The sole moderator of a closed group. While null or deactivated, every coach moderates. */
  coachId: uuid().references(() => users.id, { onDelete: 'set null' }),
  ...creationColumns,
});

export const memberships = pgTable(
  'memberships',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null from when a coach adds her until she accepts the community rules. */
    joinedAt: isoTimestamp().default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

const contentColumns = {
  id: uuid().primaryKey().defaultRandom(),
  /** The insertion order, and the key for paging. */
  sequence: integer().generatedAlwaysAsIdentity(),
  authorId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  clientId: text(),
  text: text().notNull(),
  status: text({ enum: CONTENT_STATUSES }).notNull().default('visible'),
  /** True from a report until a moderator hides the row or dismisses its reports. */
  isAwaitingReview: boolean().notNull().default(false),
  ...creationColumns,
};

export const posts = pgTable(
  'posts',
  {
    ...contentColumns,
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    imagePath: text(),
    /** The comments that are not hidden. The trigger `update_comment_count` maintains it. */
    commentCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.groupId, table.sequence),
    index()
      .on(table.imagePath)
      .where(sql`${table.imagePath} is not null`),
    index('posts_awaiting_review_index')
      .on(table.sequence)
      .where(sql`${table.isAwaitingReview}`),
    unique('posts_client_id_unique').on(table.authorId, table.groupId, table.clientId),
    referenceOwnUpload('posts_image_fk', [table.authorId, table.imagePath]).onDelete('cascade'),
  ],
);

export const comments = pgTable(
  'comments',
  {
    ...contentColumns,
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index().on(table.postId, table.sequence),
    // Covers the comment counts of a viewer with a block.
    index('comments_visible_index')
      .on(table.postId, table.authorId)
      .where(sql`${table.status} <> 'hidden'`),
    index('comments_awaiting_review_index')
      .on(table.sequence)
      .where(sql`${table.isAwaitingReview}`),
    unique('comments_client_id_unique').on(table.authorId, table.postId, table.clientId),
  ],
);

const reportColumns = {
  id: uuid().primaryKey().defaultRandom(),
  reporterId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  resolvedAt: isoTimestamp(),
  ...creationColumns,
};

/** A resolved row stays, so that its reporter cannot report the same item again. */
export const contentReports = pgTable(
  'content_reports',
  {
    ...reportColumns,
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    reason: text(),
  },
  (table) => [
    unique('content_reports_post_unique').on(table.postId, table.reporterId),
    unique('content_reports_comment_unique').on(table.commentId, table.reporterId),
    index().on(table.reporterId),
    check('content_reports_one_target', sql`num_nonnulls(${table.postId}, ${table.commentId}) = 1`),
  ],
);

/** Only admins read these rows. */
export const coachReports = pgTable(
  'coach_reports',
  {
    ...reportColumns,
    coachId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
  },
  (table) => [index().on(table.reporterId)],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ...creationColumns,
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
    check('blocks_other_user', sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);
