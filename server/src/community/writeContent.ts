import { eq } from 'drizzle-orm';

import type {
  Comment,
  CommentInput,
  ContentReference,
  Post,
  PostInput,
} from '@core/community/schemas';

import type { ServerContext } from '../context';
import { type Database, type Queryable, runTransaction } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { assertOwnUpload } from '../media/uploads';
import { getComment, getPost } from './contentQueries';
import { CONTENT_STORAGE, lockContent } from './contentRows';
import { assertMembership } from './groupQueries';
import { signalVisibilityChanged } from './signals';
import type { Viewer } from './sqlFragments';
import { comments, posts } from './tables';

function getReturnedId([row]: { id: string }[]): string {
  if (!row) throw new Error('The upsert returned no row');
  return row.id;
}

export async function createPost(
  database: Queryable,
  author: Viewer,
  groupId: string,
  input: PostInput,
): Promise<Post> {
  await assertMembership(database, author, groupId);
  if (input.imagePath) await assertOwnUpload(database, author.userId, input.imagePath, 'post');
  const rows = await database
    .insert(posts)
    .values({ ...input, groupId, authorId: author.userId })
    // The update changes nothing. It makes a repeated `clientId` return the stored row.
    .onConflictDoUpdate({
      target: [posts.authorId, posts.groupId, posts.clientId],
      set: { groupId },
    })
    .returning({ id: posts.id });
  return getPost(database, author, getReturnedId(rows));
}

export function createComment(
  database: Database,
  author: Viewer,
  postId: string,
  input: CommentInput,
): Promise<Comment> {
  return runTransaction(database, async (transaction) => {
    await lockContent(transaction, { type: 'post', id: postId });
    const { groupId } = await getPost(transaction, author, postId);
    await assertMembership(transaction, author, groupId);
    const rows = await transaction
      .insert(comments)
      .values({ ...input, postId, authorId: author.userId })
      .onConflictDoUpdate({
        target: [comments.authorId, comments.postId, comments.clientId],
        set: { postId },
      })
      .returning({ id: comments.id });
    return getComment(transaction, author, getReturnedId(rows));
  });
}

/** An author can delete her content also after she has left its group. */
export async function deleteContent(
  context: ServerContext,
  userId: string,
  reference: ContentReference,
): Promise<void> {
  const { table } = CONTENT_STORAGE[reference.type];
  const { groupId } = await runTransaction(context.database, async (transaction) => {
    const row = await lockContent(transaction, reference);
    if (row.authorId !== userId) throw createNotFoundError(`${reference.type}Id`, reference.id);
    await transaction.delete(table).where(eq(table.id, reference.id));
    return row;
  });
  await signalVisibilityChanged(context, groupId);
}
