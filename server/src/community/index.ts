import type { ServerContext } from '../context';
import type { App } from '../http/createApp';

export async function registerCommunity(_app: App, _context: ServerContext): Promise<void> {}
