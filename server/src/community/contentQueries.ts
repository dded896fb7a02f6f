import type { ListResponse } from '@core/common/api';
import type { Comment, Content, Post } from '@core/community/schemas';

import { authorizeSession, type UncheckedSession } from '../accounts/principal';
import { createSessionQuery } from '../accounts/sessionQuery';
import { MAX_INTEGER } from '../db/columns';
import type { Database, Queryable } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { getGroup } from './groupQueries';
import {
  applyDisplayName,
  buildContentFieldsSql,
  buildIsVisibleSql,
  buildVisibleContentSql,
  CAN_READ_GROUP_SQL,
  READABLE_POSTS_SQL,
  runViewerQuery,
  type Viewer,
  WITH_EXCLUDED_AUTHORS_SQL,
} from './sqlFragments';

const FEED_PAGE_SIZE = 20;
const COMMENT_PAGE_SIZE = 50;

type PageRow<Item> = Item & { sequence: number };

/** The stored count includes the comments of excluded authors, so it applies only without any. */
const COMMENT_COUNT_SQL = `
  case when exists (select from excluded_authors) then (
    select count(*)::int from comments where post_id = posts.id and ${buildIsVisibleSql('comments')}
  ) else comment_count end`;

const POST_FIELDS_SQL = `
  ${buildContentFieldsSql('posts')}, group_id as "groupId", image_path as "imagePath",
  ${COMMENT_COUNT_SQL} as "commentCount"`;

const COMMENTS_SQL = `
  select ${buildContentFieldsSql('comments')}, post_id as "postId", comments.sequence
  from ${buildVisibleContentSql('comments')}`;

const selectFeedPage = createSessionQuery<PageRow<Post>>(
  'list_posts',
  `${WITH_EXCLUDED_AUTHORS_SQL}
  select ${POST_FIELDS_SQL}, sequence
  from ${buildVisibleContentSql('posts')} and group_id = $3 and sequence < $4
    and exists (select from groups where id = $3 and ${CAN_READ_GROUP_SQL})
  order by sequence desc limit ${FEED_PAGE_SIZE + 1}`,
);

const COMMENT_PAGE_QUERY = {
  name: 'list_comments',
  text: `
    ${COMMENTS_SQL} and post_id = $3 and comments.sequence > $4
      and exists (select from ${READABLE_POSTS_SQL} and posts.id = $3)
    order by comments.sequence limit ${COMMENT_PAGE_SIZE + 1}`,
};

const POST_QUERY = {
  name: 'select_post',
  text: `select ${POST_FIELDS_SQL} from ${READABLE_POSTS_SQL} and posts.id = $3`,
};

const COMMENT_QUERY = {
  name: 'select_comment',
  text: `
    ${COMMENTS_SQL} and comments.id = $3
      and exists (select from ${READABLE_POSTS_SQL} and posts.id = post_id)`,
};

/** `rows` holds one row more than `pageSize` when a next page exists. */
function convertPageRows<Item extends Content>(
  rows: PageRow<Item>[],
  pageSize: number,
): ListResponse<Item> {
  const items = rows.slice(0, pageSize).map(applyDisplayName);
  const hasNextPage = rows.length > pageSize;
  return { items, nextCursor: hasNextPage ? String(items.at(-1)?.sequence) : undefined };
}

/** Returns one page of the posts before `beforeSequence`, newest first. */
export async function listPosts(
  database: Database,
  session: UncheckedSession,
  groupId: string,
  beforeSequence = MAX_INTEGER,
): Promise<ListResponse<Post>> {
  const rows = await selectFeedPage(database, session, [groupId, beforeSequence]);
  // Rejects unless the page is empty because the group has no further posts.
  if (rows.length === 0)
    await getGroup(database, await authorizeSession(database, session), groupId);
  return convertPageRows(rows, FEED_PAGE_SIZE);
}

/** Returns one page of the comments after `afterSequence`, oldest first. */
export async function listComments(
  database: Queryable,
  viewer: Viewer,
  postId: string,
  afterSequence = 0,
): Promise<ListResponse<Comment>> {
  const values = [postId, afterSequence];
  const rows = await runViewerQuery<PageRow<Comment>>(database, viewer, COMMENT_PAGE_QUERY, values);
  // Rejects unless the page is empty because the post has no further comments.
  if (rows.length === 0) await getPost(database, viewer, postId);
  return convertPageRows(rows, COMMENT_PAGE_SIZE);
}

export async function getPost(database: Queryable, viewer: Viewer, postId: string): Promise<Post> {
  const [post] = await runViewerQuery<Post>(database, viewer, POST_QUERY, [postId]);
  if (!post) throw createNotFoundError('postId', postId);
  return applyDisplayName(post);
}

export async function getComment(
  database: Queryable,
  viewer: Viewer,
  commentId: string,
): Promise<Comment> {
  const [comment] = await runViewerQuery<Comment>(database, viewer, COMMENT_QUERY, [commentId]);
  if (!comment) throw createNotFoundError('commentId', commentId);
  return applyDisplayName(comment);
}
