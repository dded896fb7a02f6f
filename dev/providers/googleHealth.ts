import type { FastifyInstance, FastifyReply } from 'fastify';

import { getUtcDate } from '@core/common/dates';
import { getBearerToken } from '@server/accounts/routeAccess';
import { toCivilDate } from '@server/devices/adapters/googleHealthSamples';

import { type FormRoute, registerOAuth2Consent } from './consentPage';
import { DATA_TYPES } from './googleHealthData';
import { LOCAL_CLIENT, type LocalAccount, type LocalAccounts } from './LocalAccounts';
import { getSampleActivity } from './sampleData';

const PAGE_SIZE = 25;
const SCOPES = [
  'activity_and_fitness.readonly',
  'sleep.readonly',
  'nutrition.readonly',
  'health_metrics_and_measurements.readonly',
];

interface RollUpRoute {
  Body: { range: Record<'start' | 'end', { date: ReturnType<typeof toCivilDate> }> };
}

function sendError(reply: FastifyReply, code: number, status: string): FastifyReply {
  return reply.status(code).send({ error: { code, status, message: status } });
}

function registerApi(app: FastifyInstance, accounts: LocalAccounts): void {
  app.addHook('onRequest', async (request, reply) => {
    const token = getBearerToken(request);
    const account = accounts.getAccount(token);
    if (account.fault === 'outage') return sendError(reply, 503, 'UNAVAILABLE');
    if (account.fault === 'rateLimit') return sendError(reply, 429, 'RESOURCE_EXHAUSTED');
    if (account.fault === 'incomplete') return sendError(reply, 400, 'FAILED_PRECONDITION');
    if (!account.acceptsAccessToken(token)) return sendError(reply, 401, 'UNAUTHENTICATED');
  });
  app.get('/identity', (request) => ({
    healthUserId: accounts.getAccount(getBearerToken(request)).id,
  }));
  app.post<RollUpRoute>('/dataTypes/steps/dataPoints::dailyRollUp', (request) => {
    const { start, end } = request.body.range;
    const [from, endDate = ''] = [start, end].map(({ date }) =>
      getUtcDate(Date.UTC(date.year, date.month - 1, date.day)),
    );
    const rollupDataPoints = accounts
      .getAccount(getBearerToken(request))
      .listDates(from)
      .filter((date) => date < endDate)
      .map((date) => ({
        civilStartTime: { date: toCivilDate(date) },
        steps: { countSum: String(getSampleActivity(date).steps + 100) },
      }));
    return rollupDataPoints.length > 0 ? { rollupDataPoints } : {};
  });
  for (const { path, filterField, isDaily, createPoints } of DATA_TYPES) {
    app.get<FormRoute>(`/dataTypes/${path}`, (request, reply) => {
      const [, field, from] = /^(\S+) >= "(.+)"$/.exec(request.query.filter ?? '') ?? [];
      if (field !== filterField) return sendError(reply, 400, 'INVALID_ARGUMENT');
      const account = accounts.getAccount(getBearerToken(request));
      const points: object[] = (isDaily ? account.listDates(from) : account.listSundays(from))
        .reverse()
        .flatMap(createPoints);
      if (account.fault === 'malformedRecord') points.unshift({ exercise: { interval: {} } });
      if (points.length === 0) return {};
      const endIndex = Number(request.query.pageToken ?? 0) + PAGE_SIZE;
      return {
        dataPoints: points.slice(endIndex - PAGE_SIZE, endIndex),
        nextPageToken: endIndex < points.length ? String(endIndex) : '',
      };
    });
  }
}

function formatGrantedScopes({ declinedScopes }: LocalAccount): string {
  return SCOPES.filter((scope) => !declinedScopes.includes(scope))
    .map((scope) => `https://www.googleapis.com/auth/googlehealth.${scope}`)
    .join(' ');
}

export function registerGoogleHealth(app: FastifyInstance, accounts: LocalAccounts): void {
  registerOAuth2Consent(app, accounts, '/o/oauth2/v2/auth', 'Fitbit');
  app.post<FormRoute>('/token', ({ body }, reply) => {
    if (body.client_secret !== LOCAL_CLIENT.clientSecret)
      return reply.status(401).send({ error: 'invalid_client' });
    const account = accounts.getAccount(body.code ?? body.refresh_token);
    if (account.isRevoked) return reply.status(400).send({ error: 'invalid_grant' });
    const tokens =
      body.grant_type === 'refresh_token'
        ? { access_token: account.rotateToken() }
        : { access_token: account.exchangeCode(), refresh_token: account.id };
    return {
      ...tokens,
      token_type: 'Bearer',
      expires_in: 3599,
      scope: formatGrantedScopes(account),
    };
  });
  app.post<FormRoute>('/revoke', ({ body }) => {
    accounts.getAccount(body.token).isRevoked = true;
    return {};
  });
  void app.register(async (api) => registerApi(api, accounts), { prefix: '/v4/users/me' });
}
