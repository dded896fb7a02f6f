import { createListSchema } from '@core/common/api';
import { MINUTE_MS } from '@core/common/dates';
import { serverProviderSchema } from '@core/devices/providers';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { EMPTY_RESPONSE, MEMBER_ONLY } from '../http/routeOptions';
import { listConfiguredProviders } from './adapters';
import { providerParamsSchema, registerAuthorizationRoutes } from './authorizationRoutes';
import { syncGrant } from './syncGrant';
import { enqueueSyncJobs, registerSyncJobs } from './syncJobs';

/** Keeps one member from using up a quota that all members share. */
const MIN_MANUAL_SYNC_INTERVAL_MS = MINUTE_MS;

export async function registerDevices(app: App, context: ServerContext): Promise<void> {
  registerAuthorizationRoutes(app, context);

  app.get(
    '/devices/providers',
    {
      config: MEMBER_ONLY,
      schema: {
        summary: 'List the providers that the operator has configured',
        response: { 200: createListSchema(serverProviderSchema) },
      },
    },
    async () => ({ items: listConfiguredProviders(context.configuration) }),
  );

  app.post(
    '/devices/sync',
    {
      config: MEMBER_ONLY,
      schema: {
        summary: "Queue a read of the caller's providers",
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal }) => {
      await enqueueSyncJobs(context, principal.userId);
      return {};
    },
  );

  app.post(
    '/devices/:provider/sync',
    {
      config: MEMBER_ONLY,
      schema: {
        summary: 'Read one provider now. Its deviceLinks record holds the outcome',
        params: providerParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params }) => {
      await syncGrant(
        context,
        { ...params, memberId: principal.userId },
        MIN_MANUAL_SYNC_INTERVAL_MS,
      );
      return {};
    },
  );

  await registerSyncJobs(context);
}
