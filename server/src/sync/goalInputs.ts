import { toSnakeCase } from 'drizzle-orm/casing';

import type { IsoDate } from '@core/common/dates';
import { getGoalMeasurementField } from '@core/progress/goals';
import {
  type Measurement,
  MEASUREMENT_FIELDS,
  type MeasurementField,
} from '@core/progress/schemas';
import { type Change, type CollectionName, selectRecords } from '@core/sync/collections';
import { DEPENDENT_GOAL_TYPES, listAffectedGoals } from '@core/sync/deriveChanges';
import type { RecordReader } from '@core/sync/RecordSet';

import { type RecordSelection, selectLiveRecords, TEXT_ARRAY_PARAMETER } from './recordQueries';

/** A goal's value on a date comes from the records that precede the date by these offsets. */
const GOAL_SOURCES = [
  { collection: 'workoutLogs', minOffsetDays: 0, maxOffsetDays: 6 },
  { collection: 'dailyMetrics', minOffsetDays: 1, maxOffsetDays: 7 },
  // The latest value can lie two days ahead of today after a move between time zones.
  { collection: 'measurements', minOffsetDays: -2, maxOffsetDays: 0 },
] as const;

type GoalSource = (typeof GOAL_SOURCES)[number];

/** Selects the records behind a goal's value on each date that `datesQuery` returns. */
function selectSourceRecords(
  { collection, minOffsetDays, maxOffsetDays }: GoalSource,
  datesQuery: string,
  values: unknown[],
): RecordSelection {
  return {
    collection,
    condition: `deleted_at is null and date = any(array(
      select value_date - generate_series(${minOffsetDays}, ${maxOffsetDays})
      from (${datesQuery}) as dates (value_date)))`,
    values,
  };
}

function selectDependentGoals(source: GoalSource, today: IsoDate): RecordSelection[] {
  const goalTypes = DEPENDENT_GOAL_TYPES[source.collection] ?? [];
  const condition = `deleted_at is null and type in (${goalTypes.map((type) => `'${type}'`).join()})`;
  const datesQuery = `
    select unnest(array[?::date, achieved_on]) from goals where member_id = $1 and ${condition}`;
  return [{ collection: 'goals', condition }, selectSourceRecords(source, datesQuery, [today])];
}

/** Selects the goals that depend on `collections`, with their sources for today and `achievedOn`. */
export function selectStoredGoals(
  collections: ReadonlySet<CollectionName>,
  today: IsoDate,
): RecordSelection[] {
  const canAffectBodyGoal = collections.has('measurements') || collections.has('goals');
  return [
    ...GOAL_SOURCES.filter(({ collection }) => collections.has(collection)).flatMap((source) =>
      selectDependentGoals(source, today),
    ),
    ...(canAffectBodyGoal ? [selectLiveRecords('intakes')] : []),
  ];
}

/** `selectStoredGoals` cannot know the dates of a goal that the batch itself saves. */
function selectSavedGoalSources(changes: readonly Change[], today: IsoDate): RecordSelection[] {
  const savedGoals = selectRecords(changes, 'goals');
  return GOAL_SOURCES.flatMap((source) => {
    const dates = savedGoals
      .filter(({ type }) => DEPENDENT_GOAL_TYPES[source.collection]?.includes(type))
      .flatMap(({ achievedOn }) => [today, achievedOn]);
    return dates.length === 0
      ? []
      : selectSourceRecords(source, `select unnest(${TEXT_ARRAY_PARAMETER})::date`, [dates]);
  });
}

/**
 * Selects the values of `field` back to the latest one that is certain to count: the batch leaves
 * it unchanged, and its date has no hidden entry, which also hides its duplicates.
 */
function selectLatestMeasurements(
  field: MeasurementField,
  changedMeasurements: readonly Measurement[],
): RecordSelection {
  const hasValue = `deleted_at is null and ${toSnakeCase(field)} is not null`;
  const latestDateQuery = `
    select date from measurements latest
    where member_id = $1 and ${hasValue}
      and id <> all(${TEXT_ARRAY_PARAMETER}) and date::text <> all(${TEXT_ARRAY_PARAMETER})
      and not (select bool_or(is_hidden) from measurements where member_id = $1 and date = latest.date)
    order by date desc limit 1`;
  return {
    collection: 'measurements',
    condition: `${hasValue} and date between coalesce((${latestDateQuery}), '-infinity') and 'infinity'`,
    values: [
      changedMeasurements.map(({ id }) => id),
      changedMeasurements.filter(({ isHidden }) => isHidden).map(({ date }) => date),
    ],
  };
}

/** True if the only change is a manual value of `field` for today, so no earlier value counts. */
function savesCurrentValue(
  changes: readonly Change[],
  field: MeasurementField,
  today: IsoDate,
): boolean {
  const [change] = changes;
  if (changes.length > 1 || change?.collection !== 'measurements') return false;
  const { date, deletedAt, isHidden, source, [field]: value } = change.record;
  return value !== null && date >= today && source === 'app' && deletedAt === null && !isHidden;
}

/** `stored` must hold the records from `selectStoredGoals`. */
export function selectGoalHistory(
  stored: RecordReader,
  changes: readonly Change[],
  today: IsoDate,
): RecordSelection[] {
  const goalFields = new Set(
    changes.flatMap((change) => listAffectedGoals(stored, change)).map(getGoalMeasurementField),
  );
  const fields = MEASUREMENT_FIELDS.filter(
    (field) => goalFields.has(field) && !savesCurrentValue(changes, field, today),
  );
  const measurements = selectRecords(changes, 'measurements');
  return [
    ...fields.map((field) => selectLatestMeasurements(field, measurements)),
    ...selectSavedGoalSources(changes, today),
  ];
}
