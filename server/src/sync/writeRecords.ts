import { COLLECTION_NAMES } from '@core/sync/collections';
import type { RecordReader, RecordSet } from '@core/sync/RecordSet';

import { logEstimates } from '../training/tables';
import { listChangedEstimates } from './logEstimates';
import type { MemberScope } from './memberTransaction';
import { createMemberQuery } from './recordQueries';
import { buildUpsertStatement, COLLECTION_SQL } from './recordTables';

/** Another writer changed the member's records after `member.syncVersion` was read. */
export class VersionConflictError extends Error {}

const ESTIMATE_UPSERT_STATEMENT = buildUpsertStatement(logEstimates, [
  'memberId',
  'logId',
  'exerciseId',
]);

/**
 * Stores each record under the member's next version. One statement locks her row, compares her
 * version and writes every table, so it is atomic outside a transaction too.
 */
export async function writeVersionedRecords(
  { database, member }: MemberScope,
  stored: RecordReader,
  changedRecords: RecordSet,
): Promise<void> {
  let version = member.syncVersion;
  const recordUpserts = COLLECTION_NAMES.map((collection) => ({
    statement: COLLECTION_SQL[collection].upsertStatement,
    rows: changedRecords
      .listIncludingDeleted(collection)
      .map((record) => ({ version: ++version, ...record })),
  }));
  const estimateUpsert = {
    statement: ESTIMATE_UPSERT_STATEMENT,
    rows: changedRecords
      .listIncludingDeleted('workoutLogs')
      .flatMap((log) => listChangedEstimates(stored, log)),
  };
  const upserts = [...recordUpserts, estimateUpsert].filter(({ rows }) => rows.length > 0);
  if (upserts.length === 0) return;

  const { rowCount } = await database.$client.query(
    createMemberQuery(member.id, {
      template: `
        with counter as (
          update users set sync_version = ? where id = $1 and sync_version = ? returning id
        ), ${upserts.map(({ statement }, index) => `upsert_${index} as (${statement})`).join()}
        select from counter`,
      values: [version, member.syncVersion, ...upserts.map(({ rows }) => JSON.stringify(rows))],
      subqueryCount: upserts.length,
    }),
  );
  if (rowCount === 0)
    throw new VersionConflictError(`sync_version is no longer ${member.syncVersion}`);
  member.syncVersion = version;
}
