import axios, { type AxiosError, type AxiosInstance, isAxiosError } from 'axios';

import type { ListResponse } from '@core/common/api';

import { type Session, sessionStore } from './sessionStore';

const CLIENT_OPTIONS = { timeout: 30_000 };

/** Sends no access token and refreshes none. */
export const publicApi = axios.create(CLIENT_OPTIONS);

function isUnauthorized(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response?.status === 401;
}

/** Clears the session if the server refuses the token. A network failure keeps the session. */
async function refreshSession({ refreshToken }: Session): Promise<void> {
  // A sign-out or another tab's refresh can replace the session during the request.
  const isCurrentSession = (): boolean => sessionStore.getSession()?.refreshToken === refreshToken;
  try {
    const { data } = await publicApi.post<Session>('/auth/refresh', { refreshToken });
    if (isCurrentSession()) sessionStore.saveSession(data);
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
    if (isCurrentSession()) sessionStore.clearSession();
  }
}

function getAuthorization(): string {
  return `Bearer ${sessionStore.getSession()?.accessToken ?? ''}`;
}

/** Requests that receive 401 share one token refresh, and each is then retried once. */
function createAuthenticatedClient(): AxiosInstance {
  const client = axios.create(CLIENT_OPTIONS);
  let pendingRefresh: Promise<void> | undefined;

  client.interceptors.request.use((request) => {
    request.headers.setAuthorization(getAuthorization());
    return request;
  });
  client.interceptors.response.use(undefined, async (error: unknown) => {
    const session = sessionStore.getSession();
    if (!isUnauthorized(error) || !error.config || !session) throw error;
    const request = error.config;
    if (request.headers.Authorization === getAuthorization()) {
      pendingRefresh ??= refreshSession(session).finally(() => (pendingRefresh = undefined));
      await pendingRefresh;
    }
    if (!sessionStore.getSession()) throw error;
    request.headers.setAuthorization(getAuthorization());
    return publicApi.request(request);
  });
  return client;
}

export const api = createAuthenticatedClient();

export async function fetchJson<Body>(url: string, params?: object): Promise<Body> {
  return (await api.get<Body>(url, { params })).data;
}

export async function fetchItems<Item>(url: string): Promise<Item[]> {
  return (await fetchJson<ListResponse<Item>>(url)).items;
}
