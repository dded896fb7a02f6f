import { router } from 'expo-router';

import type { IsoDate } from '@core/common/dates';
import { getHabitCheckId } from '@core/habits/schemas';
import { type Change, selectRecords } from '@core/sync/collections';

import { useRecordActions } from '../useRecordActions';
import { useShowError } from '../useShowError';

/** A check that joins two streaks can earn several levels. The last one is the highest. */
function openEarnedBadge(derivedChanges: readonly Change[]): void {
  const badge = selectRecords(derivedChanges, 'badges').at(-1);
  if (badge) router.push({ pathname: '/badge/[badgeId]', params: { badgeId: badge.id } });
}

/** Returns a function that checks or unchecks a day, and opens the badge that the check earns. */
export function useCheckHabit(habitId: string): (date: IsoDate, done: boolean) => Promise<void> {
  const { saveRecord } = useRecordActions();
  const showError = useShowError();
  return (date, done) => {
    const check = { id: getHabitCheckId(habitId, date), habitId, date, done };
    return saveRecord('habitChecks', check).then(openEarnedBadge, showError);
  };
}
