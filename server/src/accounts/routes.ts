import {
  linkRequestSchema,
  linkVerificationSchema,
  passwordChangeSchema,
  profileUpdateSchema,
  refreshRequestSchema,
  ROLES,
  sessionResponseSchema,
  signInRequestSchema,
  signUpRequestSchema,
  userResponseSchema,
} from '@core/accounts/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { sendHtml } from '../http/htmlPage';
import { EMPTY_RESPONSE } from '../http/routeOptions';
import { renderLinkPage } from './linkPage';
import { requestSignInLink, signInWithLink } from './linkSignIn';
import { changePassword, signInWithPassword, signUpMember } from './passwordSignIn';
import { updateProfile } from './profile';
import { getBearerToken } from './routeAccess';
import { endSessions, refreshSession } from './sessions';
import { getUser } from './users';

const SESSION_RESPONSE = { 200: sessionResponseSchema };
const USER_RESPONSE = { 200: userResponseSchema };

function registerSignInRoutes(app: App, context: ServerContext): void {
  const config = { access: 'public' } as const;

  app.post(
    '/auth/signup',
    {
      config,
      schema: {
        summary: 'Create a member account',
        body: signUpRequestSchema,
        response: SESSION_RESPONSE,
      },
    },
    ({ body, ip }) => signUpMember(context, body, ip),
  );

  app.post(
    '/auth/login',
    {
      config,
      schema: {
        summary: 'Sign in with a password',
        body: signInRequestSchema,
        response: SESSION_RESPONSE,
      },
    },
    ({ body, ip }) => signInWithPassword(context, body, ip),
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Rotate the tokens',
        description: 'The response to a watch has no user.',
        body: refreshRequestSchema,
        response: { 200: sessionResponseSchema.partial({ user: true }) },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post(
    '/auth/link/request',
    {
      config,
      schema: {
        summary: 'Email a single-use link',
        body: linkRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ body, ip }) => {
      await requestSignInLink(context, body, ip);
      return {};
    },
  );

  app.get(
    '/auth/link',
    {
      config,
      schema: {
        summary: 'Show the page that opens a link in the app',
        querystring: linkVerificationSchema,
      },
    },
    ({ query }, reply) => sendHtml(reply, renderLinkPage(query.code)),
  );

  app.post(
    '/auth/link/verify',
    {
      config,
      schema: {
        summary: 'Sign in with a link code',
        body: linkVerificationSchema,
        response: SESSION_RESPONSE,
      },
    },
    (request) => signInWithLink(context, request.body.code, getBearerToken(request)),
  );
}

function registerOwnAccountRoutes(app: App, context: ServerContext): void {
  const config = { access: ROLES };

  app.post(
    '/auth/logout',
    { config, schema: { summary: 'End this session', response: EMPTY_RESPONSE } },
    async ({ principal }) => {
      await endSessions(context, principal);
      return {};
    },
  );

  app.get(
    '/me',
    { config, schema: { summary: 'Read the profile', response: USER_RESPONSE } },
    async ({ principal }) => ({
      user: await getUser(context.database, principal.userId),
    }),
  );

  app.patch(
    '/me',
    {
      config,
      schema: {
        summary: 'Change profile fields',
        body: profileUpdateSchema,
        response: USER_RESPONSE,
      },
    },
    async ({ principal, body }) => ({ user: await updateProfile(context, principal.userId, body) }),
  );

  app.put(
    '/me/password',
    {
      config,
      schema: {
        summary: 'Choose or change the password',
        body: passwordChangeSchema,
        response: USER_RESPONSE,
      },
    },
    async ({ principal, body, ip }) => ({
      user: await changePassword(context, principal, body, ip),
    }),
  );
}

export function registerAccountRoutes(app: App, context: ServerContext): void {
  registerSignInRoutes(app, context);
  registerOwnAccountRoutes(app, context);
}
