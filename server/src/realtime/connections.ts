import { authenticateToken, authorizeSession } from '../accounts/principal';
import type { ServerContext } from '../context';
import { createForbiddenError, RequestError } from '../http/RequestError';
import { getSessionRoom, getUserRoom } from './signals';
import type { ServerSocket } from './socketServer';

async function authenticateSocket(context: ServerContext, socket: ServerSocket): Promise<void> {
  const { token } = socket.handshake.auth;
  const principal = await authenticateToken(context, typeof token === 'string' ? token : '');
  if (principal.role === 'watch') throw createForbiddenError('role watch cannot open a socket');
  socket.data.principal = principal;
}

/** Authenticates each handshake. A refused client receives the error code as the message. */
export function acceptConnections(context: ServerContext): void {
  context.sockets.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error) =>
        next(new Error(error instanceof RequestError ? error.body.code : 'internal_error')),
    );
  });
  context.sockets.on('connection', (socket) => {
    const { userId, sessionId, role } = socket.data.principal;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    // A session that ended during the handshake found no socket in its room to close.
    authorizeSession(context.database, { sessionId, allowedRoles: [role] }).catch(() =>
      socket.disconnect(true),
    );
  });
}
