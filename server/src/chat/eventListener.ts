import { RateLimiterMemory } from 'rate-limiter-flexible';
import type * as z from 'zod';

import { convertZodError } from '@core/common/api';

import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { ServerSocket } from '../realtime/socketServer';

/** The client chooses the arguments, so neither the payload nor the callback has a known type. */
type EventListener = (...eventArguments: unknown[]) => Promise<void>;

type ListenerFactory = <Request>(
  socket: ServerSocket,
  schema: z.ZodType<Request>,
  handleRequest: (request: Request) => Promise<object>,
) => EventListener;

const RATE_WINDOW_SEC = 60;

/**
 * Returns a factory of listeners that limit the rate per user, validate the payload and acknowledge
 * with the result or `{ error }`. The events of one socket run in the order of their arrival.
 */
export function createListenerFactory({ configuration, logger }: ServerContext): ListenerFactory {
  const points = configuration.rateLimits.requestsPerMinute;
  const rateLimiter = new RateLimiterMemory({ points, duration: RATE_WINDOW_SEC });
  const queueTails = new WeakMap<ServerSocket, Promise<object>>();

  async function countEvent(socket: ServerSocket): Promise<void> {
    await rateLimiter.consume(socket.data.principal.userId).catch(() => {
      const message = `A user can emit at most ${points} chat events per minute`;
      throw new RequestError(429, { code: 'rate_limited', message });
    });
  }

  function runInOrder(socket: ServerSocket, operation: () => Promise<object>): Promise<object> {
    const result = queueTails.get(socket)?.then(operation, operation) ?? operation();
    queueTails.set(socket, result);
    return result;
  }

  function createErrorResponse(err: unknown): object {
    if (err instanceof RequestError) return { error: err.body };
    logger.error({ err }, 'Chat event failed');
    return { error: { code: 'internal_error', message: 'The server failed to handle the event' } };
  }

  return (socket, schema, handleRequest) => {
    async function handlePayload(payload: unknown): Promise<object> {
      await countEvent(socket);
      const result = schema.safeParse(payload);
      if (!result.success) throw new RequestError(400, convertZodError(result.error));
      return runInOrder(socket, () => handleRequest(result.data));
    }

    return async (...eventArguments) => {
      const response = await handlePayload(eventArguments[0]).catch(createErrorResponse);
      const acknowledge = eventArguments.at(-1);
      if (typeof acknowledge === 'function') acknowledge(response);
    };
  };
}
