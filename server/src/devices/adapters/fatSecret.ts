import { createHmac } from 'node:crypto';

import OAuth from 'oauth-1.0a';
import * as z from 'zod';

import { DAY_MS, type IsoDate, listDates } from '@core/common/dates';
import type { HealthSample } from '@core/devices/samples';
import { MEAL_SLOTS } from '@core/food/schemas';

import type { ProviderClient } from '../configuration';
import {
  type FailureKind,
  type ProviderAdapter,
  ProviderError,
  type ProviderTokens,
} from './ProviderAdapter';
import { getResponseBody, numericSchema, parseItems, sendRequest } from './providerRequests';

const FAILURE_KINDS_BY_CODE: Record<number, FailureKind> = {
  9: 'unauthorized',
  11: 'rateLimited',
  12: 'rateLimited',
};

const tokenSchema = z.object({ oauth_token: z.string(), oauth_token_secret: z.string() });
const diarySchema = z.object({
  error: z.object({ code: numericSchema }).optional(),
  food_entries: z.object({ food_entry: z.unknown().optional() }).nullish(),
});
const entrySchema = z.object({
  food_entry_id: z.union([z.string(), z.int()]),
  food_entry_name: z.string(),
  food_entry_description: z.string().default(''),
  meal: z.string().toLowerCase(),
  calories: numericSchema,
  protein: numericSchema.default(0),
  carbohydrate: numericSchema.default(0),
  fat: numericSchema.default(0),
});

interface SignedRequest {
  method: 'GET' | 'POST';
  url: string;
  data: Record<string, string>;
  token?: OAuth.Token;
}

async function sendSignedRequest(
  client: ProviderClient,
  { method, url, data, token }: SignedRequest,
): Promise<unknown> {
  const signer = new OAuth({
    consumer: { key: client.clientId, secret: client.clientSecret },
    signature_method: 'HMAC-SHA1',
    hash_function: (text, key) => createHmac('sha1', key).update(text).digest('base64'),
  });
  const parameters = new URLSearchParams(data);
  for (const [name, value] of Object.entries(signer.authorize({ method, url, data }, token)))
    parameters.set(name, String(value));
  return getResponseBody(
    await sendRequest(
      method === 'GET' ? { url, params: parameters } : { method, url, data: parameters },
    ),
  );
}

async function requestToken(client: ProviderClient, request: SignedRequest): Promise<OAuth.Token> {
  const form = new URLSearchParams(String(await sendSignedRequest(client, request)));
  const body = tokenSchema.parse(Object.fromEntries(form));
  return { key: body.oauth_token, secret: body.oauth_token_secret };
}

async function fetchDiary(
  client: ProviderClient,
  { accessToken, tokenSecret = '' }: ProviderTokens,
  date: IsoDate,
): Promise<HealthSample[]> {
  const body = await sendSignedRequest(client, {
    method: 'GET',
    url: `${client.apiOrigin}/rest/server.api`,
    data: {
      method: 'food_entries.get.v2',
      format: 'json',
      date: String(Date.parse(date) / DAY_MS),
    },
    token: { key: accessToken, secret: tokenSecret },
  });
  // Errors arrive with HTTP 200.
  const { error, food_entries } = diarySchema.parse(body);
  if (error)
    throw new ProviderError(
      FAILURE_KINDS_BY_CODE[error.code] ?? 'unavailable',
      `FatSecret returned error code ${error.code}`,
    );
  return parseItems(entrySchema, food_entries?.food_entry).map((entry) => ({
    type: 'meals',
    externalId: String(entry.food_entry_id),
    date,
    slot: MEAL_SLOTS.find((slot) => slot === entry.meal) ?? 'snack',
    name: entry.food_entry_name,
    portion: entry.food_entry_description,
    kcal: entry.calories,
    proteinG: entry.protein,
    carbsG: entry.carbohydrate,
    fatG: entry.fat,
  }));
}

/** The FatSecret Platform API with three-legged OAuth 1.0, whose request token serves as the state. */
export function createFatSecretAdapter(client: ProviderClient): ProviderAdapter {
  return {
    async createAuthorization(callbackUrl) {
      const { key, secret } = await requestToken(client, {
        method: 'POST',
        url: `${client.tokenOrigin}/oauth/request_token`,
        data: { oauth_callback: callbackUrl },
      });
      const url = `${client.consentOrigin}/oauth/authorize?oauth_token=${encodeURIComponent(key)}`;
      return { url, state: key, requestSecret: secret };
    },
    async exchangeCode({ state, code, requestSecret = '' }) {
      const { key, secret } = await requestToken(client, {
        method: 'GET',
        url: `${client.tokenOrigin}/oauth/access_token`,
        data: { oauth_verifier: code },
        token: { key: state, secret: requestSecret },
      });
      return { accessToken: key, tokenSecret: secret };
    },
    async fetchSamples(tokens, range) {
      const samples: HealthSample[] = [];
      for (const date of listDates(range))
        samples.push(...(await fetchDiary(client, tokens, date)));
      return samples;
    },
  };
}
