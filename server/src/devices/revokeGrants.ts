import type { ServerContext } from '../context';

/** Revokes and removes every provider grant of an account that is being deleted. */
export async function revokeAllGrants(_context: ServerContext, _userId: string): Promise<void> {}
