import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { completeWorkout } from '@core/training/draft/workoutDraft';
import type { ScheduledWorkout } from '@core/training/schemas';

import { useScheduleEntry } from '@/hooks/training/useSchedule';
import { usePrepareDraft } from '@/hooks/training/useStartWorkout';
import { useUpdateDraft } from '@/hooks/training/useWorkoutDraft';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { getLocalDate } from '@/lib/clock';
import { closeScreen } from '@/lib/navigation';

import { Button } from '../../Button';
import { IllustratedCard } from '../../IllustratedCard';

interface FollowAlongEndProps {
  workout: ScheduledWorkout;
  startedAtMs: number;
}

/** Offers to open the logger with every set completed, unless the workout already has a log. */
export function FollowAlongEnd({ workout, startedAtMs }: FollowAlongEndProps): ReactNode {
  const isLogged = useScheduleEntry(workout.id)?.status === 'done';
  const prepareDraft = usePrepareDraft();
  const updateDraft = useUpdateDraft();
  const [endedAtMs] = useState(Date.now);
  const [logWorkout] = useAction(async () => {
    if (!(await prepareDraft(workout, startedAtMs))) return;
    const playback = { date: getLocalDate(startedAtMs), startedAtMs, endedAtMs };
    updateDraft((draft) => completeWorkout(draft, playback));
    router.replace('/log-workout');
  });

  return (
    <IllustratedCard
      illustration="stretch"
      title={t('training.followAlong.endTitle')}
      message={t(
        isLogged ? 'training.followAlong.loggedMessage' : 'training.followAlong.endMessage',
      )}
    >
      {isLogged ? (
        <Button label={t('common.done')} onPress={closeScreen} />
      ) : (
        <Button label={t('training.followAlong.log')} onPress={logWorkout} />
      )}
    </IllustratedCard>
  );
}
