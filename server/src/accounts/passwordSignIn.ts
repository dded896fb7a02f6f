import { eq } from 'drizzle-orm';

import type { Credentials, PasswordChange, SessionResponse, User } from '@core/accounts/schemas';
import { createFieldError } from '@core/common/api';

import type { ServerContext } from '../context';
import { createUnauthorizedError, RequestError } from '../http/RequestError';
import { sendSignInLink } from './linkEmails';
import { hashPassword, verifyPassword } from './passwords';
import type { Principal } from './principal';
import { endSessions, startSession } from './sessions';
import { users } from './tables';
import { findUserByEmail, getUser, insertUser } from './users';

export async function signUpMember(
  context: ServerContext,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<SessionResponse> {
  await context.attemptLimiter.countAttempt({ action: 'signUp', ipAddress });
  const user = await insertUser(context.database, {
    role: 'member',
    email,
    passwordHash: await hashPassword(password),
  });
  await sendSignInLink(context, user, 'verifyEmail');
  return startSession(context, user.id);
}

export async function signInWithPassword(
  context: ServerContext,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<SessionResponse> {
  const attempt = { action: 'signIn', ipAddress, account: email };
  await context.attemptLimiter.countAttempt(attempt);
  const user = await findUserByEmail(context.database, email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid)
    throw createUnauthorizedError('invalid_credentials', 'email or password is incorrect');
  await context.attemptLimiter.resetAccountAttempts(attempt);
  return startSession(context, user.id);
}

/** Ends the account's other sessions. */
export async function changePassword(
  context: ServerContext,
  { userId, sessionId }: Principal,
  change: PasswordChange,
  ipAddress: string,
): Promise<User> {
  const { database } = context;
  await context.attemptLimiter.countAttempt({
    action: 'changePassword',
    ipAddress,
    account: userId,
  });
  const [account] = await database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId));
  if (
    account?.passwordHash &&
    !(await verifyPassword(account.passwordHash, change.currentPassword ?? ''))
  ) {
    throw new RequestError(
      400,
      createFieldError('incorrect_password', 'currentPassword', 'is incorrect'),
    );
  }
  await database
    .update(users)
    .set({ passwordHash: await hashPassword(change.newPassword) })
    .where(eq(users.id, userId));
  await endSessions(context, { userId, exceptSessionId: sessionId });
  return getUser(database, userId);
}
