import { hash } from 'node:crypto';

import type { DateRange } from '@core/common/dates';
import {
  type Change,
  type CollectionName,
  type RecordOf,
  selectRecords,
} from '@core/sync/collections';
import type { DatedCollectionName } from '@core/sync/RecordSet';

import type { Queryable } from '../db/database';
import { COLLECTION_SQL } from './recordTables';

/** A connection keeps every prepared statement, and larger combinations rarely repeat. */
const MAX_PREPARED_SELECTION_COUNT = 5;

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
  return { collection, condition: 'id = any(?)', values: [ids] };
}

/** Reads all `selections` of one member in one statement, and so from one snapshot. */
export async function readChanges(
  database: Queryable,
  memberId: string,
  selections: readonly RecordSelection[],
): Promise<Change[]> {
  if (selections.length === 0) return [];
  let parameterNumber = 1;
  const text = selections
    .map(
      ({ collection, condition }) =>
        `(${COLLECTION_SQL[collection].selectStatement} and (${condition}))`,
    )
    .join(' union all ')
    .replaceAll('?', () => `$${++parameterNumber}`);
  const values = [memberId, ...selections.flatMap((selection) => selection.values ?? [])];
  const name = selections.length <= MAX_PREPARED_SELECTION_COUNT ? hash('sha1', text) : undefined;
  const { rows } = await database.$client.query<Change>({ name, text, values });
  return rows.map(({ collection, record }) => ({ collection, record }) as Change);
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

export async function listRecordsInRange<Name extends DatedCollectionName>(
  database: Queryable,
  memberId: string,
  collection: Name,
  range: DateRange,
): Promise<RecordOf<Name>[]> {
  return selectRecords(
    await readChanges(database, memberId, [selectDateRange(collection, range)]),
    collection,
  );
}
