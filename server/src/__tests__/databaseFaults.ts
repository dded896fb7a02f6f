import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';

import { CHILD_APPLICATION_NAME } from '@dev/testing/ServerProcess';

const CHILD_CONNECTIONS_SQL = `
  pg_stat_activity
  where datname = current_database() and application_name = '${CHILD_APPLICATION_NAME}'`;

/** Holds the locks of `statement` until the returned function is called or the test ends. */
export async function holdLocks({ context }, statement) {
  const client = new Client(context.configuration.databaseUrl);
  await client.connect();
  const releaseLock = () => client.end();
  onTestFinished(releaseLock);
  await client.query(`begin; ${statement}`);
  return releaseLock;
}

/** Blocks writes to `tableNames` until the returned function is called or the test ends. */
export function lockTables(server, tableNames) {
  return holdLocks(server, `lock table ${tableNames.join()} in share mode`);
}

/** Counts the statements of any process that wait for a lock in the test server's database. */
export async function countBlockedStatements({ context }) {
  const { rowCount } = await context.database.execute(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Resolves once at least `statementCount` statements of the child processes wait for a lock. */
export function waitForBlockedStatements({ context }, statementCount) {
  const query = `select from ${CHILD_CONNECTIONS_SQL} and wait_event_type = 'Lock'`;
  return expect
    .poll(async () => (await context.database.execute(query)).rowCount)
    .toBeGreaterThanOrEqual(statementCount);
}

/** Terminates the connections of the child processes to the test server's database. */
export async function terminateConnections({ context }) {
  await context.database.execute(`select pg_terminate_backend(pid) from ${CHILD_CONNECTIONS_SQL}`);
}
