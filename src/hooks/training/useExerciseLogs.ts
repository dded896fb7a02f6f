import { useCallback, useState } from 'react';

import { ALL_DATES, type IsoDate } from '@core/common/dates';
import type { RecordReader } from '@core/sync/RecordSet';
import { includesExercise } from '@core/training/exerciseHistory';
import { compareLogs } from '@core/training/personalBests';
import type { WorkoutLog } from '@core/training/schemas';

import { type ChartPeriod, getPeriodStart } from '@/lib/charts/chartPeriods';

import { useToday } from '../useClock';
import { useRecordComputation } from '../useRecords';

export interface ExerciseLogs {
  /** The logs of `period` that include the exercise, oldest first. */
  logs: WorkoutLog[];
  period: ChartPeriod;
  setPeriod: (period: ChartPeriod) => void;
}

function readLogs(
  records: RecordReader,
  exerciseId: string,
  period: ChartPeriod,
  today: IsoDate,
): WorkoutLog[] {
  return records
    .listInRange('workoutLogs', { ...ALL_DATES, from: getPeriodStart(period, today) })
    .filter((log) => includesExercise(log, exerciseId))
    .sort(compareLogs);
}

/** Starts with three months, or with the whole history when those have no log of the exercise. */
export function useExerciseLogs(exerciseId: string): ExerciseLogs {
  const today = useToday();
  const [chosenPeriod, setPeriod] = useState<ChartPeriod | null>(null);
  const readPeriodLogs = useCallback(
    (records: RecordReader): Omit<ExerciseLogs, 'setPeriod'> => {
      const period = chosenPeriod ?? 'quarter';
      const logs = readLogs(records, exerciseId, period, today);
      if (chosenPeriod || logs.length > 0) return { period, logs };
      return { period: 'all', logs: readLogs(records, exerciseId, 'all', today) };
    },
    [exerciseId, chosenPeriod, today],
  );
  return { ...useRecordComputation(readPeriodLogs, ['workoutLogs']), setPeriod };
}
