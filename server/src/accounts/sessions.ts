import { randomUUID } from 'node:crypto';

import { and, eq, gt, inArray, isNotNull, isNull, lt, ne, sql } from 'drizzle-orm';

import type { SessionResponse } from '@core/accounts/schemas';
import { DAY_MS } from '@core/common/dates';

import type { ServerContext } from '../context';
import { type Database, runTransaction, type Transaction } from '../db/database';
import { createUnauthorizedError, type RequestError } from '../http/RequestError';
import { getSessionRoom } from '../realtime/signals';
import { signAccessToken } from './accessTokens';
import { createSecret, hashSecret } from './secrets';
import { refreshTokens, sessions, users } from './tables';
import { getUser } from './users';

const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;

export type SessionTokens = Omit<SessionResponse, 'user'>;

interface TokenGrant {
  sessionId: string;
  userId: string;
  predecessorHash?: string;
}

async function issueTokens(
  { configuration }: ServerContext,
  transaction: Transaction,
  grant: TokenGrant,
): Promise<SessionResponse> {
  const { sessionId, userId, predecessorHash } = grant;
  const [account] = await transaction.select().from(users).where(eq(users.id, userId));
  if (!account || account.deletedAt)
    throw createUnauthorizedError('account_deleted', 'The account was deleted');
  if (account.suspendedAt)
    throw createUnauthorizedError('account_suspended', 'The account is suspended');

  const refreshToken = createSecret();
  const expiresAt = new Date(Date.now() + REFRESH_TOKEN_LIFETIME_MS).toISOString();
  await transaction
    .insert(refreshTokens)
    .values({ hash: hashSecret(refreshToken), sessionId, predecessorHash, expiresAt });
  return {
    accessToken: await signAccessToken(configuration, sessionId),
    refreshToken,
    user: await getUser(transaction, userId),
  };
}

/** A `watchName` creates the restricted session of a paired watch. */
export function startSession(
  context: ServerContext,
  userId: string,
  watchName?: string,
): Promise<SessionResponse> {
  return runTransaction(context.database, async (transaction) => {
    const sessionId = randomUUID();
    await transaction.insert(sessions).values({ id: sessionId, userId, watchName });
    return issueTokens(context, transaction, { sessionId, userId });
  });
}

/** A phone erases its data on `account_deleted`, so an unknown token must never get that code. */
async function createRefusalError(transaction: Transaction, hash: string): Promise<RequestError> {
  const detachedTokenCount = await transaction.$count(
    refreshTokens,
    and(eq(refreshTokens.hash, hash), isNull(refreshTokens.sessionId)),
  );
  return detachedTokenCount > 0
    ? createUnauthorizedError('account_deleted', 'The account was deleted')
    : createUnauthorizedError('unauthorized', 'refreshToken is unknown, expired or revoked');
}

/**
 * A refresh token stays valid until a successor is used, so a lost response is harmless.
 * A watch receives only the tokens, because it may not read the profile.
 */
export function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SessionResponse | SessionTokens> {
  const hash = hashSecret(refreshToken);
  return runTransaction(context.database, async (transaction) => {
    const [session] = await transaction
      .select({ sessionId: sessions.id, userId: sessions.userId, watchName: sessions.watchName })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .where(and(eq(refreshTokens.hash, hash), gt(refreshTokens.expiresAt, sql`now()`)))
      .for('update', { of: sessions });
    if (!session) throw await createRefusalError(transaction, hash);

    const isNotSuccessor = sql`${refreshTokens.predecessorHash} is distinct from ${hash}`;
    await transaction
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, session.sessionId),
          ne(refreshTokens.hash, hash),
          isNotSuccessor,
        ),
      );
    const grant = { ...session, predecessorHash: hash };
    const { user, ...tokens } = await issueTokens(context, transaction, grant);
    return session.watchName === null ? { ...tokens, user } : tokens;
  });
}

/** Keeps the token hashes of a deleted account until they expire, with no reference to it. */
async function detachTokensIfDeleted(database: Database, userId: string): Promise<void> {
  const sessionIds = database
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(users.id, userId), isNotNull(users.deletedAt)));
  await database
    .update(refreshTokens)
    .set({ sessionId: null })
    .where(inArray(refreshTokens.sessionId, sessionIds));
  await database
    .delete(refreshTokens)
    .where(and(isNull(refreshTokens.sessionId), lt(refreshTokens.expiresAt, sql`now()`)));
}

interface SessionFilter {
  userId: string;
  sessionId?: string;
  exceptSessionId?: string;
}

/** Revokes the matching sessions and closes their sockets in every server process. */
export async function endSessions(
  { database, sockets }: ServerContext,
  { userId, sessionId, exceptSessionId }: SessionFilter,
): Promise<void> {
  await detachTokensIfDeleted(database, userId);
  const endedSessions = await database
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        sessionId ? eq(sessions.id, sessionId) : undefined,
        exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
      ),
    )
    .returning({ id: sessions.id });
  for (const { id } of endedSessions) sockets.in(getSessionRoom(id)).disconnectSockets(true);
}
