import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { SessionResponse, User } from '@core/accounts/schemas';

import { createUser } from '../testing/fixtures';

export const FIXED_LINK_CODE = 'dev-link-code';

interface FakeAccount {
  user: User;
  password: string;
}

interface FakeResponse {
  status: number;
  data: unknown;
}

function createErrorResponse(status: number, code: string, field?: string): FakeResponse {
  return {
    status,
    data: { error: { code, message: code, details: field ? [{ field, message: code }] : [] } },
  };
}

function createSessionResponse(account: FakeAccount | undefined, errorCode: string): FakeResponse {
  if (!account) return createErrorResponse(401, errorCode);
  const { user } = account;
  return {
    status: 200,
    data: { accessToken: user.id, refreshToken: user.id, user } satisfies SessionResponse,
  };
}

/**
 * An in-memory user table behind the account endpoints, for screen tests. `responses` answers
 * other requests by `METHOD /path`; any further request fails as it would offline.
 */
export function createFakeAccountsApi(
  accounts: FakeAccount[],
  responses: Record<string, unknown> = {},
): AxiosAdapter {
  let linkedAccount: FakeAccount | undefined;

  function handleRequest({
    method = 'get',
    url,
    data,
    headers,
  }: InternalAxiosRequestConfig): FakeResponse | null {
    const route = `${method.toUpperCase()} ${url}`;
    if (route in responses) return { status: 200, data: responses[route] };
    const body = typeof data === 'string' ? JSON.parse(data) : {};
    const account = accounts.find(({ user }) => user.email === body.email);
    const caller = accounts.find(({ user }) => headers.Authorization === `Bearer ${user.id}`);

    switch (route) {
      case 'POST /auth/signup':
        if (account) return createErrorResponse(409, 'email_taken', 'email');
        accounts.push({
          user: createUser({
            id: crypto.randomUUID(),
            email: body.email,
            name: '',
            birthDate: null,
          }),
          password: body.password,
        });
        return createSessionResponse(accounts.at(-1), 'unauthorized');
      case 'POST /auth/login':
        return createSessionResponse(
          account?.password === body.password ? account : undefined,
          'invalid_credentials',
        );
      case 'POST /auth/refresh':
        return createSessionResponse(
          accounts.find(({ user }) => user.id === body.refreshToken),
          'unauthorized',
        );
      case 'POST /auth/link/request':
        linkedAccount = account;
        return { status: 200, data: {} };
      case 'POST /auth/link/verify':
        return createSessionResponse(
          body.code === FIXED_LINK_CODE ? linkedAccount : undefined,
          'invalid_link',
        );
      case 'GET /me':
      case 'PATCH /me':
        if (!caller) return createErrorResponse(401, 'unauthorized');
        caller.user = { ...caller.user, ...body };
        return { status: 200, data: { user: caller.user } };
      default:
        return null;
    }
  }

  return async (config) => {
    const result = handleRequest(config);
    if (!result) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { ...result, statusText: '', headers: {}, config };
    if (response.status < 400) return response;
    throw new AxiosError(
      `Status ${response.status}`,
      AxiosError.ERR_BAD_REQUEST,
      config,
      null,
      response,
    );
  };
}
