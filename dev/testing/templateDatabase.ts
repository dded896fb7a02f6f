import { closeDatabase, openDatabase } from '@server/db/database';
import { migrateDatabase } from '@server/db/migrateDatabase';
import { createLogger } from '@server/logger';

import { createTemporaryDatabase, dropDatabase } from '../database';

/** Vitest's global setup. Migrates one database, which each test server then copies. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseUrl = await createTemporaryDatabase();
  const database = await openDatabase(databaseUrl, createLogger('error'));
  await migrateDatabase(database);
  await closeDatabase(database);
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}
