import { EventEmitter } from 'node:events';

import type { AppSocket } from '@/services/socket';

/** An in-process emitter in place of the Socket.IO client. It stays disconnected. */
export function createFakeSocket(): AppSocket {
  const socket = Object.assign(new EventEmitter(), {
    connected: false,
    connect: (): void => undefined,
    disconnect: (): void => undefined,
  });
  return socket as unknown as AppSocket;
}
