import { and, eq, inArray } from 'drizzle-orm';

import type { PublicProfile } from '@core/community/schemas';

import { users } from '../accounts/tables';
import type { Queryable } from '../db/database';
import { createForbiddenError, createNotFoundError } from '../http/RequestError';
import { listMemberProfiles } from './publicProfiles';
import { blocks } from './tables';

export function listBlockedMembers(
  database: Queryable,
  blockerId: string,
): Promise<PublicProfile[]> {
  const blockedIds = database
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, blockerId));
  return listMemberProfiles(database, inArray(users.id, blockedIds));
}

export async function blockMember(
  database: Queryable,
  blockerId: string,
  memberId: string,
): Promise<void> {
  const [member] = await listMemberProfiles(database, eq(users.id, memberId));
  if (!member) throw createNotFoundError('memberId', memberId);
  if (member.id === blockerId) throw createForbiddenError("memberId must not be the caller's id");
  await database.insert(blocks).values({ blockerId, blockedId: member.id }).onConflictDoNothing();
}

export async function unblockMember(
  database: Queryable,
  blockerId: string,
  memberId: string,
): Promise<void> {
  await database
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, memberId)));
}
