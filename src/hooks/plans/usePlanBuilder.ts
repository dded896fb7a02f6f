import { useState } from 'react';
import { Keyboard } from 'react-native';

import { findWorkoutProblem, type PlanDraft } from '@core/plans/draft';
import { findIncompleteWorkout } from '@core/plans/editPlan';
import type { PlanSlot } from '@core/plans/schemas';

import { t, translateErrorCode } from '@/i18n';
import { describeError, getErrorBody } from '@/lib/errors';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';
import { usePlanDrafts, usePlans } from './usePlans';

/** The visible week and its expanded day. */
type BuilderSelection = Pick<PlanSlot, 'week'> & { day: number | null };

export interface PlanBuilderState {
  draft: PlanDraft;
  hasUnsavedChanges: boolean;
  isDraftStored: boolean;
  clientCount: number;
  selection: BuilderSelection;
  /** Why the draft is not stored, or why the last validation failed. */
  errorMessage: string | null;
  isSaving: boolean;
  setSelection: (selection: BuilderSelection) => void;
  updateDraft: (draft: PlanDraft) => void;
  /** Opens the first incomplete workout and returns false, if there is one. */
  validateWorkouts: () => boolean;
  savePlan: () => Promise<void>;
}

function describeDraftProblem(draft: PlanDraft): string | null {
  const workout = findIncompleteWorkout(draft);
  const code = workout && findWorkoutProblem(workout);
  if (!workout || !code) return draft.title.trim() === '' ? t('plans.builder.missingTitle') : null;
  const { week, day } = workout;
  return t('plans.builder.workoutProblem', { week, day, problem: translateErrorCode(code) });
}

/** Returns a function that resolves to false if the coach declines to overwrite a newer revision. */
function usePublishDraft(): (draft: PlanDraft) => Promise<boolean> {
  const { plans } = useAccount();
  const confirmAction = useConfirm();
  return async (draft) => {
    try {
      await plans.publishDraft(draft);
      return true;
    } catch (error) {
      if (getErrorBody(error).code !== 'revision_conflict') throw error;
    }
    const isConfirmed = await confirmAction({
      title: t('plans.conflict.title'),
      message: t('plans.conflict.message'),
      confirmLabel: t('plans.conflict.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await plans.publishDraft(draft, { overwritesNewerRevision: true });
    return isConfirmed;
  };
}

export function usePlanBuilder(draft: PlanDraft): PlanBuilderState {
  const { plans } = useAccount();
  const publishDraft = usePublishDraft();
  const hasUnsavedChanges = draft.id in usePlanDrafts();
  const clientCount = usePlans().data?.find(({ id }) => id === draft.id)?.clientCount ?? 0;
  const [selection, setSelection] = useState<BuilderSelection>({
    week: 1,
    day: draft.workouts[0]?.day ?? null,
  });
  const [storageErrorMessage, setStorageErrorMessage] = useState<string | null>(null);
  const [reportedProblem, setReportedProblem] = useState<string | null>(null);
  const problem = describeDraftProblem(draft);

  function updateDraft(newDraft: PlanDraft): void {
    if (describeDraftProblem(newDraft) !== reportedProblem) setReportedProblem(null);
    plans.drafts.saveDraft(newDraft).then(
      () => setStorageErrorMessage(null),
      (error: unknown) => setStorageErrorMessage(describeError(error)),
    );
  }

  function validateWorkouts(): boolean {
    Keyboard.dismiss();
    const workout = findIncompleteWorkout(draft);
    if (!workout) return true;
    setSelection({ week: workout.week, day: workout.day });
    setReportedProblem(problem);
    return false;
  }

  const [savePlan, isSaving] = useAction(async () => {
    setReportedProblem(problem);
    if (!validateWorkouts() || problem || !(await publishDraft(draft))) return;
    playSuccessHaptic();
    showToast(
      t(clientCount > 0 ? 'plans.builder.savedForClients' : 'plans.builder.saved', {
        count: clientCount,
      }),
    );
  });

  return {
    draft,
    hasUnsavedChanges,
    isDraftStored: hasUnsavedChanges && storageErrorMessage === null,
    clientCount,
    selection: { ...selection, week: Math.min(selection.week, draft.weeks) },
    errorMessage: storageErrorMessage ?? (problem === reportedProblem ? problem : null),
    isSaving,
    setSelection,
    updateDraft,
    validateWorkouts,
    savePlan,
  };
}
