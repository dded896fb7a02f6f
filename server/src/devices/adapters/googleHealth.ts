import type { AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { type DateRange, listDates } from '@core/common/dates';

import type { ProviderClient } from '../configuration';
import { TYPE_READERS } from './googleHealthReads';
import {
  type AuthorizationResult,
  type ProviderAdapter,
  ProviderError,
  type ProviderTokens,
} from './ProviderAdapter';
import {
  createBearerHeader,
  createOAuth2Authorizer,
  getResponseBody,
  sendRequest,
} from './providerRequests';
import { createSampleList, type SampleList } from './SampleList';

const tokenSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});

async function callApi(
  client: ProviderClient,
  tokens: ProviderTokens,
  request: AxiosRequestConfig,
): Promise<unknown> {
  const response = await sendRequest({
    baseURL: `${client.apiOrigin}/v4/users/me`,
    headers: createBearerHeader(tokens),
    ...request,
  });
  if (response.data?.error?.status === 'FAILED_PRECONDITION')
    throw new ProviderError('accountIncomplete', 'Google returned FAILED_PRECONDITION');
  return getResponseBody(response, {
    401: 'unauthorized',
    403: 'accountIncomplete',
    412: 'accountIncomplete',
  });
}

/** A field that the response omits keeps its value from `previousTokens`. */
async function requestTokens(
  client: ProviderClient,
  grant: Record<string, string>,
  previousTokens?: ProviderTokens,
): Promise<ProviderTokens> {
  const response = await sendRequest({
    method: 'POST',
    url: `${client.tokenOrigin}/token`,
    data: new URLSearchParams({
      client_id: client.clientId,
      client_secret: client.clientSecret,
      ...grant,
    }),
  });
  if (response.data?.error === 'invalid_grant')
    throw new ProviderError('unauthorized', 'Google returned invalid_grant');
  const body = tokenSchema.parse(getResponseBody(response));
  const scopes = body.scope?.split(' ');
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token ?? previousTokens?.refreshToken,
    skippedTypes: scopes
      ? TYPE_READERS.filter(({ scope }) => !scopes.includes(scope)).map(({ type }) => type)
      : previousTokens?.skippedTypes,
  };
}

async function exchangeCode(
  client: ProviderClient,
  { code, callbackUrl }: AuthorizationResult,
): Promise<ProviderTokens> {
  const tokens = await requestTokens(client, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: callbackUrl,
  });
  // Consent also succeeds for an account without a health profile, which this request refuses.
  await callApi(client, tokens, { url: '/identity' });
  return tokens;
}

async function fetchSamples(
  client: ProviderClient,
  tokens: ProviderTokens,
  range: DateRange,
): Promise<SampleList[]> {
  const lists: SampleList[] = [];
  for (const reader of TYPE_READERS) {
    if (tokens.skippedTypes?.includes(reader.type)) continue;
    const items = await reader.fetchItems((request) => callApi(client, tokens, request), range);
    lists.push(createSampleList(items, { types: [reader.type], dates: listDates(range) }));
  }
  return lists;
}

/** Fitbit devices, through the Google Health API v4. */
export function createGoogleHealthAdapter(client: ProviderClient): ProviderAdapter {
  return {
    createAuthorization: createOAuth2Authorizer(client, '/o/oauth2/v2/auth', {
      scope: [...new Set(TYPE_READERS.map(({ scope }) => scope))].join(' '),
      access_type: 'offline',
      prompt: 'consent',
    }),
    exchangeCode: (result) => exchangeCode(client, result),
    refreshTokens: (tokens) =>
      requestTokens(
        client,
        { grant_type: 'refresh_token', refresh_token: tokens.refreshToken ?? '' },
        tokens,
      ),
    fetchSamples: (tokens, range) => fetchSamples(client, tokens, range),
    async revokeAccess({ accessToken, refreshToken }) {
      const data = new URLSearchParams({ token: refreshToken ?? accessToken });
      getResponseBody(
        await sendRequest({ method: 'POST', url: `${client.tokenOrigin}/revoke`, data }),
      );
    },
  };
}
