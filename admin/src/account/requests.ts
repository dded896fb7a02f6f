import type { AxiosRequestConfig } from 'axios';

import type { Credentials, PasswordChange, SessionResponse } from '@core/accounts/schemas';

import { api, publicApi } from '../lib/api';
import { UserFacingError } from '../lib/errors';
import { sessionStore } from '../lib/sessionStore';

const PASSWORD_CHANGED_MESSAGE = 'Your password is changed.';

function createAuthorizedConfig({ accessToken }: SessionResponse): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${accessToken}` } };
}

/** Signs in. The session of a member or coach is revoked at once. */
export async function createAdminSession(credentials: Credentials): Promise<SessionResponse> {
  const { data: session } = await publicApi.post<SessionResponse>('/auth/login', credentials);
  if (session.user.role === 'admin') return session;
  await publicApi.post('/auth/logout', {}, createAuthorizedConfig(session));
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
  return PASSWORD_CHANGED_MESSAGE;
}

export async function requestPasswordReset(email: string): Promise<void> {
  await publicApi.post('/auth/link/request', { email, purpose: 'resetPassword' });
}

/** Consumes the emailed `code`, and signs in once `newPassword` is stored. */
export async function resetPassword(code: string, newPassword: string): Promise<string> {
  const { data: session } = await publicApi.post<SessionResponse>('/auth/link/verify', { code });
  await publicApi.put('/me/password', { newPassword }, createAuthorizedConfig(session));
  sessionStore.saveSession(session);
  return PASSWORD_CHANGED_MESSAGE;
}
