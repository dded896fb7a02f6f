import { randomUUID } from 'node:crypto';

import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import * as z from 'zod';

import { addDays, type DateRange } from '@core/common/dates';

import type { ProviderClient } from '../configuration';
import { activitySchema, nightSchema, parseExercises } from './polarSamples';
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
  parseItems,
  sendRequest,
} from './providerRequests';
import { createSampleList, type SampleList } from './SampleList';

const MAX_ACTIVITY_DAY_COUNT = 28;
const ALREADY_REGISTERED_STATUS = 409;

const tokenSchema = z.object({ access_token: z.string(), x_user_id: z.number() });
const nightsSchema = z.object({ nights: z.unknown().optional() });

/** Each header holds one number per limit window. Returns the longest wait of an exhausted window. */
function getRateLimitDelayMs({ headers }: AxiosResponse): number {
  const readNumbers = (name: string): number[] => String(headers[name]).split(',').map(Number);
  const usages = readNumbers('ratelimit-usage');
  const limits = readNumbers('ratelimit-limit');
  const delaysSec = readNumbers('ratelimit-reset').filter(
    (delaySec, index) => delaySec > 0 && Number(usages[index]) >= Number(limits[index]),
  );
  return Math.max(0, ...delaysSec) * 1000;
}

async function callApi(
  client: ProviderClient,
  tokens: ProviderTokens,
  request: AxiosRequestConfig,
): Promise<unknown> {
  const response = await sendRequest({
    baseURL: client.apiOrigin,
    headers: createBearerHeader(tokens),
    ...request,
  });
  if (response.status === ALREADY_REGISTERED_STATUS && request.method === 'POST') return null;
  if (response.status === 429)
    throw new ProviderError(
      'rateLimited',
      'Polar returned HTTP 429',
      getRateLimitDelayMs(response),
    );
  return getResponseBody(response, { 401: 'unauthorized', 403: 'accountIncomplete' });
}

async function exchangeCode(
  client: ProviderClient,
  { code, callbackUrl }: AuthorizationResult,
): Promise<ProviderTokens> {
  const response = await sendRequest({
    method: 'POST',
    url: `${client.tokenOrigin}/v2/oauth2/token`,
    auth: { username: client.clientId, password: client.clientSecret },
    data: new URLSearchParams({
      grant_type: 'authorization_code',
      code,
      redirect_uri: callbackUrl,
    }),
  });
  const body = tokenSchema.parse(getResponseBody(response));
  const tokens = { accessToken: body.access_token, userId: String(body.x_user_id) };
  // With a random member-id, a conflict can only mean that this Polar user is already registered.
  await callApi(client, tokens, {
    method: 'POST',
    url: '/v3/users',
    data: { 'member-id': randomUUID() },
  });
  return tokens;
}

async function fetchSamples(
  client: ProviderClient,
  tokens: ProviderTokens,
  range: DateRange,
): Promise<SampleList[]> {
  const exercises = await callApi(client, tokens, { url: '/v3/exercises' });
  const { nights } = nightsSchema.parse(
    (await callApi(client, tokens, { url: '/v3/users/sleep' })) || {},
  );
  const lists = [
    parseExercises(exercises, range.to),
    createSampleList(parseItems(nightSchema, nights)),
  ];
  for (let from = range.from; from <= range.to; from = addDays(from, MAX_ACTIVITY_DAY_COUNT)) {
    const lastDate = addDays(from, MAX_ACTIVITY_DAY_COUNT - 1);
    const params = { from, to: lastDate < range.to ? lastDate : range.to };
    const activities = await callApi(client, tokens, { url: '/v3/users/activities/', params });
    lists.push(createSampleList(parseItems(activitySchema, activities)));
  }
  return lists;
}

/** Polar AccessLink v3. */
export function createPolarAdapter(client: ProviderClient): ProviderAdapter {
  return {
    createAuthorization: createOAuth2Authorizer(client, '/oauth2/authorization', {
      scope: 'accesslink.read_all',
    }),
    exchangeCode: (result) => exchangeCode(client, result),
    fetchSamples: (tokens, range) => fetchSamples(client, tokens, range),
    async revokeAccess(tokens) {
      await callApi(client, tokens, { method: 'DELETE', url: `/v3/users/${tokens.userId}` });
    },
  };
}
