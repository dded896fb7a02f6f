import { type Column, getTableColumns, getTableName, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@core/sync/collections';

import { dailyMetrics, deviceLinks } from '../devices/tables';
import { mealEntries, nutritionTargets } from '../food/tables';
import { habitChecks, habits } from '../habits/tables';
import { badges, goals, measurements, progressPhotos } from '../progress/tables';
import {
  personalBests,
  planAssignments,
  scheduledWorkouts,
  workoutLogs,
  workoutOverrides,
} from '../training/tables';
import { checkIns, cycleEntries, intakes, pauses } from '../wellbeing/tables';

/** The type requires each table to have a column for every field of its record. */
const RECORD_TABLES: { [Name in CollectionName]: Table & { $inferSelect: RecordOf<Name> } } = {
  planAssignments,
  scheduledWorkouts,
  workoutOverrides,
  workoutLogs,
  personalBests,
  mealEntries,
  nutritionTargets,
  habits,
  habitChecks,
  measurements,
  goals,
  progressPhotos,
  badges,
  dailyMetrics,
  deviceLinks,
  pauses,
  intakes,
  checkIns,
  cycleEntries,
};

interface CollectionSql {
  tableName: string;
  /** The record's fields, with the names and formats that they have in the API. */
  selectList: string;
  upsertStatement: string;
}

function getColumnName(field: string): string {
  return `"${toSnakeCase(field)}"`;
}

function getWireExpression(field: string, column: Column): string {
  return column.getSQLType().startsWith('timestamp')
    ? `to_char(${getColumnName(field)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : getColumnName(field);
}

/** Upserts the rows in the JSON array `?`, if the CTE `counter` has a row. */
export function buildUpsertStatement(table: Table, keyFields: readonly string[]): string {
  const columns = Object.entries(getTableColumns(table));
  const fields = columns.map(([field]) => field);
  const columnDefinitions = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const valueNames = fields.filter((field) => !keyFields.includes(field)).map(getColumnName);
  return `
    insert into ${getTableName(table)} (${fields.map(getColumnName).join()})
    select records.* from counter, json_to_recordset(?) as records (${columnDefinitions.join()})
    on conflict (${keyFields.map(getColumnName).join()}) do update
    set ${valueNames.map((name) => `${name} = excluded.${name}`).join()}`;
}

function buildCollectionSql(collection: CollectionName): CollectionSql {
  const table: Table = RECORD_TABLES[collection];
  const wireColumns = Object.entries(getTableColumns(table))
    .filter(([field]) => field !== 'version')
    .map(([field, column]) => `${getWireExpression(field, column)} as "${field}"`);
  return {
    tableName: getTableName(table),
    selectList: wireColumns.join(),
    upsertStatement: buildUpsertStatement(table, ['memberId', 'id']),
  };
}

/** Built once from the table definitions, because building a query costs more than running it. */
export const COLLECTION_SQL = Object.fromEntries(
  COLLECTION_NAMES.map((collection) => [collection, buildCollectionSql(collection)]),
) as Record<CollectionName, CollectionSql>;
