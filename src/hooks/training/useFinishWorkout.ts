import { router } from 'expo-router';

import type { DraftExercise } from '@core/training/draft/draftExercise';
import type { WorkoutDetails } from '@core/training/draft/workoutDetails';

import { t } from '@/i18n';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { openChatWithLog } from '@/lib/training/trainingRoutes';

import { useAccount } from '../useAccount';
import { useCoachFirstName } from './useCoachFirstName';
import { useValidateSets } from './useValidateSets';

/** Returns a function that saves the draft's log, returns to Today and celebrates any badge. */
export function useFinishWorkout(
  logId: string,
): (details: WorkoutDetails, exercises: readonly DraftExercise[]) => Promise<void> {
  const { training } = useAccount();
  const coachName = useCoachFirstName();
  const validateSets = useValidateSets();

  function announceSavedLog(): void {
    const chatAction = {
      label: t('training.finish.messageCoach', { name: coachName }),
      onPress: () => openChatWithLog(logId),
    };
    playSuccessHaptic();
    showToast(t('training.finish.saved'), coachName ? chatAction : undefined);
  }

  return async (details, exercises) => {
    const sets = await validateSets(exercises);
    if (!(await training.finishWorkout(details, sets))) return;
    router.dismissTo('/today');
    if (training.latestAwards) router.push('/workout-celebration');
    else announceSavedLog();
  };
}
