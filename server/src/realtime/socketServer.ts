import type { Server as HttpServer } from 'node:http';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';

import type { ClientEvents, ServerEvents } from '@core/common/socketEvents';

import type { Principal } from '../accounts/principal';
import type { Database } from '../db/database';

interface SocketData {
  principal: Principal;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ServerSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

const MAX_EVENT_BYTES = 64 * 1024;

/** The PostgreSQL adapter carries events and disconnections between server processes. */
export function createSocketServer(
  httpServer: HttpServer,
  database: Database,
  logger: FastifyBaseLogger,
): SocketServer {
  return new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createAdapter(database.$client, {
      errorHandler: (err) => logger.warn({ err }, 'Socket adapter failed'),
    }),
  });
}
