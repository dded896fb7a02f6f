import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { DURATIONS_MS } from '@/theme';

import { useAccount } from '../useAccount';
import { useToday } from '../useClock';
import { useRecordSelector } from '../useRecords';

/** Opens the celebration of a newly achieved goal once, while the calling screen has the focus. */
export function useGoalCelebration(): void {
  const { progress, reportError } = useAccount();
  const today = useToday();
  // Selects again after a celebration, which changes no record.
  useStore(progress.celebratedKeys);
  const goal = useRecordSelector(() => progress.findUncelebratedGoal(today));

  useFocusEffect(
    useCallback(() => {
      if (!goal) return undefined;
      // The delay lets a closing form finish its transition, and a workout's summary open first.
      const timer = setTimeout(() => {
        progress.markGoalCelebrated(goal).catch(reportError);
        router.push({ pathname: '/goal-achieved/[goalId]', params: { goalId: goal.id } });
      }, DURATIONS_MS.slow);
      return () => clearTimeout(timer);
    }, [goal, progress, reportError]),
  );
}
