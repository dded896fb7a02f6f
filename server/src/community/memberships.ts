import { randomUUID } from 'node:crypto';

import { and, eq, inArray, sql } from 'drizzle-orm';

import {
  COMMUNITY_RESOURCE,
  type Group,
  type GroupInput,
  type PublicProfile,
} from '@core/community/schemas';

import { users } from '../accounts/tables';
import { getAccessibleMember } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import { type Database, type Queryable, runTransaction } from '../db/database';
import { createForbiddenError } from '../http/RequestError';
import { signalResourceChanged } from '../realtime/signals';
import { getGroup } from './groupQueries';
import { listMemberProfiles } from './publicProfiles';
import type { Viewer } from './sqlFragments';
import { groups, memberships } from './tables';

interface MembershipKey {
  groupId: string;
  memberId: string;
}

/** Creates a group with `coach` as its first member. */
export function createGroup(database: Database, coach: Viewer, input: GroupInput): Promise<Group> {
  const groupId = randomUUID();
  return runTransaction(database, async (transaction) => {
    await transaction.insert(groups).values({ ...input, id: groupId, coachId: coach.userId });
    await transaction.insert(memberships).values({ groupId, userId: coach.userId });
    return getGroup(transaction, coach, groupId);
  });
}

/** Records that `viewer` has accepted the community rules. */
export async function joinGroup(
  database: Queryable,
  viewer: Viewer,
  groupId: string,
): Promise<void> {
  const group = await getGroup(database, viewer, groupId);
  await database
    .insert(memberships)
    .values({ groupId: group.id, userId: viewer.userId })
    .onConflictDoUpdate({
      target: [memberships.groupId, memberships.userId],
      set: { joinedAt: sql`coalesce(${memberships.joinedAt}, now())` },
    });
}

export async function deleteMembership(
  context: ServerContext,
  { groupId, memberId }: MembershipKey,
): Promise<void> {
  await context.database
    .delete(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, memberId)));
  signalResourceChanged(context, [memberId], COMMUNITY_RESOURCE);
}

async function assertClosedGroupModerator(
  database: Queryable,
  coach: Viewer,
  groupId: string,
): Promise<void> {
  const { open, isModerator } = await getGroup(database, coach, groupId);
  if (open || !isModerator)
    throw createForbiddenError(
      `groupId ${groupId} is not a closed group that the caller moderates`,
    );
}

export async function listGroupMembers(
  database: Queryable,
  coach: Viewer,
  groupId: string,
): Promise<PublicProfile[]> {
  await assertClosedGroupModerator(database, coach, groupId);
  const memberIds = database
    .select({ id: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, groupId));
  return listMemberProfiles(database, inArray(users.id, memberIds));
}

/** The client can read the group at once, and can write after `joinGroup`. */
export async function addGroupMember(
  context: ServerContext,
  coach: Viewer,
  { groupId, memberId }: MembershipKey,
): Promise<void> {
  const { database } = context;
  await assertClosedGroupModerator(database, coach, groupId);
  const client = await getAccessibleMember(database, coach, memberId);
  await database
    .insert(memberships)
    .values({ groupId, userId: client.id, joinedAt: null })
    .onConflictDoNothing();
  signalResourceChanged(context, [client.id], COMMUNITY_RESOURCE);
}

export async function removeGroupMember(
  context: ServerContext,
  coach: Viewer,
  key: MembershipKey,
): Promise<void> {
  await assertClosedGroupModerator(context.database, coach, key.groupId);
  await deleteMembership(context, key);
}
