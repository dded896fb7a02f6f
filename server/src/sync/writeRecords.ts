import { COLLECTION_NAMES } from '@core/sync/collections';
import type { RecordSet } from '@core/sync/RecordSet';

import type { MemberScope } from './memberTransaction';
import { createMemberQuery } from './recordQueries';
import { COLLECTION_SQL } from './recordTables';

/** Another writer changed the member's records after `member.syncVersion` was read. */
export class VersionConflictError extends Error {}

/**
 * Stores each record under the member's next version. One statement locks her row, compares her
 * version and writes every collection, so it is atomic outside a transaction too.
 */
export async function writeVersionedRecords(
  { database, member }: MemberScope,
  changedRecords: RecordSet,
): Promise<void> {
  let version = member.syncVersion;
  const upserts = COLLECTION_NAMES.flatMap((collection) => {
    const rows = changedRecords
      .listIncludingDeleted(collection)
      .map((record) => ({ ...record, version: ++version }));
    if (rows.length === 0) return [];
    return { sql: `upsert_${collection} as (${COLLECTION_SQL[collection].upsertStatement})`, rows };
  });
  if (upserts.length === 0) return;

  const { rowCount } = await database.$client.query(
    createMemberQuery(member.id, {
      template: `
        with counter as (
          update users set sync_version = ? where id = $1 and sync_version = ? returning id
        ), ${upserts.map(({ sql }) => sql).join()}
        select from counter`,
      values: [version, member.syncVersion, ...upserts.map(({ rows }) => JSON.stringify(rows))],
      subqueryCount: upserts.length,
    }),
  );
  if (rowCount === 0)
    throw new VersionConflictError(`sync_version is no longer ${member.syncVersion}`);
  member.syncVersion = version;
}
