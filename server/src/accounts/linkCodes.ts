import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import { MINUTE_MS } from '@core/common/dates';

import type { Queryable } from '../db/database';
import { createUnauthorizedError } from '../http/RequestError';
import { createSecret, hashSecret } from './secrets';
import { linkCodes } from './tables';

export const LINK_LIFETIME_MIN = 15;

type LinkCode = typeof linkCodes.$inferSelect;
type LinkPurpose = LinkCode['purpose'];

export async function createLinkCode(
  database: Queryable,
  userId: string,
  purpose: LinkPurpose,
): Promise<string> {
  const code = createSecret();
  const expiresAt = new Date(Date.now() + LINK_LIFETIME_MIN * MINUTE_MS).toISOString();
  await database.delete(linkCodes).where(lt(linkCodes.expiresAt, sql`now()`));
  await database.insert(linkCodes).values({ hash: hashSecret(code), userId, purpose, expiresAt });
  return code;
}

/** Deletes the code in the statement that reads it, so concurrent requests cannot both use it. */
export async function consumeLinkCode(
  database: Queryable,
  code: string,
  purposes: readonly LinkPurpose[],
): Promise<LinkCode> {
  const [linkCode] = await database
    .delete(linkCodes)
    .where(
      and(
        eq(linkCodes.hash, hashSecret(code)),
        inArray(linkCodes.purpose, purposes),
        gt(linkCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (!linkCode)
    throw createUnauthorizedError('invalid_link', 'code is unknown, expired or already used');
  return linkCode;
}
