import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import { DatabaseError, Pool, type PoolClient } from 'pg';

import { MINUTE_MS } from '@core/common/dates';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & { $client: PoolClient };
export type Queryable = Database | Transaction;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const KEEPALIVE_DELAY_SEC = 30;

const SESSION_SETTINGS = [
  // JIT compilation takes longer than any of the server's statements runs.
  'jit=off',
  // `Date` parses timestamps, and cannot read the offsets with seconds that some zones once had.
  'timezone=UTC',
  'datestyle=ISO',
  // Releases the locks of a process whose host has failed.
  `tcp_keepalives_idle=${KEEPALIVE_DELAY_SEC}`,
];

export function createConnectionError(
  databaseUrl: string,
  cause: Error & { code?: string },
): Error {
  const address = databaseUrl.replace(/^.*(@|\/\/)/, '').replace(/\?.*/, '');
  return new Error(
    `Cannot connect to PostgreSQL at ${address} (${cause.message || cause.code}). Start it or set DATABASE_URL.`,
  );
}

export async function openDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 10,
    connectionTimeoutMillis: 10_000,
    // A new connection must plan each prepared statement again.
    idleTimeoutMillis: 5 * MINUTE_MS,
    // The LISTEN connection sends nothing, so only a probe detects that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_SEC * 1000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  // Without these listeners, a dropped connection is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  await pool.query('select 1').catch((error: Error) => {
    throw createConnectionError(databaseUrl, error);
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** `Pool.end` drops the statements that wait for a connection, such as a last socket signal. */
export async function closeDatabase({ $client: pool }: Database): Promise<void> {
  // Connections are granted in order, so this statement starts after all of those.
  if (pool.waitingCount > 0) await Promise.allSettled([pool.query('select 1')]);
  await pool.end();
}

/** Unlike `database.transaction`, exposes the connection, which prepared statements need. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    const result = await operation(drizzle(client, DRIZZLE_OPTIONS));
    await client.query('commit');
    return result;
  } catch (error) {
    // A rollback fails only on a lost connection, which the pool discards. `error` has the reason.
    await client.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}

/** Returns the PostgreSQL error of class 23 (integrity constraint violation) behind `error`. */
export function getConstraintViolation(error: unknown): DatabaseError | null {
  if (error instanceof DatabaseError) return error.code?.startsWith('23') ? error : null;
  return error instanceof Error ? getConstraintViolation(error.cause) : null;
}
