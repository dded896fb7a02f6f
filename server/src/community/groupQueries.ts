import type { Group } from '@core/community/schemas';

import type { Queryable } from '../db/database';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { CAN_READ_GROUP_SQL, IS_MODERATOR_SQL, runViewerQuery, type Viewer } from './sqlFragments';

const GROUPS_SQL = `
  select id, name, description, open, illustration, ${IS_MODERATOR_SQL} as "isModerator",
    exists (
      select from memberships
      where group_id = groups.id and user_id = principal."userId" and joined_at is not null
    ) as "isJoined",
    (
      select count(*)::int from memberships join users on users.id = user_id
      where group_id = groups.id and deleted_at is null
    ) as "memberCount"
  from groups where ${CAN_READ_GROUP_SQL}`;

const GROUP_LIST_QUERY = { name: 'list_groups', text: `${GROUPS_SQL} order by lower(name), id` };
const GROUP_QUERY = { name: 'select_group', text: `${GROUPS_SQL} and id = $3` };

export function listGroups(database: Queryable, viewer: Viewer): Promise<Group[]> {
  return runViewerQuery<Group>(database, viewer, GROUP_LIST_QUERY);
}

/** Reports an inaccessible group as not found, so that ids cannot be probed. */
export async function getGroup(
  database: Queryable,
  viewer: Viewer,
  groupId: string,
): Promise<Group> {
  const [group] = await runViewerQuery<Group>(database, viewer, GROUP_QUERY, [groupId]);
  if (!group) throw createNotFoundError('groupId', groupId);
  return group;
}

export async function assertMembership(
  database: Queryable,
  viewer: Viewer,
  groupId: string,
): Promise<void> {
  const { isJoined } = await getGroup(database, viewer, groupId);
  if (isJoined) return;
  throw new RequestError(403, {
    code: 'membership_required',
    message: `The caller has not joined groupId ${groupId}`,
  });
}
