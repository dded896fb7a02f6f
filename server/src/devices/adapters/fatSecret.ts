import { createHmac } from 'node:crypto';

import OAuth from 'oauth-1.0a';
import * as z from 'zod';

import { DAY_MS, type IsoDate } from '@core/common/dates';

import type { ProviderClient } from '../configuration';
import { fetchDiary } from './fatSecretDiary';
import {
  type FailureKind,
  type ProviderAdapter,
  ProviderError,
  type ProviderTokens,
} from './ProviderAdapter';
import { getResponseBody, numericSchema, sendRequest } from './providerRequests';

const FAILURE_KINDS_BY_CODE: Record<number, FailureKind> = {
  9: 'unauthorized',
  11: 'rateLimited',
  12: 'rateLimited',
};

const tokenSchema = z.object({ oauth_token: z.string(), oauth_token_secret: z.string() });
const envelopeSchema = z.looseObject({ error: z.object({ code: numericSchema }).optional() });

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

async function callApi(
  client: ProviderClient,
  { accessToken, tokenSecret = '' }: ProviderTokens,
  method: string,
  date: IsoDate,
): Promise<unknown> {
  const body = await sendSignedRequest(client, {
    method: 'GET',
    url: `${client.apiOrigin}/rest/server.api`,
    data: { method, format: 'json', date: String(Date.parse(date) / DAY_MS) },
    token: { key: accessToken, secret: tokenSecret },
  });
  // Errors arrive with HTTP 200.
  const { error, ...result } = envelopeSchema.parse(body ?? {});
  if (error)
    throw new ProviderError(
      FAILURE_KINDS_BY_CODE[error.code] ?? 'unavailable',
      `FatSecret returned error code ${error.code}`,
    );
  return result;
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
    fetchSamples: (tokens, range) =>
      fetchDiary((method, date) => callApi(client, tokens, method, date), range),
  };
}
