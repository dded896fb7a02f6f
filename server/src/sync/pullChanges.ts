import * as z from 'zod';

import { type Change, COLLECTION_NAMES } from '@core/sync/collections';
import type { PullResponse } from '@core/sync/protocol';

import type { Principal } from '../accounts/principal';
import type { Database } from '../db/database';
import { COLLECTION_SQL } from './recordTables';

export const PULL_PAGE_SIZE = 1000;

/** `<syncEpoch>.<version>`. Empty or absent for the first pull. */
export const pullCursorSchema = z
  .string()
  .regex(/^([0-9a-f-]{36}\.\d{1,9})?$/, 'must be the cursor of an earlier pull')
  .optional();

const PAGE_CLAUSE = `order by version limit ${PULL_PAGE_SIZE + 1}`;
const COLLECTION_PAGES = COLLECTION_NAMES.map(
  (collection) => `(${COLLECTION_SQL[collection].selectStatement} and version > $2 ${PAGE_CLAUSE})`,
);
const PULL_QUERY = {
  name: 'pull_changes',
  text: `${COLLECTION_PAGES.join(' union all ')} ${PAGE_CLAUSE}`,
};

type VersionedChange = Change & { version: number };

async function readPage(
  database: Database,
  memberId: string,
  afterVersion: number,
): Promise<VersionedChange[]> {
  const { rows } = await database.$client.query<VersionedChange>({
    ...PULL_QUERY,
    values: [memberId, afterVersion],
  });
  return rows;
}

export async function pullChanges(
  database: Database,
  { userId, syncEpoch, syncVersion }: Principal,
  cursor?: string,
): Promise<PullResponse> {
  const [cursorEpoch, cursorVersion] = cursor ? cursor.split('.') : [syncEpoch, '0'];
  const isReset = cursorEpoch !== syncEpoch || Number(cursorVersion) > syncVersion;
  const afterVersion = isReset ? 0 : Number(cursorVersion);

  const rows = afterVersion === syncVersion ? [] : await readPage(database, userId, afterVersion);
  const page = rows.slice(0, PULL_PAGE_SIZE);
  const lastVersion = page.at(-1)?.version ?? syncVersion;
  const hasMore = rows.length > page.length;
  return {
    changes: page.map(({ collection, record }) => ({ collection, record }) as Change),
    cursor: `${syncEpoch}.${lastVersion}`,
    hasMore,
    isReset,
    progress: hasMore ? Math.min(lastVersion / syncVersion, 1) : 1,
  };
}
