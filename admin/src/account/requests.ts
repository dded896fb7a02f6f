import type { Credentials, PasswordChange, SessionResponse } from '@core/accounts/schemas';

import { api, publicApi } from '../lib/api';
import { UserFacingError } from '../lib/errors';
import { sessionStore } from '../lib/sessionStore';

/** Signs in. The session of a member or coach is revoked at once. */
export async function createAdminSession(credentials: Credentials): Promise<SessionResponse> {
  const { data: session } = await publicApi.post<SessionResponse>('/auth/login', credentials);
  if (session.user.role === 'admin') return session;
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  await publicApi.post('/auth/logout', {}, { headers });
  throw new UserFacingError('The console is for admins. Members and coaches use the Sorrel app.');
}

/** Removes the tokens from this browser even when the server is unreachable. */
export async function signOut(): Promise<string> {
  await api.post('/auth/logout', {}).catch(() => undefined);
  sessionStore.clearSession();
  return "You're signed out.";
}

export async function changePassword({
  currentPassword,
  newPassword,
}: PasswordChange): Promise<string> {
  await api.put('/me/password', { currentPassword, newPassword });
  return 'Your password is changed.';
}
