import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { SERVER_DIRECTORY } from '../paths';
import { type Database, runTransaction } from './database';

/** Serializes processes that start at the same time, whose schema changes would deadlock. */
export function runWithStartupLock<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async ({ $client: lockClient }) => {
    await lockClient.query("select pg_advisory_xact_lock(hashtext('startup'))");
    return operation();
  });
}

/** Applies the pending migrations in one transaction. The caller holds the startup lock. */
export function migrateDatabase(database: Database): Promise<void> {
  return migrate(database, { migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations') });
}
