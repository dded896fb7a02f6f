import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../context';
import { compileSerializer } from './compileSerializer';
import { handleError } from './errorHandler';
import { createNotFoundError } from './RequestError';
import { RequestLogController } from './RequestLogController';
import { setDefaultHeaders, setSecurityHeaders } from './responseHeaders';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;

/** Creates the Fastify instance with the behaviour that all routes share. */
export async function createApp({ configuration, logger }: ServerDependencies): Promise<App> {
  const app = Fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: (_address, hopIndex) => hopIndex < configuration.trustedProxyCount,
    routerOptions: { maxParamLength: 400 },
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw createNotFoundError('route', `${request.method} ${request.url}`);
  });
  app.addHook('onRequest', setDefaultHeaders);
  app.addHook('onSend', setSecurityHeaders);

  await app.register(rateLimit, {
    max: configuration.rateLimits.requestsPerMinute,
    timeWindow: '1 minute',
    // Only a refused request receives these headers.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sorrel API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  return app;
}
