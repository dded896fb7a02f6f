import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

import { SERVER_TIME_HEADER } from '@core/sync/protocol';

/** Built once. `@fastify/helmet` builds this middleware again for every request. */
const setSecurityHeaders = helmet({
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

export function setResponseHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  reply.header(SERVER_TIME_HEADER, Date.now()).header('cache-control', 'no-store');
  setSecurityHeaders(request.raw, reply.raw, done);
}
