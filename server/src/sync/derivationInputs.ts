import { toSnakeCase } from 'drizzle-orm/casing';

import { addDays, getTrailingRange, type IsoDate } from '@core/common/dates';
import { getGoalMeasurementField } from '@core/progress/goals';
import { type Goal, MEASUREMENT_FIELDS, type MeasurementField } from '@core/progress/schemas';
import { type Change, type CollectionName, selectRecords } from '@core/sync/collections';
import { DEPENDENT_GOAL_TYPES, listAffectedGoals } from '@core/sync/deriveChanges';
import type { RecordReader } from '@core/sync/RecordSet';
import { getBestBadgeId, retainsBest } from '@core/training/personalBests';
import type { WorkoutLog } from '@core/training/schemas';

import {
  type RecordSelection,
  selectDateRange,
  selectIds,
  selectLiveRecords,
  TEXT_ARRAY_PARAMETER,
} from './recordQueries';
import { selectStreakInputs } from './streakInputs';

// `deriveChanges` reads from memory. These selections cover what it can read for a batch, and
// stay independent of the length of the member's history.

/** Selects the small collections that determine which history a batch needs. */
export function selectDerivationState(collections: readonly CollectionName[]): RecordSelection[] {
  const affectsGoals = collections.some((collection) => collection in DEPENDENT_GOAL_TYPES);
  return [
    ...(affectsGoals ? [selectLiveRecords('goals')] : []),
    ...(affectsGoals || collections.includes('goals') ? [selectLiveRecords('intakes')] : []),
    ...(collections.includes('workoutLogs') ? [selectLiveRecords('personalBests')] : []),
    ...(collections.includes('habitChecks') ? [selectLiveRecords('pauses')] : []),
  ];
}

/** Returns the exercises whose best set `logs` can change or remove in the log that holds it. */
function listAlteredBestIds(stored: RecordReader, logs: readonly WorkoutLog[]): string[] {
  const storedBestIds = stored
    .list('personalBests')
    .filter((best) => logs.some((log) => log.id === best.workoutLogId && !retainsBest(log, best)))
    .map(({ exerciseId }) => exerciseId);
  // A log that occurs twice in the batch can gain a best and then alter it.
  const repeatedSets = logs
    .filter((log) => logs.some((otherLog) => otherLog !== log && otherLog.id === log.id))
    .flatMap((log) => log.sets);
  return [...new Set([...storedBestIds, ...repeatedSets.map(({ exerciseId }) => exerciseId)])];
}

function selectExerciseLogs(exerciseIds: readonly string[]): RecordSelection {
  return {
    collection: 'workoutLogs',
    condition: 'deleted_at is null and sets @> any((select ?::jsonb[])::jsonb[])',
    values: [exerciseIds.map((exerciseId) => JSON.stringify([{ exerciseId }]))],
  };
}

function selectWorkoutInputs(stored: RecordReader, changes: readonly Change[]): RecordSelection[] {
  const logs = selectRecords(changes, 'workoutLogs');
  if (logs.length === 0) return [];
  const badgeIds = logs.flatMap((log) =>
    log.sets.map((set) => getBestBadgeId(log.id, set.exerciseId)),
  );
  const alteredBestIds = listAlteredBestIds(stored, logs);
  return [
    selectIds('badges', ['firstWorkout', ...new Set(badgeIds)]),
    ...(alteredBestIds.length > 0 ? [selectExerciseLogs(alteredBestIds)] : []),
  ];
}

function selectWindows(
  collection: CollectionName,
  dayCount: number,
  endDates: readonly IsoDate[],
): RecordSelection[] {
  return [...new Set(endDates)].map((date) =>
    selectDateRange(collection, getTrailingRange(date, dayCount)),
  );
}

/** Ignores `changedIds`, because the batch can remove them and they are in memory already. */
function selectLatestMeasurements(field: MeasurementField, changedIds: string[]): RecordSelection {
  const latestDate = `
    select date from measurements
    where member_id = $1 and deleted_at is null and not is_hidden
      and ${toSnakeCase(field)} is not null and id <> all(${TEXT_ARRAY_PARAMETER})
    order by date desc limit 1`;
  return {
    collection: 'measurements',
    condition: `deleted_at is null and date = (${latestDate})`,
    values: [changedIds],
  };
}

function selectGoalInputs(
  stored: RecordReader,
  changes: readonly Change[],
  today: IsoDate,
): RecordSelection[] {
  const goals = [...new Set(changes.flatMap((change) => listAffectedGoals(stored, change)))];
  const bodyGoals = goals.filter(getGoalMeasurementField);
  const fields = MEASUREMENT_FIELDS.filter((field) =>
    bodyGoals.some((goal) => getGoalMeasurementField(goal) === field),
  );
  const changedIds = selectRecords(changes, 'measurements').map(({ id }) => id);
  const listWindowEnds = (type: Goal['type']): IsoDate[] =>
    goals.filter((goal) => goal.type === type).flatMap((goal) => [today, goal.achievedOn ?? today]);
  return [
    ...fields.map((field) => selectLatestMeasurements(field, changedIds)),
    ...selectWindows(
      'measurements',
      1,
      bodyGoals.flatMap((goal) => goal.achievedOn ?? []),
    ),
    ...selectWindows(
      'dailyMetrics',
      7,
      listWindowEnds('steps').map((date) => addDays(date, -1)),
    ),
    ...selectWindows('workoutLogs', 7, listWindowEnds('workoutsPerWeek')),
  ];
}

/** `stored` must hold the records from `selectDerivationState`. */
export function selectDerivationHistory(
  stored: RecordReader,
  changes: readonly Change[],
  today: IsoDate,
): RecordSelection[] {
  return [
    ...selectWorkoutInputs(stored, changes),
    ...selectStreakInputs(stored, changes),
    ...selectGoalInputs(stored, changes, today),
  ];
}
