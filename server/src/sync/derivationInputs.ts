import { toSnakeCase } from 'drizzle-orm/casing';

import { addDays, getTrailingRange, type IsoDate, listDates } from '@core/common/dates';
import { STREAK_BADGE_LEVELS } from '@core/habits/streaks';
import { getGoalMeasurementField } from '@core/progress/goals';
import { type Goal, MEASUREMENT_FIELDS, type MeasurementField } from '@core/progress/schemas';
import { type Change, type CollectionName, selectRecords } from '@core/sync/collections';
import { DEPENDENT_GOAL_TYPES, listAffectedGoals } from '@core/sync/deriveChanges';
import type { RecordReader } from '@core/sync/RecordSet';

import { type RecordSelection, selectIds, selectLiveRecords } from './recordQueries';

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

function selectWorkoutInputs(stored: RecordReader, changes: readonly Change[]): RecordSelection[] {
  const logs = selectRecords(changes, 'workoutLogs');
  if (logs.length === 0) return [];
  const badgeIds = logs.flatMap((log) => log.sets.map((set) => `pb:${log.id}:${set.exerciseId}`));
  const logIds = new Set(logs.map((log) => log.id));
  const editsRecordHolder =
    logIds.size < logs.length ||
    stored.list('personalBests').some((best) => logIds.has(best.workoutLogId));
  return [
    selectIds('badges', ['firstWorkout', ...new Set(badgeIds)]),
    ...(editsRecordHolder ? [selectLiveRecords('workoutLogs')] : []),
  ];
}

function selectStreakInputs(changes: readonly Change[]): RecordSelection[] {
  const habitIds = [
    ...new Set(selectRecords(changes, 'habitChecks').map((check) => check.habitId)),
  ];
  if (habitIds.length === 0) return [];
  return [
    selectIds(
      'badges',
      habitIds.flatMap((habitId) =>
        STREAK_BADGE_LEVELS.map((level) => `streak${level}:${habitId}`),
      ),
    ),
    {
      collection: 'habitChecks',
      condition: 'habit_id = any(?) and done and deleted_at is null',
      values: [habitIds],
    },
  ];
}

function selectDates(collection: CollectionName, dates: readonly IsoDate[]): RecordSelection[] {
  return dates.length === 0
    ? []
    : [{ collection, condition: 'deleted_at is null and date = any(?)', values: [dates] }];
}

/** Each change can remove one measurement, so `rowCount` rows always include the next latest. */
function selectLatestMeasurements(field: MeasurementField, rowCount: number): RecordSelection {
  const latestDates = `
    select date from measurements
    where member_id = $1 and deleted_at is null and not is_hidden and ${toSnakeCase(field)} is not null
    order by date desc limit ?`;
  return {
    collection: 'measurements',
    condition: `deleted_at is null and date = any(array(${latestDates}))`,
    values: [rowCount],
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
  const listWindowDates = (type: Goal['type'], endOffsetDays: number): IsoDate[] =>
    goals
      .filter((goal) => goal.type === type)
      .flatMap((goal) => [today, goal.achievedOn ?? today])
      .flatMap((date) => listDates(getTrailingRange(addDays(date, endOffsetDays), 7)));
  return [
    ...fields.map((field) =>
      selectLatestMeasurements(field, selectRecords(changes, 'measurements').length + 1),
    ),
    ...selectDates(
      'measurements',
      bodyGoals.flatMap((goal) => goal.achievedOn ?? []),
    ),
    ...selectDates('dailyMetrics', listWindowDates('steps', -1)),
    ...selectDates('workoutLogs', listWindowDates('workoutsPerWeek', 0)),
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
    ...selectStreakInputs(changes),
    ...selectGoalInputs(stored, changes, today),
  ];
}
