import { useCallback, useState } from 'react';

import type { DateRange } from '@core/common/dates';
import { listDistinctWorkouts } from '@core/devices/distinctWorkouts';
import { findPreviousSets } from '@core/training/exerciseHistory';
import { type LogHistory, readLogHistory } from '@core/training/logHistory';
import type { LoggedSet, WorkoutLog } from '@core/training/schemas';

import { useRecordComputation, useRecordSelector } from '../useRecords';

export function useLogHistory(): LogHistory & { loadNextPage: () => void } {
  const [pageCount, setPageCount] = useState(1);
  const history = useRecordComputation(
    useCallback((records) => readLogHistory(records, pageCount), [pageCount]),
    ['workoutLogs'],
  );

  function loadNextPage(): void {
    if (history.hasMore) setPageCount(pageCount + 1);
  }

  return { ...history, loadNextPage };
}

/** Oldest first, without hidden or overlapping imports. */
export function useDistinctLogs(range: DateRange): WorkoutLog[] {
  return useRecordSelector((records) =>
    listDistinctWorkouts(records.listInRange('workoutLogs', range)),
  );
}

export function usePreviousSets(exerciseId: string): LoggedSet[] {
  return useRecordComputation(
    useCallback((records) => findPreviousSets(records, exerciseId), [exerciseId]),
    ['workoutLogs'],
  );
}
