import type { StoreApi } from 'zustand/vanilla';

import type { IsoDate } from '@core/common/dates';
import { resolveGoalStatus } from '@core/progress/goalSummaries';
import type { Goal } from '@core/progress/schemas';

import { PersistedValue } from '@/storage/PersistedValue';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';

export interface ProgressModule extends AccountModule {
  /** Null until the first records have arrived on this device. */
  celebratedKeys: StoreApi<string[] | null>;
  /** Returns an achieved goal that this device has not celebrated. */
  findUncelebratedGoal: (today: IsoDate) => Goal | undefined;
  markGoalCelebrated: (goal: Goal) => Promise<void>;
}

/** Includes the target, so that reaching a raised target is a new achievement. */
function getAchievementKey({ id, target }: Goal): string {
  return `${id}:${target}`;
}

function isAchieved(goal: Goal): boolean {
  return goal.status === 'achieved';
}

export function createProgressModule({
  records,
  storage,
  sync,
  reportError,
}: AccountContext): ProgressModule {
  const celebratedKeys = new PersistedValue<string[] | null>(storage, 'celebratedGoals', null);
  let unsubscribeFromRecords: (() => void) | undefined;

  /** Counts the goals that were achieved before this device signed in as celebrated. */
  function initializeKeys(): void {
    if (celebratedKeys.get() !== null || !records.state.getState().hasRecentRecords) return;
    celebratedKeys
      .set(records.visible.list('goals').filter(isAchieved).map(getAchievementKey))
      .catch(reportError);
  }

  /** After a mistyped entry is corrected, the real achievement must still be celebrated. */
  function removeKeysOfActiveGoals(): void {
    const keys = celebratedKeys.get() ?? [];
    const activeKeys = records.visible
      .list('goals')
      .filter(({ status }) => status === 'active')
      .map(getAchievementKey);
    const remainingKeys = keys.filter((key) => !activeKeys.includes(key));
    if (remainingKeys.length < keys.length) celebratedKeys.set(remainingKeys).catch(reportError);
  }

  return {
    celebratedKeys: celebratedKeys.store,

    async load() {
      await celebratedKeys.load();
      initializeKeys();
      // Only at launch, so that a deletion followed by Undo is not a second achievement.
      removeKeysOfActiveGoals();
      unsubscribeFromRecords = records.state.subscribe(initializeKeys);
    },
    stop: () => unsubscribeFromRecords?.(),

    findUncelebratedGoal(today) {
      const keys = celebratedKeys.get();
      if (keys === null) return undefined;
      return records.visible
        .list('goals')
        .filter((goal) => !keys.includes(getAchievementKey(goal)))
        .map((goal) => resolveGoalStatus(records.visible, goal, today))
        .find(isAchieved);
    },

    async markGoalCelebrated(goal) {
      const { id, type, status, achievedOn } = goal;
      await celebratedKeys.set([...(celebratedKeys.get() ?? []), getAchievementKey(goal)]);
      // The server cannot derive this status once the goal's 7-day window has moved on.
      if (type === 'steps' || type === 'workoutsPerWeek') {
        await sync.saveEdits([{ collection: 'goals', record: { id, status, achievedOn } }]);
      }
    },
  };
}
