import path from 'node:path';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { SERVER_DIRECTORY } from '../paths';
import { type Database, runTransaction } from './database';

/** The advisory lock serializes processes that start at the same time. */
export async function migrateDatabase(database: Database): Promise<void> {
  await runTransaction(database, async (lockTransaction) => {
    await lockTransaction.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await migrate(database, { migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations') });
  });
}
