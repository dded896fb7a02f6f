import { createHmac, randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import type { FastifyInstance } from 'fastify';

import { getUtcDate, type IsoDate } from '@core/common/dates';
import { getBearerToken } from '@server/accounts/routeAccess';

import { type Fields, type FormRoute, registerOAuth2Consent } from './consentPage';
import { LOCAL_CLIENT, type LocalAccount, type LocalAccounts } from './LocalAccounts';

const PAGE_SIZE = 3;
const INVALID_SIGNATURE = { status: 503, error: 'Invalid Params: invalid signature' };

function hasValidSignature({ action, client_id, timestamp, nonce, signature }: Fields): boolean {
  const text = [action, client_id, timestamp ?? nonce].join();
  return signature === createHmac('sha256', LOCAL_CLIENT.clientSecret).update(text).digest('hex');
}

/** Returns the member's weigh-in, and one that the scale could not attribute to her. */
function createGroups(date: IsoDate): object[] {
  const epochSec = dayjs(`${date}T07:00`).unix();
  return [
    {
      grpid: epochSec,
      attrib: 0,
      date: epochSec,
      measures: [
        { type: 1, value: 65_800, unit: -3 },
        { type: 6, value: 280, unit: -1 },
      ],
    },
    { grpid: epochSec + 1, attrib: 1, date: epochSec, measures: [{ type: 1, value: 84, unit: 0 }] },
  ];
}

function createMeasurePage(account: LocalAccount, { lastupdate, offset }: Fields): object {
  const groups = account.listSundays(getUtcDate(Number(lastupdate) * 1000)).flatMap(createGroups);
  if (account.fault === 'malformedRecord') groups.unshift({ grpid: 1, measures: null });
  const endIndex = Number(offset ?? 0) + PAGE_SIZE;
  return {
    updatetime: dayjs().unix(),
    measuregrps: groups.slice(endIndex - PAGE_SIZE, endIndex),
    more: Number(endIndex < groups.length),
    offset: endIndex,
  };
}

function issueTokens(
  accounts: LocalAccounts,
  { client_secret, code, refresh_token }: Fields,
): object {
  if (client_secret !== LOCAL_CLIENT.clientSecret)
    return { status: 503, error: 'Invalid Params: invalid client id/secret' };
  const account = accounts.getAccount(code ?? refresh_token);
  if (refresh_token && !account.isCurrentToken(refresh_token))
    return { status: 503, error: 'Invalid Params: invalid refresh_token' };
  const token = code ? account.exchangeCode() : account.rotateToken();
  return {
    status: 0,
    body: {
      userid: Number(account.id),
      access_token: token,
      refresh_token: token,
      expires_in: 10_800,
      scope: 'user.metrics',
    },
  };
}

export function registerWithings(app: FastifyInstance, accounts: LocalAccounts): void {
  registerOAuth2Consent(app, accounts, '/oauth2_user/authorize2', 'Withings');
  app.post<FormRoute>('/v2/signature', ({ body }) =>
    hasValidSignature(body) ? { status: 0, body: { nonce: randomUUID() } } : INVALID_SIGNATURE,
  );
  app.post<FormRoute>('/v2/oauth2', ({ body }) => {
    if (body.action === 'requesttoken') return issueTokens(accounts, body);
    if (body.action !== 'revoke' || !hasValidSignature(body)) return INVALID_SIGNATURE;
    accounts.getAccount(body.userid).isRevoked = true;
    return { status: 0, body: {} };
  });
  app.post<FormRoute>('/measure', (request, reply) => {
    const token = getBearerToken(request);
    const account = accounts.getAccount(token);
    if (account.fault === 'outage') return reply.status(502).send('Bad Gateway');
    if (account.fault === 'rateLimit') return { status: 601, error: 'Too Many Requests' };
    if (account.fault === 'errorBody') return { status: 522, error: 'Timeout' };
    if (!account.acceptsAccessToken(token)) return { status: 401, error: 'invalid_token' };
    return { status: 0, body: createMeasurePage(account, request.body) };
  });
}
