import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod';

import { uuidSchema } from '@core/common/fields';

import type { Principal } from '../accounts/principal';
import { users } from '../accounts/tables';
import type { UserRow } from '../accounts/users';
import type { Queryable } from '../db/database';
import { createNotFoundError } from '../http/RequestError';

export const memberParamsSchema = z.object({ memberId: uuidSchema });

/** Reports another coach's client as not found, so that ids cannot be probed. */
export function assertCoachAccess(
  principal: Pick<Principal, 'userId'>,
  member: { id: string; coachId: string | null },
): void {
  if (member.coachId !== principal.userId) throw createNotFoundError('memberId', member.id);
}

/** Returns the member if `principal` is that member or her current coach. */
export async function getAccessibleMember(
  database: Queryable,
  principal: Pick<Principal, 'userId'>,
  memberId: string,
): Promise<UserRow> {
  const [member] = await database
    .select()
    .from(users)
    .where(and(eq(users.id, memberId), eq(users.role, 'member'), isNull(users.deletedAt)));
  if (!member) throw createNotFoundError('memberId', memberId);
  if (member.id !== principal.userId) assertCoachAccess(principal, member);
  return member;
}
