import { randomUUID } from 'node:crypto';

import { and, eq, isNull, sql } from 'drizzle-orm';

import type { AdminGroup, GroupUpdate, NewGroup } from '@core/admin/community';
import { COMMUNITY_RESOURCE } from '@core/community/schemas';

import { users } from '../accounts/tables';
import { groups, memberships, posts } from '../community/tables';
import type { ServerContext } from '../context';
import { type Database, runTransaction, type Transaction } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { lockActiveCoach } from './assignCoach';
import { broadcastResourceChanged } from './broadcastResourceChanged';

export function listGroups(database: Database): Promise<AdminGroup[]> {
  return database
    .select({
      id: groups.id,
      name: groups.name,
      description: groups.description,
      open: groups.open,
      illustration: groups.illustration,
      coachId: users.id,
      coachName: users.name,
      memberCount: database.$count(memberships, eq(memberships.groupId, groups.id)),
      postCount: database.$count(posts, eq(posts.groupId, groups.id)),
    })
    .from(groups)
    .leftJoin(
      users,
      and(eq(users.id, groups.coachId), isNull(users.suspendedAt), isNull(users.deletedAt)),
    )
    .orderBy(sql`lower(${groups.name})`, groups.id);
}

async function addCoachMembership(
  transaction: Transaction,
  groupId: string,
  coachId: string,
): Promise<void> {
  await transaction.insert(memberships).values({ groupId, userId: coachId }).onConflictDoNothing();
}

/** Returns the new group's id. */
export async function createGroup(context: ServerContext, fields: NewGroup): Promise<string> {
  const groupId = randomUUID();
  await runTransaction(context.database, async (transaction) => {
    await lockActiveCoach(transaction, fields.coachId);
    await transaction.insert(groups).values({ ...fields, id: groupId });
    await addCoachMembership(transaction, groupId, fields.coachId);
  });
  broadcastResourceChanged(context, COMMUNITY_RESOURCE);
  return groupId;
}

export async function updateGroup(
  context: ServerContext,
  groupId: string,
  fields: GroupUpdate,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await lockActiveCoach(transaction, fields.coachId);
    const [group] = await transaction
      .select()
      .from(groups)
      .where(eq(groups.id, groupId))
      .for('no key update');
    if (!group) throw createNotFoundError('groupId', groupId);
    await transaction.update(groups).set(fields).where(eq(groups.id, groupId));
    // The former coach loses access to a closed group, so its member count must omit her.
    if (!group.open && group.coachId && group.coachId !== fields.coachId) {
      await transaction
        .delete(memberships)
        .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, group.coachId)));
    }
    await addCoachMembership(transaction, groupId, fields.coachId);
  });
  broadcastResourceChanged(context, COMMUNITY_RESOURCE);
}

/** The group's memberships, posts and comments cascade. */
export async function deleteGroup(context: ServerContext, groupId: string): Promise<void> {
  const { rowCount } = await context.database.delete(groups).where(eq(groups.id, groupId));
  if (rowCount === 0) throw createNotFoundError('groupId', groupId);
  broadcastResourceChanged(context, COMMUNITY_RESOURCE);
}
