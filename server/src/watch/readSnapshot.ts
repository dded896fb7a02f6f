import { inArray } from 'drizzle-orm';

import { addDays, type DateRange, listDates } from '@core/common/dates';
import { RecordSet } from '@core/sync/RecordSet';
import { createWatchDay } from '@core/watch/createWatchDay';
import { getLoggerSettings } from '@core/watch/loggerSettings';
import type { WatchSnapshot } from '@core/watch/snapshot';

import { getDateInTimezone } from '../accounts/timezones';
import { getUser } from '../accounts/users';
import type { Queryable } from '../db/database';
import { exercises } from '../exercises/tables';
import {
  readChanges,
  type RecordSelection,
  selectDateRange,
  selectLiveRecords,
} from '../sync/recordQueries';
import { findDayStartMs } from './findDayStartMs';

/** Bounds the logs that prefill a load which the prescription leaves open. */
const LOG_HISTORY_DAY_COUNT = 90;

const MOVED_IDS_QUERY = `
  select id from workout_overrides where member_id = $1 and moved_to_date between ? and ?`;
const WORKOUT_IDS_QUERY = `
  select id from scheduled_workouts where member_id = $1 and date between ? and ?
  union ${MOVED_IDS_QUERY}`;

function selectDayRecords(range: DateRange): RecordSelection[] {
  const { from, to } = range;
  const values = [from, to, from, to];
  return [
    { collection: 'scheduledWorkouts', condition: `id in (${WORKOUT_IDS_QUERY})`, values },
    { collection: 'workoutOverrides', condition: `id in (${WORKOUT_IDS_QUERY})`, values },
    { collection: 'workoutLogs', condition: `workout_id in (${WORKOUT_IDS_QUERY})`, values },
    selectDateRange('workoutLogs', { from: addDays(from, -LOG_HISTORY_DAY_COUNT), to }),
    selectLiveRecords('habits'),
    selectDateRange('habitChecks', range),
    selectDateRange('dailyMetrics', range),
    selectLiveRecords('pauses'),
  ];
}

async function readExerciseNames(
  database: Queryable,
  records: RecordSet,
): Promise<Map<string, string>> {
  const exerciseIds = records
    .list('scheduledWorkouts')
    .flatMap(({ items }) => items.map((item) => item.exerciseId));
  const rows = await database
    .select({ id: exercises.id, name: exercises.name })
    .from(exercises)
    .where(inArray(exercises.id, exerciseIds));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function readSnapshot(database: Queryable, memberId: string): Promise<WatchSnapshot> {
  const { timezone, units } = await getUser(database, memberId);
  const today = getDateInTimezone(timezone);
  const range = { from: today, to: addDays(today, 1) };
  const records = new RecordSet(await readChanges(database, memberId, selectDayRecords(range)));
  const source = { records, units, exerciseNamesById: await readExerciseNames(database, records) };
  const days = listDates(range).map((date) =>
    createWatchDay(source, {
      date,
      startsAtMs: findDayStartMs(date, timezone),
      endsAtMs: findDayStartMs(addDays(date, 1), timezone),
    }),
  );
  return { memberId, serverTimeMs: Date.now(), days, loggerSettings: getLoggerSettings(units) };
}
