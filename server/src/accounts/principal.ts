import type { Role } from '@core/accounts/schemas';

import type { ServerContext } from '../context';
import { createUnauthorizedError } from '../http/RequestError';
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

const PRINCIPAL_QUERY = {
  name: 'select_principal',
  text: `
    select sessions.id as "sessionId", users.id as "userId",
      case when watch_name is null then role::text else 'watch' end as role,
      coach_id as "coachId", timezone, sync_version as "syncVersion", sync_epoch as "syncEpoch"
    from sessions join users on users.id = sessions.user_id
    where sessions.id = $1 and suspended_at is null and deleted_at is null`,
};

export async function findPrincipal(
  { configuration, database }: ServerContext,
  accessToken: string,
): Promise<Principal | undefined> {
  const sessionId = await verifyAccessToken(configuration, accessToken);
  if (!sessionId) return undefined;
  const { rows } = await database.$client.query<Principal>({
    ...PRINCIPAL_QUERY,
    values: [sessionId],
  });
  return rows[0];
}

export async function authenticateToken(
  context: ServerContext,
  accessToken: string,
): Promise<Principal> {
  const principal = await findPrincipal(context, accessToken);
  if (!principal)
    throw createUnauthorizedError(
      'unauthorized',
      'The access token is missing, expired or revoked',
    );
  return principal;
}
