import type { ServerContext } from '../context';

/** Makes every open app refetch the queries whose key starts with `resource`. */
export function broadcastResourceChanged({ sockets }: ServerContext, resource: string): void {
  sockets.emit('resource:changed', { resource });
}
