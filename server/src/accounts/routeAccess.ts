import type { FastifyRequest } from 'fastify';

import { errorResponseSchema } from '@core/common/api';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { verifyAccessToken } from './accessTokens';
import {
  authorizeSession,
  createInvalidTokenError,
  type Principal,
  type UncheckedSession,
} from './principal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The roles that may call the route. A route without it fails at startup. */
    access?: 'public' | readonly Principal['role'][];
    /** The handler checks `request.session` in its own statement, through `createSessionQuery`. */
    isSessionCheckDeferred?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: UncheckedSession;
    /** Set on every route that is not public and does not defer the session check. */
    principal: Principal;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** Enforces and documents `config.access` on each route that is registered afterwards. */
export function enforceRouteAccess(app: App, { configuration, database }: ServerContext): void {
  app.decorateRequest('session');
  app.decorateRequest('principal');
  app.addHook('onRoute', (route) => {
    const { access, isSessionCheckDeferred } = route.config ?? {};
    if (!access) throw new Error(`Route ${String(route.method)} ${route.url} has no config.access`);
    route.schema = {
      ...route.schema,
      response: { '4xx': errorResponseSchema, ...(route.schema?.response as object) },
    };
    if (access === 'public') return;

    const authorizeRequest = async (request: FastifyRequest): Promise<void> => {
      const sessionId = await verifyAccessToken(configuration, getBearerToken(request));
      if (!sessionId) throw createInvalidTokenError();
      request.session = { sessionId, allowedRoles: access };
      if (!isSessionCheckDeferred)
        request.principal = await authorizeSession(database, request.session);
    };
    if (isSessionCheckDeferred) {
      // As on other routes, status 401 or 403 takes precedence over a validation error.
      route.errorHandler = async (error, request) => {
        if (error.validation) await authorizeSession(database, request.session);
        throw error;
      };
    }
    route.schema.security = [{ accessToken: [...access] }];
    route.onRequest = [route.onRequest ?? [], authorizeRequest].flat();
  });
}
