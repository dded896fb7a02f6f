import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { comments, groups, memberships, posts } from './tables';

function listOwnPosts(database: Queryable, userId: string): Promise<object[]> {
  const { id, groupId, text, imagePath, status, createdAt } = posts;
  return database
    .select({ id, groupId, groupName: groups.name, text, imagePath, status, createdAt })
    .from(posts)
    .innerJoin(groups, eq(groups.id, groupId))
    .where(eq(posts.authorId, userId))
    .orderBy(posts.sequence);
}

function listOwnComments(database: Queryable, userId: string): Promise<object[]> {
  const { id, postId, text, status, createdAt } = comments;
  return database
    .select({ id, postId, text, status, createdAt })
    .from(comments)
    .where(eq(comments.authorId, userId))
    .orderBy(comments.sequence);
}

function listOwnMemberships(database: Queryable, userId: string): Promise<object[]> {
  const { groupId, joinedAt } = memberships;
  return database
    .select({ groupId, groupName: groups.name, joinedAt })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, groupId))
    .where(eq(memberships.userId, userId))
    .orderBy(joinedAt);
}

/** Returns the member's own community data for her export, keyed by file name. */
export async function readCommunityExport(
  database: Queryable,
  userId: string,
): Promise<Record<string, object[]>> {
  return {
    posts: await listOwnPosts(database, userId),
    comments: await listOwnComments(database, userId),
    memberships: await listOwnMemberships(database, userId),
  };
}
