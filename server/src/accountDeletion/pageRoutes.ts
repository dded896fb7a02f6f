import formBody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import * as z from 'zod';

import { emailSchema, linkVerificationSchema } from '@core/accounts/schemas';

import { consumeLinkCode } from '../accounts/linkCodes';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { classifyError } from '../http/errorHandler';
import { sendHtml } from '../http/htmlPage';
import { deleteAccount } from './deleteAccount';
import { requestDeletionLink } from './deletionLink';
import {
  renderConfirmationPage,
  renderDeletedPage,
  renderFailurePage,
  renderLinkSentPage,
  renderRequestPage,
} from './pages';

/** The pages on which an account is deleted without the app, as Google Play requires. */
export async function registerDeletionPages(app: App, context: ServerContext): Promise<void> {
  const config = { access: 'public' } as const;
  await app.register(formBody);
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, body } = classifyError(error, request);
    return sendHtml(reply.status(statusCode), renderFailurePage(body.code));
  });

  app.get(
    '/account/delete',
    { config, schema: { summary: 'Show the account deletion page' } },
    (_request, reply) => sendHtml(reply, renderRequestPage()),
  );

  app.post(
    '/account/delete',
    {
      config,
      schema: { summary: 'Email an account deletion link', body: z.object({ email: emailSchema }) },
    },
    async ({ body, ip }, reply) => {
      await requestDeletionLink(context, body.email, ip);
      return sendHtml(reply, renderLinkSentPage(body.email));
    },
  );

  app.get(
    '/account/delete/confirm',
    {
      config,
      schema: {
        summary: 'Show the deletion confirmation page',
        querystring: linkVerificationSchema,
      },
    },
    ({ query }, reply) => sendHtml(reply, renderConfirmationPage(query.code)),
  );

  app.post(
    '/account/delete/confirm',
    {
      config,
      schema: { summary: 'Delete the account of a link code', body: linkVerificationSchema },
    },
    async ({ body }, reply) => {
      const { userId } = await consumeLinkCode(context.database, body.code, ['deleteAccount']);
      await deleteAccount(context, userId);
      return sendHtml(reply, renderDeletedPage());
    },
  );
}
