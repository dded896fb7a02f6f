import type { AppSocket } from '@/services/socket';

import type { TokenManager } from './TokenManager';

const REFUSAL_RETRY_DELAY_MS = 5000;

/**
 * Connects `socket` and returns a function that closes it. Socket.IO reconnects after a network
 * failure by itself, but not after the server refused or closed the connection.
 */
export function maintainConnection(socket: AppSocket, tokens: TokenManager): () => void {
  let isClosed = false;
  let hasRefreshedTokens = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const connectSocket = (): void => {
    if (!isClosed) socket.connect();
  };
  const scheduleRetry = (): void => {
    hasRefreshedTokens = false;
    if (!isClosed) retryTimer = setTimeout(connectSocket, REFUSAL_RETRY_DELAY_MS);
  };

  socket.on('connect', () => {
    hasRefreshedTokens = false;
  });
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    if (error.message !== 'unauthorized' || hasRefreshedTokens) return scheduleRetry();
    hasRefreshedTokens = true;
    tokens.refreshTokens().then(connectSocket, scheduleRetry);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') connectSocket();
  });
  connectSocket();

  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
