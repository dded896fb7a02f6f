import * as z from 'zod';

import { operatorSchema } from '@core/accounts/operator';

import type { ServerContext } from '../context';
import type { App } from './createApp';
import { RequestError } from './RequestError';

export function registerSystemRoutes(app: App, { configuration, database }: ServerContext): void {
  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Check that the server reaches its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.$client.query('select 1').catch(() => {
        throw new RequestError(503, {
          code: 'database_unavailable',
          message: 'The database is unreachable',
        });
      });
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/operator',
    {
      config: { access: 'public' },
      schema: { summary: "Read the operator's contact details", response: { 200: operatorSchema } },
    },
    () => ({
      supportEmail: configuration.supportEmail,
      privacyPolicyUrl: configuration.privacyPolicyUrl,
    }),
  );

  app.get(
    '/privacy-policy',
    { config: { access: 'public' }, schema: { hide: true } },
    (_request, reply) => reply.redirect(configuration.privacyPolicyUrl),
  );

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
