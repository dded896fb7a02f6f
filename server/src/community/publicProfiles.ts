import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { getDisplayName } from '@core/community/displayName';
import type { PublicProfile } from '@core/community/schemas';

import { users } from '../accounts/tables';
import type { Queryable } from '../db/database';

/** Lists the members who match `condition`, ordered by name. */
export async function listMemberProfiles(
  database: Queryable,
  condition: SQL,
): Promise<PublicProfile[]> {
  const rows = await database
    .select({ id: users.id, name: users.name, role: users.role })
    .from(users)
    .where(and(condition, eq(users.role, 'member'), isNull(users.deletedAt)))
    .orderBy(users.name);
  return rows.map(({ id, name, role }) => ({ id, role, displayName: getDisplayName(name, role) }));
}
