import type { Role } from '@core/accounts/schemas';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import {
  createForbiddenError,
  createUnauthorizedError,
  type RequestError,
} from '../http/RequestError';
import { verifyAccessToken } from './accessTokens';

/** The authenticated caller, as read from the database for this request. */
export interface Principal {
  sessionId: string;
  userId: string;
  role: Role | 'watch';
  coachId: string | null;
  timezone: string;
  /** Read with the session, so that a pull with nothing new needs no second statement. */
  syncVersion: number;
  syncEpoch: string;
}

/** The session of a valid token, whose row has not been checked yet. */
export interface UncheckedSession {
  sessionId: string;
  allowedRoles: readonly Principal['role'][];
}

/** Selects the `Principal` of the session `$1`, or no row once it has lost access. */
export const PRINCIPAL_SQL = `
  select sessions.id as "sessionId", users.id as "userId",
    case when watch_name is null then role::text else 'watch' end as role,
    coach_id as "coachId", timezone, sync_version as "syncVersion", sync_epoch as "syncEpoch"
  from sessions join users on users.id = sessions.user_id
  where sessions.id = $1 and suspended_at is null and deleted_at is null`;

export function createInvalidTokenError(): RequestError {
  return createUnauthorizedError('unauthorized', 'The access token is missing, expired or revoked');
}

async function selectPrincipal(
  database: Database,
  sessionId: string,
): Promise<Principal | undefined> {
  const { rows } = await database.$client.query<Principal>({
    name: 'select_principal',
    text: PRINCIPAL_SQL,
    values: [sessionId],
  });
  return rows[0];
}

export async function findPrincipal(
  { configuration, database }: ServerContext,
  accessToken: string,
): Promise<Principal | undefined> {
  const sessionId = await verifyAccessToken(configuration, accessToken);
  return sessionId ? selectPrincipal(database, sessionId) : undefined;
}

export async function authenticateToken(
  context: ServerContext,
  accessToken: string,
): Promise<Principal> {
  const principal = await findPrincipal(context, accessToken);
  if (!principal) throw createInvalidTokenError();
  return principal;
}

/** Rejects with status 401 for a revoked session, and 403 for a role outside `allowedRoles`. */
export async function authorizeSession(
  database: Database,
  { sessionId, allowedRoles }: UncheckedSession,
): Promise<Principal> {
  const principal = await selectPrincipal(database, sessionId);
  if (!principal) throw createInvalidTokenError();
  if (!allowedRoles.includes(principal.role))
    throw createForbiddenError(
      `role must be ${allowedRoles.join(' or ')}, received ${principal.role}`,
    );
  return principal;
}
