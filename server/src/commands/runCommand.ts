import { closeDatabase, type Database, openDatabase } from '../db/database';
import { migrateDatabase, runWithStartupLock } from '../db/migrateDatabase';
import { createLogger } from '../logger';
import { exitWithError } from '../process';

type Command = (database: Database, commandArguments: string[]) => Promise<void>;

async function executeCommand(command: Command): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is required');
  const database = await openDatabase(databaseUrl, createLogger('error'));
  await runWithStartupLock(database, () => migrateDatabase(database));
  await command(database, process.argv.slice(2));
  await closeDatabase(database);
}

/** Runs an operator command against the migrated database at `DATABASE_URL`. */
export function runCommand(command: Command): void {
  executeCommand(command).catch(exitWithError);
}
