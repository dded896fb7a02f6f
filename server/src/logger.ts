import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import pino, { type DestinationStream } from 'pino';

/** Keeps the innermost cause only: query errors quote their parameters, which are user data. */
function serializeError(error: Error): object {
  if (error.cause instanceof Error) return serializeError(error.cause);
  if (error instanceof DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    return { type: 'DatabaseError', code, table, column, constraint, routine };
  }
  return { type: error.name, message: error.message, stack: error.stack };
}

/** Logs the route pattern, because a URL can hold a link code, a signature or search text. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** A write per line would block the event loop on every request. pino also flushes on exit. */
function createBufferedStdout(): DestinationStream {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: 200 });
}

export function createLogger(
  level: string,
  destination: DestinationStream = createBufferedStdout(),
): FastifyBaseLogger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
