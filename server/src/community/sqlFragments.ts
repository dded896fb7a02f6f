import type { QueryResultRow } from 'pg';

import { getDisplayName } from '@core/community/displayName';
import type { Content } from '@core/community/schemas';

import type { Principal } from '../accounts/principal';
import type { Queryable } from '../db/database';
import { buildIsoTimestampSql } from '../db/isoTimestampSql';

export type Viewer = Pick<Principal, 'userId' | 'role'>;

/** A prepared statement that can read `principal`, which is the `Viewer`, and `excluded_authors`. */
interface ViewerQuery {
  name: string;
  text: string;
}

type ContentTableName = 'posts' | 'comments';

/** The users on the other side of a block, and the deleted accounts that await their purge. */
export const WITH_EXCLUDED_AUTHORS_SQL = `
  with excluded_authors (id) as (
    select blocked_id from blocks where blocker_id = principal."userId"
    union all select blocker_id from blocks where blocked_id = principal."userId"
    union all select id from users where deleted_at is not null)`;

/** Runs `query` with `values` as the parameters from `$3` on. */
export async function runViewerQuery<Row extends QueryResultRow>(
  database: Queryable,
  viewer: Viewer,
  query: ViewerQuery,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await database.$client.query<Row>({
    name: query.name,
    text: `
      select result.* from (select $1::uuid as "userId", $2::text as role) principal,
        lateral (${WITH_EXCLUDED_AUTHORS_SQL} select * from (${query.text}) query) result`,
    values: [viewer.userId, viewer.role, ...values],
  });
  return rows;
}

/** A coach moderates every row of `groups`, except a closed group of another active coach. */
export const IS_MODERATOR_SQL = `(principal.role = 'coach' and (groups.open or not exists (
  select from users owners
  where owners.id = groups.coach_id and owners.id <> principal."userId"
    and owners.suspended_at is null and owners.deleted_at is null)))`;

/**
 * A coach's membership gives no access, because it can outlast her moderation of a closed group.
 * With `exists`, the planner would hash the viewer's memberships in place of one index lookup.
 */
export const CAN_READ_GROUP_SQL = `(groups.open or ${IS_MODERATOR_SQL} or (principal.role = 'member' and (
  select true from memberships where memberships.group_id = groups.id and user_id = principal."userId"
) is true))`;

/** Builds the condition that a row is not hidden, and that its author is not excluded. */
export function buildIsVisibleSql(tableName: ContentTableName): string {
  return `
    ${tableName}.status <> 'hidden'
    and ${tableName}.author_id <> all (array(select id from excluded_authors))`;
}

/** Builds a `from` and `where` clause for the visible rows with their authors. */
export function buildVisibleContentSql(tableName: ContentTableName): string {
  return `
    ${tableName} join users authors on authors.id = ${tableName}.author_id
    where ${buildIsVisibleSql(tableName)}`;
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
    ${buildIsoTimestampSql(`${relationName}.created_at`)} as "createdAt"`;
}

export function applyDisplayName<Row extends Content>(row: Row): Row {
  return { ...row, authorName: getDisplayName(row.authorName, row.authorRole) };
}
