import type { ListResponse } from '@core/common/api';
import type { Comment, Content, Post } from '@core/community/schemas';

import type { Queryable } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import {
  applyDisplayName,
  buildContentFieldsSql,
  buildVisibleContentSql,
  CAN_READ_GROUP_SQL,
  READABLE_POSTS_SQL,
  runViewerQuery,
  type Viewer,
} from './sqlFragments';

const FEED_PAGE_SIZE = 20;
const COMMENT_PAGE_SIZE = 50;
const MAX_SEQUENCE = 2 ** 31 - 1;

/** `items` holds one row more than the page size when a next page exists. */
interface PageRow<Item> {
  items: (Item & { sequence: number })[];
}

const COMMENT_COUNT_SQL = `
  select count(*)::int from ${buildVisibleContentSql('comments')} and post_id = posts.id`;

const POST_FIELDS_SQL = `
  ${buildContentFieldsSql('posts')}, group_id as "groupId", image_path as "imagePath",
  (${COMMENT_COUNT_SQL}) as "commentCount"`;

const COMMENTS_SQL = `
  select ${buildContentFieldsSql('comments')}, post_id as "postId", comments.sequence
  from ${buildVisibleContentSql('comments')}`;

const FEED_PAGE_QUERY = {
  name: 'list_posts',
  text: `
    select (
      select coalesce(json_agg(page), '[]') from (
        select ${POST_FIELDS_SQL}, sequence
        from ${buildVisibleContentSql('posts')} and group_id = $3 and sequence < $4
        order by sequence desc limit ${FEED_PAGE_SIZE + 1}
      ) page
    ) as items
    from groups where id = $3 and ${CAN_READ_GROUP_SQL}`,
};

const COMMENT_PAGE_QUERY = {
  name: 'list_comments',
  text: `
    select (
      select coalesce(json_agg(page), '[]') from (
        ${COMMENTS_SQL} and post_id = $3 and comments.sequence > $4
        order by comments.sequence limit ${COMMENT_PAGE_SIZE + 1}
      ) page
    ) as items
    from ${READABLE_POSTS_SQL} and posts.id = $3`,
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

function convertPageRow<Item extends Content>(
  row: PageRow<Item>,
  pageSize: number,
): ListResponse<Item> {
  const items = row.items.slice(0, pageSize).map(applyDisplayName);
  const hasNextPage = row.items.length > pageSize;
  return { items, nextCursor: hasNextPage ? String(items.at(-1)?.sequence) : undefined };
}

/** Returns one page of the posts before `beforeSequence`, newest first. */
export async function listPosts(
  database: Queryable,
  viewer: Viewer,
  groupId: string,
  beforeSequence = MAX_SEQUENCE,
): Promise<ListResponse<Post>> {
  const values = [groupId, beforeSequence];
  const [row] = await runViewerQuery<PageRow<Post>>(database, viewer, FEED_PAGE_QUERY, values);
  if (!row) throw createNotFoundError('groupId', groupId);
  return convertPageRow(row, FEED_PAGE_SIZE);
}

/** Returns one page of the comments after `afterSequence`, oldest first. */
export async function listComments(
  database: Queryable,
  viewer: Viewer,
  postId: string,
  afterSequence = 0,
): Promise<ListResponse<Comment>> {
  const values = [postId, afterSequence];
  const [row] = await runViewerQuery<PageRow<Comment>>(
    database,
    viewer,
    COMMENT_PAGE_QUERY,
    values,
  );
  if (!row) throw createNotFoundError('postId', postId);
  return convertPageRow(row, COMMENT_PAGE_SIZE);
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
