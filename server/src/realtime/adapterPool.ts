import type { Pool } from 'pg';

/** The adapter replaces a lost LISTEN connection, but neither releases it nor reports the gap. */
export function createAdapterPool(pool: Pool, onReconnect: () => void): Pool {
  let hasConnected = false;
  return {
    query: pool.query.bind(pool),
    async connect() {
      const client = await pool.connect();
      client.once('end', () => client.release(true));
      if (hasConnected) onReconnect();
      hasConnected = true;
      return client;
    },
  } as Pool;
}
