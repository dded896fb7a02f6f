import type { FastifyInstance, FastifyReply } from 'fastify';

import { renderHtmlPage, renderLinkButton, renderParagraph, sendHtml } from '@server/http/htmlPage';

import { LOCAL_CLIENT, type LocalAccounts } from './LocalAccounts';

export type Fields = Record<string, string | undefined>;

export interface FormRoute {
  Querystring: Fields;
  Body: Fields;
}

/** A phone follows the link into the app. The browser preview receives it from its frame. */
const RETURN_SCRIPT = `<script>
const url = location.href.replace(/^.*?\\/app\\//, 'sorrel://');
if (parent === window) location.replace(url);
else parent.postMessage(url, '*');
</script>`;

export function sendConsentPage(
  reply: FastifyReply,
  providerName: string,
  allowUrl: string,
  denyUrl: string,
): FastifyReply {
  const body = [
    renderParagraph(
      `This page stands in for ${providerName}. Allow gives Sorrel four weeks of sample data.`,
    ),
    renderLinkButton('Allow', allowUrl),
    renderLinkButton('Deny', denyUrl),
  ];
  return sendHtml(reply, renderHtmlPage(`Share your ${providerName} data?`, body.join('')));
}

export function registerOAuth2Consent(
  app: FastifyInstance,
  accounts: LocalAccounts,
  path: string,
  providerName: string,
): void {
  app.get<FormRoute>(path, ({ query }, reply) => {
    if (query.client_id !== LOCAL_CLIENT.clientId || query.response_type !== 'code' || !query.scope)
      return reply.status(400).send({ error: 'invalid_request' });
    const url = `${query.redirect_uri}?state=${query.state}`;
    return sendConsentPage(
      reply,
      providerName,
      `${url}&code=${accounts.createCode()}`,
      `${url}&error=access_denied`,
    );
  });
}

export function registerReturnPage(app: FastifyInstance): void {
  app.get('/app/*', (_request, reply) =>
    sendHtml(reply, renderHtmlPage('Returning to Sorrel', RETURN_SCRIPT)),
  );
}
