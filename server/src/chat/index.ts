import type { ServerContext } from '../context';
import type { App } from '../http/createApp';

export async function registerChat(_app: App, _context: ServerContext): Promise<void> {}
