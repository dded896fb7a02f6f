import { DAY_MS } from '@core/common/dates';

import type { ServerContext } from '../context';
import { runTransaction } from '../db/database';
import { removeUploadFiles } from './uploads';

/** Outlasts Undo, and a phone that goes offline between an upload and the push of its record. */
const GRACE_PERIOD_MS = 7 * DAY_MS;

interface ReferencingColumn {
  tableName: string;
  columnName: string;
  hasTombstones: boolean;
}

/** Lists each column with a foreign key to `media_files.path`. PostgreSQL quotes the names. */
const REFERENCING_COLUMNS_QUERY = `
  select conrelid::regclass::text as "tableName", quote_ident(source.attname) as "columnName",
    exists (select from pg_attribute where attrelid = conrelid and attname = 'deleted_at')
      as "hasTombstones"
  from pg_constraint
  join pg_attribute target on target.attrelid = confrelid and target.attname = 'path'
  join pg_attribute source on source.attrelid = conrelid
    and source.attnum = conkey[array_position(confkey, target.attnum)]
  where contype = 'f' and confrelid = 'media_files'::regclass`;

/** Returns an SQL condition that holds for a row of `media_files` that none of `columns` references. */
function buildUnreferencedCondition(
  columns: readonly ReferencingColumn[],
  { ignoresTombstones }: { ignoresTombstones: boolean },
): string {
  return columns
    .map(({ tableName, columnName, hasTombstones }) => {
      const liveFilter =
        ignoresTombstones && hasTombstones ? 'and referrer.deleted_at is null' : '';
      return `not exists (
        select from ${tableName} referrer
        where referrer.${columnName} = media_files.path ${liveFilter})`;
    })
    .join(' and ');
}

/** Marks the uploads without a live reference, and removes the files of those past the grace period. */
export async function purgeUnreferencedMedia(
  { configuration, database }: ServerContext,
  nowMs: number,
): Promise<void> {
  const { rows: columns } =
    await database.$client.query<ReferencingColumn>(REFERENCING_COLUMNS_QUERY);
  const isUnreferenced = buildUnreferencedCondition(columns, { ignoresTombstones: true });
  await database.$client.query(
    `update media_files set unreferenced_since = null
    where unreferenced_since is not null and purged_at is null and not (${isUnreferenced})`,
  );
  await database.$client.query(
    `update media_files set unreferenced_since = $1
    where unreferenced_since is null and ${isUnreferenced}`,
    [new Date(nowMs)],
  );
  // A failed removal rolls `purged_at` back, so the next run repeats it.
  await runTransaction(database, async (transaction) => {
    const { rows } = await transaction.$client.query<{ ownerId: string; path: string }>(
      `update media_files set purged_at = now()
      where purged_at is null and unreferenced_since <= $1 and ${isUnreferenced}
      returning owner_id as "ownerId", path`,
      [new Date(nowMs - GRACE_PERIOD_MS)],
    );
    for (const { ownerId, path } of rows) await removeUploadFiles(configuration, ownerId, path);
  });

  // Without the row, a record that arrives late is rejected, and its phone uploads the image again.
  await database.$client.query(
    `delete from media_files where purged_at is not null
    and ${buildUnreferencedCondition(columns, { ignoresTombstones: false })}`,
  );
}
