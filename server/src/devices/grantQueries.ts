import { and, eq, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';

import type { ServerProvider } from '@core/devices/providers';

import { users } from '../accounts/tables';
import type { Queryable } from '../db/database';
import { providerGrants } from './tables';

export type Grant = typeof providerGrants.$inferSelect;
export type GrantKey = Pick<Grant, 'memberId' | 'provider'>;

export function getOffsetTimestamp(offsetMs: number): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function matchGrant({ memberId, provider }: GrantKey): SQL | undefined {
  return and(eq(providerGrants.memberId, memberId), eq(providerGrants.provider, provider));
}

/** Matches the grants that are not locked and were last read at least `minAgeMs` ago. */
export function matchDueGrants(minAgeMs: number): SQL | undefined {
  const { lockedUntil, lastReadAt } = providerGrants;
  return and(
    or(isNull(lockedUntil), lte(lockedUntil, getOffsetTimestamp(0))),
    or(isNull(lastReadAt), lte(lastReadAt, getOffsetTimestamp(-minAgeMs))),
  );
}

/** Omits deleted and suspended members. Without `memberId`, covers all others. */
export function listDueGrants(
  database: Queryable,
  providers: ServerProvider[],
  minAgeMs: number,
  memberId?: string,
): Promise<GrantKey[]> {
  return database
    .select({ memberId: providerGrants.memberId, provider: providerGrants.provider })
    .from(providerGrants)
    .innerJoin(users, eq(users.id, providerGrants.memberId))
    .where(
      and(
        memberId ? eq(users.id, memberId) : undefined,
        inArray(providerGrants.provider, providers),
        matchDueGrants(minAgeMs),
        isNull(users.deletedAt),
        isNull(users.suspendedAt),
      ),
    );
}

/** Resolves to false if the member has disconnected or reconnected since `grant` was read. */
export async function updateGrant(
  database: Queryable,
  grant: Grant,
  fields: Partial<Grant>,
): Promise<boolean> {
  const { rowCount } = await database
    .update(providerGrants)
    .set(fields)
    .where(eq(providerGrants.id, grant.id));
  return rowCount === 1;
}
