import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

import { SERVER_TIME_HEADER } from '@core/sync/protocol';

/** A JSON response loads and runs nothing, so helmet's other headers have no effect on it. */
const JSON_SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Built once. `@fastify/helmet` builds this middleware again for every request. */
const setHelmetHeaders = helmet({
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

/** An `onRequest` hook, so that a route can override these headers. */
export function setDefaultHeaders(
  _request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  reply.header(SERVER_TIME_HEADER, Date.now()).header('cache-control', 'no-store');
  done();
}

/** An `onSend` hook, because the headers depend on the content type. */
export function setSecurityHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  _payload: unknown,
  done: () => void,
): void {
  if (String(reply.getHeader('content-type')).startsWith('application/json')) {
    reply.headers(JSON_SECURITY_HEADERS);
    done();
  } else {
    setHelmetHeaders(request.raw, reply.raw, done);
  }
}
