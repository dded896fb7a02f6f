import { hash } from 'node:crypto';

import type { QueryConfig } from 'pg';

import type { DateRange } from '@core/common/dates';
import {
  type Change,
  type CollectionName,
  type RecordOf,
  selectRecords,
} from '@core/sync/collections';

import type { Queryable } from '../db/database';
import { COLLECTION_SQL } from './recordTables';

/** A connection keeps every prepared statement, and larger combinations rarely repeat. */
const MAX_PREPARED_SUBQUERY_COUNT = 7;

/** Hides the array's length. PostgreSQL would otherwise plan the statement again on every call. */
export const TEXT_ARRAY_PARAMETER = '(select ?::text[])::text[]';

/** Selects part of a collection. Each `?` in the constant `condition` binds one of `values`. */
export interface RecordSelection {
  collection: CollectionName;
  condition: string;
  values?: unknown[];
}

export function selectLiveRecords(collection: CollectionName): RecordSelection {
  return { collection, condition: 'deleted_at is null' };
}

export function selectDateRange(
  collection: CollectionName,
  { from, to }: DateRange,
): RecordSelection {
  return {
    collection,
    condition: 'deleted_at is null and date between ? and ?',
    values: [from, to],
  };
}

/** Includes tombstones. */
export function selectIds(collection: CollectionName, ids: readonly string[]): RecordSelection {
  // With an array of unknown length, the plan can filter all of the member's rows instead.
  return ids.length === 1
    ? { collection, condition: 'id = ?', values: [...ids] }
    : { collection, condition: `id = any(${TEXT_ARRAY_PARAMETER})`, values: [ids] };
}

/** Binds `memberId` to `$1` in `template`, and each of `values` to one `?`. */
export function createMemberQuery(
  memberId: string,
  {
    template,
    values,
    subqueryCount,
  }: { template: string; values: unknown[]; subqueryCount: number },
): QueryConfig {
  let parameterNumber = 1;
  const text = template.replaceAll('?', () => `$${++parameterNumber}`);
  const name = subqueryCount <= MAX_PREPARED_SUBQUERY_COUNT ? hash('sha1', text) : undefined;
  return { name, text, values: [memberId, ...values] };
}

/** One JSON array costs PostgreSQL and the driver less than a row for each record. */
function buildRecordArraySql({ collection, condition }: RecordSelection): string {
  const { selectList, tableName } = COLLECTION_SQL[collection];
  return `to_json(array(select record from (
    select ${selectList} from ${tableName} where member_id = $1 and (${condition})) as record))`;
}

/** Reads all `selections` of one member in one statement, and so from one snapshot. */
export async function readChanges(
  database: Queryable,
  memberId: string,
  selections: readonly RecordSelection[],
): Promise<Change[]> {
  if (selections.length === 0) return [];
  const query = createMemberQuery(memberId, {
    template: `select ${selections.map(buildRecordArraySql).join()}`,
    values: selections.flatMap((selection) => selection.values ?? []),
    subqueryCount: selections.length,
  });
  const { rows } = await database.$client.query<object[][]>({ rowMode: 'array', ...query });
  return selections.flatMap(({ collection }, index) =>
    (rows[0]?.[index] ?? []).map((record) => ({ collection, record }) as Change),
  );
}

export async function listRecords<Name extends CollectionName>(
  database: Queryable,
  memberId: string,
  collection: Name,
): Promise<RecordOf<Name>[]> {
  return selectRecords(
    await readChanges(database, memberId, [selectLiveRecords(collection)]),
    collection,
  );
}
