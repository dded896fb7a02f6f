import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { countSets, type SetCounts } from '@core/training/draft/draftExercise';
import type { DraftUpdate, WorkoutDraft } from '@core/training/draft/workoutDraft';

import { formatWorkoutTitle } from '@/lib/training/formatTraining';

import { useAccount } from '../useAccount';
import { useShowError } from '../useShowError';
import { useRetainedValue } from './useRetainedValue';

interface DraftSummary extends SetCounts {
  title: string;
}

export function useRetainedDraft(): WorkoutDraft | null {
  return useRetainedValue(useStore(useAccount().training.draftStore));
}

/** Identifies the workout in progress. Does not render again while she logs sets. */
export function useWorkoutInProgress(): Pick<WorkoutDraft, 'workoutId'> | null {
  return useStore(
    useAccount().training.draftStore,
    useShallow((draft) => draft && { workoutId: draft.workoutId }),
  );
}

export function useDraftSummary(): DraftSummary | null {
  return useStore(
    useAccount().training.draftStore,
    useShallow(
      (draft) =>
        draft && { title: formatWorkoutTitle(draft.details), ...countSets(draft.exercises) },
    ),
  );
}

/** Returns a stable function that updates the draft, and shows a failure to store it. */
export function useUpdateDraft(): (update: DraftUpdate) => void {
  const { training } = useAccount();
  const showError = useShowError();
  return useCallback(
    (update) => void training.updateDraft(update).catch(showError),
    [training, showError],
  );
}
