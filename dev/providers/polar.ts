import type { FastifyInstance, FastifyRequest } from 'fastify';

import { type DateRange, isDateInRange, type IsoDate, listDates } from '@core/common/dates';
import { getBearerToken } from '@server/accounts/routeAccess';

import { type FormRoute, registerOAuth2Consent } from './consentPage';
import { LOCAL_CLIENT, type LocalAccount, type LocalAccounts } from './LocalAccounts';
import { getSampleActivity } from './sampleData';

const MAX_ACTIVITY_DAY_COUNT = 28;
const CLIENT_AUTHORIZATION = `Basic ${btoa(`${LOCAL_CLIENT.clientId}:${LOCAL_CLIENT.clientSecret}`)}`;
const RATE_LIMIT_HEADERS = {
  'RateLimit-Usage': '521, 900',
  'RateLimit-Limit': '520, 5100',
  'RateLimit-Reset': '840, 80000',
};

function createExercise(date: IsoDate): object {
  return {
    id: `E${date.replaceAll('-', '')}`,
    upload_time: `${date}T09:00:00.000Z`,
    start_time: `${date}T08:30:00`,
    start_time_utc_offset: 120,
    duration: 'PT1H4M10.5S',
    calories: 530,
    sport: 'OTHER',
    detailed_sport_info: 'TRAIL_RUNNING',
  };
}

function createNight(date: IsoDate): object {
  const lightSleepSec = getSampleActivity(date).sleepMin * 60 - 10_800;
  return {
    date,
    light_sleep: lightSleepSec,
    deep_sleep: 4800,
    rem_sleep: 5400,
    unrecognized_sleep_stage: 600,
    total_interruption_duration: 1500,
  };
}

function registerApi(app: FastifyInstance, accounts: LocalAccounts): void {
  const getCaller = (request: FastifyRequest): LocalAccount =>
    accounts.getAccount(getBearerToken(request));

  app.addHook('onRequest', async (request, reply) => {
    const account = getCaller(request);
    if (account.fault === 'outage') return reply.status(503).send();
    if (account.fault === 'rateLimit') return reply.status(429).headers(RATE_LIMIT_HEADERS).send();
    if (account.fault === 'incomplete') return reply.status(403).send();
    if (!account.acceptsAccessToken(getBearerToken(request))) return reply.status(401).send();
  });
  app.post<FormRoute>('/users', (request, reply) => {
    const account = getCaller(request);
    if (account.isRegistered) return reply.status(409).send();
    account.isRegistered = true;
    return { 'polar-user-id': Number(account.id), 'member-id': request.body['member-id'] };
  });
  app.delete<{ Params: Record<'id', string> }>('/users/:id', ({ params }, reply) => {
    accounts.getAccount(params.id).isRevoked = true;
    return reply.status(204).send();
  });
  app.get('/exercises', (request) => {
    const account = getCaller(request);
    const exercises = account.listSundays().map(createExercise);
    return account.fault === 'malformedRecord'
      ? [{ id: 'E0', start_time: 'unknown' }, ...exercises]
      : exercises;
  });
  app.get('/users/sleep', (request) => ({
    nights: getCaller(request).listDates().map(createNight),
  }));
  app.get<{ Querystring: DateRange }>('/users/activities/', (request, reply) => {
    if (listDates(request.query).length > MAX_ACTIVITY_DAY_COUNT) return reply.status(400).send();
    return getCaller(request)
      .listDates()
      .filter((date) => isDateInRange(date, request.query))
      .map((date) => ({
        start_time: `${date}T00:00`,
        end_time: `${date}T23:59:59`,
        steps: getSampleActivity(date).steps + 200,
      }));
  });
}

export function registerPolar(app: FastifyInstance, accounts: LocalAccounts): void {
  registerOAuth2Consent(app, accounts, '/oauth2/authorization', 'Polar');
  app.post<FormRoute>('/v2/oauth2/token', ({ body, headers }, reply) => {
    if (headers.authorization !== CLIENT_AUTHORIZATION)
      return reply.status(400).send({ error: 'invalid_client' });
    const account = accounts.getAccount(body.code);
    return {
      access_token: account.exchangeCode(),
      token_type: 'bearer',
      expires_in: 31_535_999,
      x_user_id: Number(account.id),
    };
  });
  void app.register(async (api) => registerApi(api, accounts), { prefix: '/v3' });
}
