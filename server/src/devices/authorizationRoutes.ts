import * as z from 'zod';

import {
  authorizationResponseSchema,
  linkRequestSchema,
  serverProviderSchema,
} from '@core/devices/providers';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { renderHtmlPage, renderLinkButton, sendHtml } from '../http/htmlPage';
import { EMPTY_RESPONSE, MEMBER_ONLY } from '../http/routeOptions';
import { completeAuthorization, createReturnUrl, startAuthorization } from './authorization';
import { revokeGrant } from './revokeGrants';
import { enqueueSyncJobs } from './syncJobs';

export const providerParamsSchema = z.object({ provider: serverProviderSchema });

const callbackValueSchema = z.string().max(1000).optional();
const callbackQuerySchema = z.object({
  state: callbackValueSchema,
  code: callbackValueSchema,
  oauth_token: callbackValueSchema,
  oauth_verifier: callbackValueSchema,
});

export function registerAuthorizationRoutes(app: App, context: ServerContext): void {
  app.post(
    '/devices/:provider/authorization',
    {
      config: MEMBER_ONLY,
      schema: {
        summary: "Get the URL of a provider's consent page",
        params: providerParamsSchema,
        response: { 200: authorizationResponseSchema },
      },
    },
    async ({ principal, params }) => ({
      url: await startAuthorization(context, { ...params, memberId: principal.userId }),
    }),
  );

  app.get(
    '/devices/:provider/callback',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Return from a consent page to the app, with a ticket if access was allowed',
        params: providerParamsSchema,
        querystring: callbackQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const { state = query.oauth_token, code = query.oauth_verifier } = query;
      const url = await createReturnUrl(
        context.configuration,
        params.provider,
        state && code ? { state, code } : null,
      );
      // A provider that checks the URL at registration sends no state and expects HTTP 200.
      return state
        ? reply.redirect(url)
        : sendHtml(
            reply,
            renderHtmlPage('Continue in the app', renderLinkButton('Open Sorrel', url)),
          );
    },
  );

  app.post(
    '/devices/:provider/link',
    {
      config: MEMBER_ONLY,
      schema: {
        summary:
          'Redeem the ticket of an authorization that the caller started, and queue the first import',
        params: providerParamsSchema,
        body: linkRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params, body }) => {
      await completeAuthorization(context, { ...params, memberId: principal.userId }, body.ticket);
      await enqueueSyncJobs(context, principal.userId);
      return {};
    },
  );

  app.delete(
    '/devices/:provider/link',
    {
      config: MEMBER_ONLY,
      schema: {
        summary: 'Disconnect a provider and keep its imports',
        params: providerParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params }) => {
      await revokeGrant(context, { ...params, memberId: principal.userId });
      return {};
    },
  );
}
