import { io, type Socket } from 'socket.io-client';

import type { ClientEvents, ServerEvents } from '@core/common/socketEvents';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Returns a socket that has not connected yet. Each handshake calls `getAccessToken`. */
export type SocketFactory = (apiUrl: string, getAccessToken: () => string) => AppSocket;

export const createSocket: SocketFactory = (apiUrl, getAccessToken) =>
  io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (sendCredentials) => sendCredentials({ token: getAccessToken() }),
  });
