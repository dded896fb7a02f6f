import type { ServerContext } from '../context';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function listUserRooms(userIds: readonly (string | null)[]): string[] {
  return userIds.filter((userId) => userId !== null).map(getUserRoom);
}

export function signalAccountChanged({ sockets }: ServerContext, userId: string): void {
  sockets.to(getUserRoom(userId)).emit('account:changed');
}

/** Makes the users' open apps refetch every query whose key starts with `resource`. */
export function signalResourceChanged(
  { sockets }: ServerContext,
  userIds: readonly (string | null)[],
  resource: string,
): void {
  const rooms = listUserRooms(userIds);
  // Socket.IO broadcasts to every socket when the room list is empty.
  if (rooms.length > 0) sockets.to(rooms).emit('resource:changed', { resource });
}
