import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as z from 'zod';

import type { ListResponse } from '@core/common/api';

import { createSecret } from '../../accounts/secrets';
import type { ProviderClient } from '../configuration';
import {
  type FailureKind,
  type ProviderAdapter,
  ProviderError,
  type ProviderTokens,
} from './ProviderAdapter';

/** Ends a read whose provider never stops returning a cursor. */
const MAX_PAGE_COUNT = 100;

const providerHttpClient = axios.create({
  timeout: 10_000,
  maxContentLength: 16 * 1024 * 1024,
  maxRedirects: 0,
  validateStatus: null,
  headers: { Accept: 'application/json' },
});

/** A number, or the decimal string in which several providers send one. */
export const numericSchema = z.union([z.number(), z.string().min(1).pipe(z.coerce.number())]);

/** Resolves for every HTTP status. */
export function sendRequest(request: AxiosRequestConfig): Promise<AxiosResponse> {
  return providerHttpClient.request(request).catch((error: Error) => {
    throw new ProviderError('unavailable', error.message);
  });
}

/** Returns the body of a 2xx response. Throws the kind that `kindsByStatus` gives for any other. */
export function getResponseBody(
  { status, headers, data }: AxiosResponse,
  kindsByStatus: Record<number, FailureKind> = {},
): unknown {
  if (status < 300) return data;
  const kind = status === 429 ? 'rateLimited' : (kindsByStatus[status] ?? 'unavailable');
  const retryAfterSec = Number(headers['retry-after']) || 0;
  throw new ProviderError(kind, `The provider returned HTTP ${status}`, retryAfterSec * 1000);
}

export function createBearerHeader({ accessToken }: ProviderTokens): { Authorization: string } {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Parses each item separately, and returns null for a malformed one. An absent list is empty. */
export function parseItems<Item>(schema: z.ZodType<Item>, items: unknown): (Item | null)[] {
  return z.array(schema.nullable().catch(null)).parse(items || []);
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<ListResponse<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
    if (!cursor) return items;
  }
  throw new ProviderError('unavailable', `The provider returned over ${MAX_PAGE_COUNT} pages`);
}

/** Returns the first step of the OAuth 2.0 authorization code flow. */
export function createOAuth2Authorizer(
  client: ProviderClient,
  path: string,
  parameters: Record<string, string>,
): ProviderAdapter['createAuthorization'] {
  return async (callbackUrl) => {
    const state = createSecret();
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: client.clientId,
      redirect_uri: callbackUrl,
      state,
      ...parameters,
    });
    return { url: `${client.consentOrigin}${path}?${query}`, state };
  };
}
