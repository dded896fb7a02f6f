import { createHmac } from 'node:crypto';

import * as z from 'zod';

import { addDays, type DateRange, listDates } from '@core/common/dates';

import type { ProviderClient } from '../configuration';
import {
  type FailureKind,
  type ProviderAdapter,
  ProviderError,
  type ProviderTokens,
} from './ProviderAdapter';
import {
  createBearerHeader,
  createOAuth2Authorizer,
  fetchAllPages,
  getResponseBody,
  numericSchema,
  sendRequest,
} from './providerRequests';
import { createSampleList, type SampleList } from './SampleList';
import { parseMeasureGroups, SAMPLE_TYPES_BY_MEASURE } from './withingsSamples';

const AUTHENTICATION_STATUSES = [100, 101, 102, 200, 401];
const INVALID_PARAMETERS_STATUS = 503;
const RATE_LIMIT_STATUS = 601;

const envelopeSchema = z.object({
  status: z.number(),
  error: z.string().default(''),
  body: z.unknown().optional(),
});
const tokenSchema = z.object({
  userid: numericSchema,
  access_token: z.string(),
  refresh_token: z.string(),
});
const nonceSchema = z.object({ nonce: z.string() });
const pageSchema = z.object({
  measuregrps: z.unknown().optional(),
  more: z.coerce.boolean().optional(),
  offset: z.number().optional(),
});

function classifyFailure({ status, error }: z.infer<typeof envelopeSchema>): FailureKind {
  const isRefreshTokenInvalid =
    status === INVALID_PARAMETERS_STATUS && /refresh.token/i.test(error);
  if (isRefreshTokenInvalid || AUTHENTICATION_STATUSES.includes(status)) return 'unauthorized';
  return status === RATE_LIMIT_STATUS ? 'rateLimited' : 'unavailable';
}

/** Errors arrive with HTTP 200 and a non-zero `status`. */
async function postForm(
  url: string,
  fields: Record<string, string>,
  tokens?: ProviderTokens,
): Promise<unknown> {
  const response = await sendRequest({
    method: 'POST',
    url,
    headers: tokens && createBearerHeader(tokens),
    data: new URLSearchParams(fields),
  });
  const envelope = envelopeSchema.parse(getResponseBody(response));
  if (envelope.status === 0) return envelope.body;
  throw new ProviderError(classifyFailure(envelope), `Withings returned status ${envelope.status}`);
}

/** The signature covers the values of `fields` and `client_id`, ordered by field name. */
function signFields(
  client: ProviderClient,
  fields: Record<string, string>,
): Record<string, string> {
  const signedFields: Record<string, string> = { ...fields, client_id: client.clientId };
  const text = Object.keys(signedFields)
    .sort()
    .map((name) => signedFields[name])
    .join();
  return {
    ...signedFields,
    signature: createHmac('sha256', client.clientSecret).update(text).digest('hex'),
  };
}

async function requestTokens(
  client: ProviderClient,
  grant: Record<string, string>,
): Promise<ProviderTokens> {
  const fields = {
    action: 'requesttoken',
    client_id: client.clientId,
    client_secret: client.clientSecret,
    ...grant,
  };
  const body = tokenSchema.parse(await postForm(`${client.tokenOrigin}/v2/oauth2`, fields));
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token,
    userId: String(body.userid),
  };
}

async function fetchSamples(
  client: ProviderClient,
  tokens: ProviderTokens,
  range: DateRange,
  timezone: string,
): Promise<SampleList[]> {
  const fields = {
    action: 'getmeas',
    meastypes: Object.keys(SAMPLE_TYPES_BY_MEASURE).join(),
    category: '1',
    // East of UTC, `range.from` starts on the previous UTC date.
    lastupdate: String(Date.parse(addDays(range.from, -1)) / 1000),
  };
  const items = await fetchAllPages(async (offset) => {
    const page = pageSchema.parse(
      await postForm(
        `${client.apiOrigin}/measure`,
        offset ? { ...fields, offset } : fields,
        tokens,
      ),
    );
    return {
      items: parseMeasureGroups(page.measuregrps, timezone),
      nextCursor: page.more ? page.offset?.toString() : undefined,
    };
  });
  const types = Object.values(SAMPLE_TYPES_BY_MEASURE);
  return [createSampleList(items, { types, dates: listDates(range) })];
}

async function revokeAccess(
  client: ProviderClient,
  { userId = '' }: ProviderTokens,
): Promise<void> {
  const timestamp = String(Math.floor(Date.now() / 1000));
  const { nonce } = nonceSchema.parse(
    await postForm(
      `${client.tokenOrigin}/v2/signature`,
      signFields(client, { action: 'getnonce', timestamp }),
    ),
  );
  await postForm(`${client.tokenOrigin}/v2/oauth2`, {
    ...signFields(client, { action: 'revoke', nonce }),
    userid: userId,
  });
}

/** The Withings Public API. Every refresh rotates the refresh token. */
export function createWithingsAdapter(client: ProviderClient): ProviderAdapter {
  return {
    createAuthorization: createOAuth2Authorizer(client, '/oauth2_user/authorize2', {
      scope: 'user.metrics',
    }),
    exchangeCode: ({ code, callbackUrl }) =>
      requestTokens(client, { grant_type: 'authorization_code', code, redirect_uri: callbackUrl }),
    refreshTokens: ({ refreshToken = '' }) =>
      requestTokens(client, { grant_type: 'refresh_token', refresh_token: refreshToken }),
    fetchSamples: (tokens, range, timezone) => fetchSamples(client, tokens, range, timezone),
    revokeAccess: (tokens) => revokeAccess(client, tokens),
  };
}
