import type { QueryResultRow } from 'pg';

import { getDisplayName } from '@core/community/displayName';
import type { Content } from '@core/community/schemas';

import type { Principal } from '../accounts/principal';
import type { Queryable } from '../db/database';

export type Viewer = Pick<Principal, 'userId' | 'role'>;

/** A prepared statement in which `$1` is the viewer's id and `$2` is true for a coach. */
export interface ViewerQuery {
  name: string;
  text: string;
}

type ContentTableName = 'posts' | 'comments';

/** Runs `query` with `values` as the parameters from `$3` on. */
export async function runViewerQuery<Row extends QueryResultRow>(
  database: Queryable,
  viewer: Viewer,
  query: ViewerQuery,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await database.$client.query<Row>({
    ...query,
    values: [viewer.userId, viewer.role === 'coach', ...values],
  });
  return rows;
}

/** A coach moderates every row of `groups`, except a closed group of another active coach. */
export const IS_MODERATOR_SQL = `($2 and (groups.open or not exists (
  select from users owners
  where owners.id = groups.coach_id and owners.id <> $1
    and owners.suspended_at is null and owners.deleted_at is null)))`;

export const CAN_READ_GROUP_SQL = `(groups.open or ${IS_MODERATOR_SQL} or exists (
  select from memberships where memberships.group_id = groups.id and user_id = $1))`;

/** A block applies in both directions. */
const BLOCKED_USER_IDS_SQL = `
  select blocked_id from blocks where blocker_id = $1
  union all select blocker_id from blocks where blocked_id = $1`;

/** Builds a `from` and `where` clause for the rows that are not hidden, deleted or blocked. */
export function buildVisibleContentSql(tableName: ContentTableName): string {
  return `
    ${tableName} join users authors on authors.id = ${tableName}.author_id
    where ${tableName}.status <> 'hidden' and authors.deleted_at is null
      and ${tableName}.author_id <> all (array(${BLOCKED_USER_IDS_SQL}))`;
}

/** A `from` and `where` clause for the visible posts of the groups that the viewer may read. */
export const READABLE_POSTS_SQL = `
  ${buildVisibleContentSql('posts')}
    and exists (select from groups where groups.id = posts.group_id and ${CAN_READ_GROUP_SQL})`;

/** Builds the fields of a `Content`. Each row must then pass through `applyDisplayName`. */
export function buildContentFieldsSql(relationName: string): string {
  return `
    ${relationName}.id, ${relationName}.text, ${relationName}.status,
    authors.id as "authorId", authors.name as "authorName", authors.role as "authorRole",
    to_char(${relationName}.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
      as "createdAt"`;
}

export function applyDisplayName<Row extends Content>(row: Row): Row {
  return { ...row, authorName: getDisplayName(row.authorName, row.authorRole) };
}
