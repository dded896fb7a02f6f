import { useCallback } from 'react';

import type { IsoDate } from '@core/common/dates';
import type { Habit } from '@core/habits/schemas';
import { countAdjacentChecks, extendsStreak } from '@core/habits/streaks';

import { useRecordComputation, useRecordSelector } from '../useRecords';

/** Equals `calculateCurrentStreak`, but a check on `today` does not recount the earlier days. */
export function useCurrentStreak(habit: Habit, today: IsoDate): number {
  const pastCount = useRecordComputation(
    useCallback((records) => countAdjacentChecks(records, habit, today, -1), [habit, today]),
    ['pastHabitChecks', 'pauses'],
  );
  return pastCount + Number(useRecordSelector((records) => extendsStreak(records, habit, today)));
}
