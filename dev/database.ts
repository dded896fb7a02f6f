import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { createConnectionError } from '@server/db/database';

/** Returns `DATABASE_URL` or the local default, optionally for another database on that server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(
    process.env.DATABASE_URL ??
      `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/sorrel_dev`,
  );
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(text: string, values?: unknown[]): Promise<unknown[]> {
  const connectionString = getDatabaseUrl('postgres');
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    throw createConnectionError(connectionString, error);
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runMaintenanceQuery(
    `create database ${escapeIdentifier(name)} encoding 'UTF8' template ${escapeIdentifier(templateName)}`,
  );
}

/** Returns the URL of a new database, which is empty or a copy of the one at `templateUrl`. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `sorrel_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name, templateUrl && getDatabaseName(templateUrl));
  return getDatabaseUrl(name);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const matches = await runMaintenanceQuery('select from pg_database where datname = $1', [name]);
  if (matches.length === 0) await createDatabase(name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
