import { hasMemberInput } from '@core/training/draft/draftExercise';
import type { ScheduledWorkout } from '@core/training/schemas';

import { t } from '@/i18n';
import { createId } from '@/lib/ids';
import { formatWorkoutTitle } from '@/lib/training/formatTraining';
import { openLogger } from '@/lib/training/trainingRoutes';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';

/**
 * Returns a function that makes `workout` the draft. It resolves to false when the member declines
 * to discard the draft of another workout.
 */
export function usePrepareDraft(): (
  workout: ScheduledWorkout | null,
  startedAtMs: number,
) => Promise<boolean> {
  const { training } = useAccount();
  const confirmAction = useConfirm();

  return async (workout, startedAtMs) => {
    const draft = training.draftStore.getState();
    if (draft?.workoutId === (workout?.id ?? null)) return true;
    if (draft?.exercises.some(hasMemberInput)) {
      const isConfirmed = await confirmAction({
        title: t('training.start.replaceTitle'),
        message: t('training.start.replaceMessage', { title: formatWorkoutTitle(draft.details) }),
        confirmLabel: t('training.start.replaceConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    await training.startWorkout(createId(), workout, startedAtMs);
    return true;
  };
}

/** Returns a function that starts or resumes `workout`, or an unplanned workout for null. */
export function useStartWorkout(): (workout: ScheduledWorkout | null) => Promise<void> {
  const prepareDraft = usePrepareDraft();
  const [startWorkout] = useAction(async (workout: ScheduledWorkout | null) => {
    if (await prepareDraft(workout, Date.now())) openLogger();
  });
  return startWorkout;
}
