import type { FastifyRequest } from 'fastify';

import { errorResponseSchema } from '@core/common/api';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { createForbiddenError } from '../http/RequestError';
import { authenticateToken, type Principal } from './principal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The roles that may call the route. A route without it fails at startup. */
    access?: 'public' | readonly Principal['role'][];
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    principal: Principal;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** Enforces and documents `config.access` on each route that is registered afterwards. */
export function enforceRouteAccess(app: App, context: ServerContext): void {
  app.decorateRequest('principal');
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`Route ${String(route.method)} ${route.url} has no config.access`);
    route.schema = {
      ...route.schema,
      response: { '4xx': errorResponseSchema, ...(route.schema?.response as object) },
    };
    if (access === 'public') return;

    const authorizeRequest = async (request: FastifyRequest): Promise<void> => {
      request.principal = await authenticateToken(context, getBearerToken(request));
      const { role } = request.principal;
      if (!access.includes(role))
        throw createForbiddenError(`role ${role} cannot call ${route.url}`);
    };
    route.schema.security = [{ accessToken: [...access] }];
    route.onRequest = [route.onRequest ?? [], authorizeRequest].flat();
  });
}
