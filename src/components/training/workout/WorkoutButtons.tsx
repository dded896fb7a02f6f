import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import type { ScheduleEntry } from '@core/training/schedule';

import { useStartWorkout } from '@/hooks/training/useStartWorkout';
import { useWorkoutInProgress } from '@/hooks/training/useWorkoutDraft';
import { t } from '@/i18n';
import { openFollowAlong, openWorkoutLog } from '@/lib/training/trainingRoutes';

import { Button } from '../../Button';
import { Row } from '../../Layout';

export function WorkoutButtons({ entry: { workout, log } }: { entry: ScheduleEntry }): ReactNode {
  const startWorkout = useStartWorkout();
  const isInProgress = useWorkoutInProgress()?.workoutId === workout.id;
  return (
    <Row gap="sm" align="stretch">
      {workout.items.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon={Play}
          label={t('training.followAlong.play')}
          onPress={() => openFollowAlong(workout.id)}
        />
      )}
      {log && !isInProgress ? (
        <Button fill label={t('schedule.viewLog')} onPress={() => openWorkoutLog(log.id)} />
      ) : (
        <Button
          fill
          label={t(isInProgress ? 'schedule.resumeWorkout' : 'schedule.startWorkout')}
          onPress={() => startWorkout(workout)}
        />
      )}
    </Row>
  );
}
