import type { IsoDate } from '../common/dates';
import { getDailyMetricSeries } from '../devices/dailyMetrics';
import { listScheduledHabits } from '../habits/dayStatus';
import { getHabitCheckId } from '../habits/schemas';
import { isHabitDone } from '../habits/streaks';
import type { RecordReader } from '../sync/RecordSet';
import { readSchedule } from '../training/readSchedule';
import { isPausedOn } from '../wellbeing/pauses';
import { listWatchSets, type WatchSource } from './listWatchSets';
import type { WatchDay, WatchWorkout } from './snapshot';

function getStepsRecordId(date: IsoDate): string {
  return `watch:${date}`;
}

/** Prefers the watch's own count, which would otherwise alternate with a slower source's. */
function getStepCount(records: RecordReader, date: IsoDate): number {
  const metrics = records.listInRange('dailyMetrics', { from: date, to: date });
  const [point] = getDailyMetricSeries(metrics, 'steps');
  return records.get('dailyMetrics', getStepsRecordId(date))?.steps ?? point?.value ?? 0;
}

function listWorkouts(source: WatchSource, date: IsoDate): WatchWorkout[] {
  return readSchedule(source.records, { from: date, to: date }, date)
    .filter(({ status, workout }) => ['today', 'done'].includes(status) && workout.items.length > 0)
    .map(({ status, workout }) => ({
      id: workout.id,
      title: workout.title,
      isDone: status === 'done',
      sets: listWatchSets(source, workout),
    }));
}

export function createWatchDay(
  source: WatchSource,
  period: Pick<WatchDay, 'date' | 'startsAtMs' | 'endsAtMs'>,
): WatchDay {
  const { records } = source;
  const { date } = period;
  return {
    ...period,
    isPaused: isPausedOn(records.list('pauses'), date),
    stepsRecordId: getStepsRecordId(date),
    stepCount: getStepCount(records, date),
    habits: listScheduledHabits(records, date).map(({ id, title }) => ({
      id,
      checkId: getHabitCheckId(id, date),
      title,
      isDone: isHabitDone(records, id, date),
    })),
    workouts: listWorkouts(source, date),
  };
}
