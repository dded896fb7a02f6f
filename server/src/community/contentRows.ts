import { eq } from 'drizzle-orm';

import type { ContentReference, ContentStatus } from '@core/community/schemas';

import type { Transaction } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import type { contentReports } from './tables';
import { comments, posts } from './tables';

/** The table of each content type, and the `contentReports` column that references it. */
export const CONTENT_STORAGE = {
  post: { table: posts, reportKey: 'postId' },
  comment: { table: comments, reportKey: 'commentId' },
} as const satisfies Record<string, { table: unknown; reportKey: keyof typeof contentReports }>;

interface ModerationState {
  status: ContentStatus;
  isAwaitingReview: boolean;
}

interface ContentRow extends ModerationState {
  authorId: string;
  groupId: string;
}

const STATE_FIELDS_SQL =
  'author_id as "authorId", status, is_awaiting_review as "isAwaitingReview"';

const LOCK_STATEMENTS = {
  post: `
    select ${STATE_FIELDS_SQL}, group_id as "groupId"
    from posts where id = $1 for no key update`,
  comment: `
    select ${STATE_FIELDS_SQL}, (select group_id from posts where posts.id = post_id) as "groupId"
    from comments where id = $1 for no key update`,
};

const LOCK_PARENT_POST_SQL = `
  select from posts where id = (select post_id from comments where id = $1) for no key update`;

const LOCK_AFFECTED_POSTS_SQL = `
  select from posts where author_id = $1 or id in (select post_id from comments where author_id = $1)
  order by id for no key update`;

/** Locks the row, so that its concurrent reports, reviews and deletion run one at a time. */
export async function lockContent(
  transaction: Transaction,
  { type, id }: ContentReference,
): Promise<ContentRow> {
  // A change to a comment updates its post. Deleting that post locks both in this order too.
  if (type === 'comment') await transaction.$client.query(LOCK_PARENT_POST_SQL, [id]);
  const { rows } = await transaction.$client.query<ContentRow>(LOCK_STATEMENTS[type], [id]);
  if (!rows[0]) throw createNotFoundError(`${type}Id`, id);
  return rows[0];
}

/**
 * Locks the posts that the deletion of `userId` removes or updates. Its cascade alone would lock
 * them after her comments and reports, and so deadlock with the callers of `lockContent`.
 */
export async function lockAffectedPosts(transaction: Transaction, userId: string): Promise<void> {
  // Blocks only the deletion of a group, which locks its memberships before its posts.
  await transaction.$client.query('select from groups for key share');
  await transaction.$client.query(LOCK_AFFECTED_POSTS_SQL, [userId]);
}

export async function setModerationState(
  transaction: Transaction,
  { type, id }: ContentReference,
  state: ModerationState,
): Promise<void> {
  const { table } = CONTENT_STORAGE[type];
  await transaction.update(table).set(state).where(eq(table.id, id));
}
