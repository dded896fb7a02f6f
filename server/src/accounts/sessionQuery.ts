import type { QueryResultRow } from 'pg';

import type { Database } from '../db/database';
import { PRINCIPAL_SQL, type UncheckedSession } from './principal';

type SessionQuery<Row> = (
  database: Database,
  session: UncheckedSession,
  values?: unknown[],
) => Promise<Row[]>;

/**
 * Prepares a statement that checks the session and runs `selectSql` in one round trip. `selectSql`
 * reads the caller from the relation `principal`, and `values` as the parameters from `$3` on.
 * A refused session gets no rows. Call `authorizeSession` then, which rejects with the reason.
 */
export function createSessionQuery<Row extends QueryResultRow>(
  name: string,
  selectSql: string,
): SessionQuery<Row> {
  // `limit 1` keeps the planner from merging the session's joins with those of `selectSql`.
  const text = `
    select result.* from (${PRINCIPAL_SQL} limit 1) principal, lateral (${selectSql}) result
    where principal.role = any($2)`;
  return async (database, { sessionId, allowedRoles }, values = []) => {
    const { rows } = await database.$client.query<Row>({
      name,
      text,
      values: [sessionId, allowedRoles, ...values],
    });
    return rows;
  };
}
