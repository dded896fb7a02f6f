import * as z from 'zod';

import type { Change } from '@core/sync/collections';
import type { PullResponse } from '@core/sync/protocol';

import type { Principal } from '../accounts/principal';
import { MAX_INTEGER } from '../db/columns';
import type { Database } from '../db/database';
import { COLLECTION_SQL } from './recordTables';

export const PULL_PAGE_SIZE = 1000;

/** `<syncEpoch>.<version>`. Empty or absent for the first pull. */
export const pullCursorSchema = z
  .string()
  .regex(/^([0-9a-f-]{36}\.\d{1,9})?$/, 'must be the cursor of an earlier pull')
  .optional();

const VERSION_SUBQUERIES = Object.values(COLLECTION_SQL).map(
  ({ tableName }) => `(
    select version from ${tableName} where member_id = $1 and version > $2
    order by version limit ${PULL_PAGE_SIZE + 1})`,
);
const NEXT_PAGE_START_SQL = `
  ${VERSION_SUBQUERIES.join(' union all ')} order by version offset ${PULL_PAGE_SIZE} limit 1`;

const RECORD_SUBQUERIES = Object.entries(COLLECTION_SQL).map(
  ([collection, { selectList, tableName }]) => `
    select '${collection}' as collection, version, to_json(record) as record
    from ${tableName}, lateral (select ${selectList}) as record
    where member_id = $1 and version > $2 and version <= $3`,
);
const PAGE_SQL = `${RECORD_SUBQUERIES.join(' union all ')} order by version`;

type VersionedChange = Change & { version: number };

/**
 * Returns the last version of the page after `afterVersion`, or null if no page follows it. With a
 * `limit` in place of this bound, PostgreSQL would build the JSON of all later pages too.
 */
async function findPageEnd(
  database: Database,
  { userId, syncVersion }: Principal,
  afterVersion: number,
): Promise<number | null> {
  if (syncVersion - afterVersion <= PULL_PAGE_SIZE) return null;
  const { rows } = await database.$client.query<{ version: number }>({
    name: 'select_next_page_start',
    text: NEXT_PAGE_START_SQL,
    values: [userId, afterVersion],
  });
  return rows[0] ? rows[0].version - 1 : null;
}

async function readPage(
  database: Database,
  { userId, syncVersion }: Principal,
  afterVersion: number,
  endVersion: number | null,
): Promise<VersionedChange[]> {
  if (afterVersion === syncVersion) return [];
  const { rows } = await database.$client.query<VersionedChange>({
    name: 'pull_changes',
    text: PAGE_SQL,
    values: [userId, afterVersion, endVersion ?? MAX_INTEGER],
  });
  return rows;
}

export async function pullChanges(
  database: Database,
  principal: Principal,
  cursor?: string,
): Promise<PullResponse> {
  const { syncEpoch, syncVersion } = principal;
  const [cursorEpoch, cursorVersion] = cursor ? cursor.split('.') : [syncEpoch, '0'];
  const isReset = cursorEpoch !== syncEpoch || Number(cursorVersion) > syncVersion;
  const afterVersion = isReset ? 0 : Number(cursorVersion);

  const endVersion = await findPageEnd(database, principal, afterVersion);
  const page = await readPage(database, principal, afterVersion, endVersion);
  const lastVersion = endVersion ?? page.at(-1)?.version ?? syncVersion;
  const hasMore = endVersion !== null;
  return {
    changes: page.map(({ collection, record }) => ({ collection, record }) as Change),
    cursor: `${syncEpoch}.${lastVersion}`,
    hasMore,
    isReset,
    progress: hasMore ? Math.min(lastVersion / syncVersion, 1) : 1,
  };
}
