import { createHmac } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { DAY_MS, getMonth, getUtcDate } from '@core/common/dates';

import { type FormRoute, sendConsentPage } from './consentPage';
import { LOCAL_CLIENT, type LocalAccount, type LocalAccounts } from './LocalAccounts';

const FOODS = [
  {
    meal: 'Breakfast',
    food_entry_name: 'Porridge with berries',
    food_entry_description: '1 bowl',
    calories: '310',
    protein: '11.20',
    carbohydrate: '52.04',
    fat: '6.50',
  },
  {
    meal: 'Other',
    food_entry_name: 'Almonds',
    food_entry_description: '28 g Almonds',
    calories: '164',
    protein: '6.03',
    carbohydrate: '6.10',
    fat: '14.16',
  },
];

function getTokenSecret(token: string): string {
  return `secret-${token}`;
}

function formatTokenResponse(token: string): string {
  return `oauth_token=${token}&oauth_token_secret=${getTokenSecret(token)}`;
}

function createError(code: number, message: string): object {
  return { error: { code: String(code), message } };
}

/** Written without the adapter's signing library, so that it checks how the adapter uses it. */
function hasValidSignature({ method, host, url, query, body }: FastifyRequest<FormRoute>): boolean {
  const { oauth_signature: signature, ...fields } = { ...query, ...body };
  const parameters = Object.keys(fields)
    .sort()
    .map((name) => `${name}=${encodeURIComponent(fields[name] ?? '')}`);
  const text = [method, `http://${host}${url.split('?')[0]}`, parameters.join('&')]
    .map(encodeURIComponent)
    .join('&');
  const key = `${LOCAL_CLIENT.clientSecret}&${fields.oauth_token ? getTokenSecret(fields.oauth_token) : ''}`;
  return signature === createHmac('sha1', key).update(text).digest('base64');
}

function createDiary(account: LocalAccount, epochDay: number): object {
  if (!account.listDates().includes(getUtcDate(epochDay * DAY_MS))) return { food_entries: null };
  const entries: object[] = FOODS.map((food, index) => ({
    ...food,
    food_entry_id: `${epochDay}${index}`,
    date_int: String(epochDay),
  })).filter((entry) => !account.deletedFoods.includes(entry.food_entry_name));
  if (account.fault === 'malformedRecord')
    entries.unshift({ ...entries[0], food_entry_id: `${epochDay}9`, calories: 'unknown' });
  return { food_entries: { food_entry: entries.length === 1 ? entries[0] : entries } };
}

function createMonthSummary(account: LocalAccount, epochDay: number): object {
  const day = account
    .listDates()
    .filter((date) => getMonth(date) === getMonth(getUtcDate(epochDay * DAY_MS)))
    .map((date) => ({ date_int: String(Date.parse(date) / DAY_MS) }));
  return { month: day.length > 0 ? { day } : {} };
}

export function registerFatSecret(app: FastifyInstance, accounts: LocalAccounts): void {
  const callbackUrlsByToken = new Map<string, string | undefined>();

  app.post<FormRoute>('/oauth/request_token', (request, reply) => {
    if (!hasValidSignature(request)) return reply.status(400).send('Invalid signature');
    const token = accounts.createCode();
    callbackUrlsByToken.set(token, request.body.oauth_callback);
    return `${formatTokenResponse(token)}&oauth_callback_confirmed=true`;
  });
  app.get<FormRoute>('/oauth/authorize', ({ query: { oauth_token: token = '' } }, reply) => {
    const url = `${callbackUrlsByToken.get(token)}?oauth_token=${token}`;
    return sendConsentPage(
      reply,
      'FatSecret',
      `${url}&oauth_verifier=${accounts.createCode()}`,
      url,
    );
  });
  app.get<FormRoute>('/oauth/access_token', (request, reply) => {
    if (!hasValidSignature(request)) return reply.status(400).send('Invalid signature');
    return formatTokenResponse(accounts.getAccount(request.query.oauth_verifier).exchangeCode());
  });
  app.get<FormRoute>('/rest/server.api', (request, reply) => {
    const { method, date, oauth_token: token = '' } = request.query;
    const account = accounts.getAccount(token);
    if (account.fault === 'outage') return reply.status(503).send('Service Unavailable');
    if (account.fault === 'rateLimit') return createError(11, 'Application request limit reached');
    if (account.fault === 'errorBody') return createError(20, 'System temporarily unavailable');
    if (!hasValidSignature(request)) return createError(8, 'Invalid signature');
    if (!account.acceptsAccessToken(token)) return createError(9, 'Invalid access token');
    if (method === 'food_entries.get_month.v2') return createMonthSummary(account, Number(date));
    if (method !== 'food_entries.get.v2') return createError(10, 'Unknown method');
    return createDiary(account, Number(date));
  });
}
