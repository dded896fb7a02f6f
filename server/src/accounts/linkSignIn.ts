import { eq } from 'drizzle-orm';

import type { LinkRequest, SessionResponse } from '@core/accounts/schemas';

import type { ServerContext } from '../context';
import { consumeLinkCode } from './linkCodes';
import { assertMailAvailable, sendSignInLink, SIGN_IN_LINK_PURPOSES } from './linkEmails';
import { findPrincipal } from './principal';
import { endSessions, startSession } from './sessions';
import { users } from './tables';
import { findUserByEmail, getUser } from './users';

export async function requestSignInLink(
  context: ServerContext,
  { email, purpose }: LinkRequest,
  ipAddress: string,
): Promise<void> {
  await context.attemptLimiter.countAttempt({ action: 'requestLink', ipAddress, account: email });
  await assertMailAvailable(context);
  const user = await findUserByEmail(context.database, email);
  if (user) await sendSignInLink(context, user, purpose);
}

/** `accessToken` identifies the caller's current session, and is empty when she has none. */
export async function signInWithLink(
  context: ServerContext,
  code: string,
  accessToken: string,
): Promise<SessionResponse> {
  const { database } = context;
  const { userId, purpose } = await consumeLinkCode(database, code, SIGN_IN_LINK_PURPOSES);
  const { isEmailVerified } = await getUser(database, userId);
  const principal = await findPrincipal(context, accessToken);

  // Someone else may have registered an unverified address, so that password is not trusted.
  const isPasswordTrusted = isEmailVerified || principal?.userId === userId;
  if (purpose === 'resetPassword' || !isPasswordTrusted) {
    await database.update(users).set({ passwordHash: null }).where(eq(users.id, userId));
    await endSessions(context, { userId });
  }
  await database.update(users).set({ isEmailVerified: true }).where(eq(users.id, userId));
  return startSession(context, userId);
}
