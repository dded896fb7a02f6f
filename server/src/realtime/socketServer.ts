import type { Server as HttpServer } from 'node:http';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import { Server, type Socket } from 'socket.io';

import type { ClientEvents, ServerEvents } from '@core/common/socketEvents';

import type { Principal } from '../accounts/principal';
import type { Database } from '../db/database';
import { createAdapterPool } from './adapterPool';
import type { ChangedMember } from './RecordSignals';

interface InterProcessEvents {
  'records:changed': (members: ChangedMember[]) => void;
}

interface SocketData {
  principal: Principal;
}

export type SocketServer = Server<ClientEvents, ServerEvents, InterProcessEvents, SocketData>;
export type ServerSocket = Socket<ClientEvents, ServerEvents, InterProcessEvents, SocketData>;

const MAX_EVENT_BYTES = 64 * 1024;

/** The PostgreSQL adapter carries events and disconnections between server processes. */
export function createSocketServer(
  httpServer: HttpServer,
  database: Database,
  logger: FastifyBaseLogger,
): SocketServer {
  // Events from other processes were lost meanwhile. A new handshake authenticates and refreshes.
  const closeTransports = (): void => server.sockets.sockets.forEach(({ conn }) => conn.close());
  const server: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createAdapter(createAdapterPool(database.$client, closeTransports), {
      errorHandler: (err) => logger.warn({ err }, 'Socket adapter failed'),
    }),
  });
  return server;
}
