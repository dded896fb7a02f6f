import type { IsoDate } from '../common/dates';
import type { RecordReader } from '../sync/RecordSet';
import { compareLogs, estimateOneRepMax, isEligibleLog } from './personalBests';
import type { LoggedSet, WorkoutLog } from './schemas';

/** In order of preference: a series uses the first metric that any of its sets has. */
const STRENGTH_METRICS = ['oneRepMax', 'duration', 'reps'] as const;
export type StrengthMetric = (typeof STRENGTH_METRICS)[number];

const METRIC_READERS: Record<StrengthMetric, (set: LoggedSet) => number> = {
  oneRepMax: estimateOneRepMax,
  duration: (set) => set.durationSec ?? 0,
  reps: (set) => set.reps,
};

export interface StrengthSeries {
  metric: StrengthMetric;
  /** Each day's highest value, oldest first. */
  points: { date: IsoDate; value: number }[];
}

export function listExerciseSets(log: WorkoutLog, exerciseId: string): LoggedSet[] {
  return log.sets.filter((set) => set.exerciseId === exerciseId);
}

export function includesExercise(log: WorkoutLog, exerciseId: string): boolean {
  return isEligibleLog(log) && log.sets.some((set) => set.exerciseId === exerciseId);
}

/** Returns the sets of `exerciseId` in the latest log that includes it. */
export function findPreviousSets(records: RecordReader, exerciseId: string): LoggedSet[] {
  const isMatch = (log: WorkoutLog): boolean => includesExercise(log, exerciseId);
  const date = records.findLatest('workoutLogs', isMatch)?.date;
  const dayLogs = date ? records.listInRange('workoutLogs', { from: date, to: date }) : [];
  const latestLog = dayLogs.filter(isMatch).sort(compareLogs).at(-1);
  return latestLog ? listExerciseSets(latestLog, exerciseId) : [];
}

/** `logs` must be ordered oldest first. */
export function createStrengthSeries(
  logs: readonly WorkoutLog[],
  exerciseId: string,
): StrengthSeries {
  for (const metric of STRENGTH_METRICS) {
    const valuesByDate = new Map<IsoDate, number>();
    for (const log of logs) {
      const value = Math.max(...listExerciseSets(log, exerciseId).map(METRIC_READERS[metric]));
      if (value > (valuesByDate.get(log.date) ?? 0)) valuesByDate.set(log.date, value);
    }
    const points = [...valuesByDate].map(([date, value]) => ({ date, value }));
    if (points.length > 0) return { metric, points };
  }
  return { metric: 'reps', points: [] };
}
