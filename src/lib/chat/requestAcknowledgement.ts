import type { EventResponse } from '@core/chat/events';

import type { AppSocket } from '@/services/socket';

import { AppError } from '../errors';

const ACK_TIMEOUT_MS = 10_000;

/**
 * Resolves to the result of the event that `emitEvent` emits. Rejects with the server's error, with
 * `ack_timeout`, or with `offline` when the socket is disconnected before the acknowledgement.
 */
export async function requestAcknowledgement<Result>(
  socket: AppSocket,
  emitEvent: (timedSocket: ReturnType<AppSocket['timeout']>) => Promise<EventResponse<Result>>,
): Promise<Result> {
  // A disconnected socket would buffer the event and emit it later, outside the queue's order.
  const response = socket.connected
    ? await emitEvent(socket.timeout(ACK_TIMEOUT_MS)).catch(() => null)
    : null;
  if (response?.error) throw new AppError(response.error);
  if (response) return response;
  throw new AppError(
    socket.connected
      ? { code: 'ack_timeout', message: `No acknowledgement arrived in ${ACK_TIMEOUT_MS} ms` }
      : { code: 'offline', message: 'The socket is disconnected' },
  );
}
