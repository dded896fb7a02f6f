import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';

import { CHILD_APPLICATION_NAME } from '@dev/testing/ServerProcess';

const CONNECTIONS_SQL = 'pg_stat_activity where datname = current_database()';
const CHILD_CONNECTIONS_SQL = `${CONNECTIONS_SQL} and application_name = '${CHILD_APPLICATION_NAME}'`;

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

/** Counts the statements that wait for a lock, by default on any connection to the database. */
export async function countBlockedStatements({ context }, connectionsSql = CONNECTIONS_SQL) {
  const { rowCount } = await context.database.execute(
    `select from ${connectionsSql} and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Resolves once at least `statementCount` statements of the child processes wait for a lock. */
export function waitForBlockedStatements(server, statementCount) {
  return expect
    .poll(() => countBlockedStatements(server, CHILD_CONNECTIONS_SQL))
    .toBeGreaterThanOrEqual(statementCount);
}

/** Terminates the connections of the child processes to the test server's database. */
export async function terminateConnections({ context }) {
  await context.database.execute(`select pg_terminate_backend(pid) from ${CHILD_CONNECTIONS_SQL}`);
}
