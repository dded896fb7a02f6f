import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactNode, useState } from 'react';

import { listFollowAlongSteps } from '@core/training/followAlong';
import type { ScheduledWorkout } from '@core/training/schemas';

import { type FollowAlongPlayback, useFollowAlong } from '@/hooks/training/useFollowAlong';
import { useWakeLock } from '@/hooks/training/useWakeLock';
import { t } from '@/i18n';

import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { Row } from '../../Layout';
import { NavigationHeader } from '../../NavigationHeader';
import { ProgressBar } from '../../ProgressBar';
import { Screen } from '../../Screen';
import { FollowAlongEnd } from './FollowAlongEnd';
import { FollowAlongStepView } from './FollowAlongStepView';

function PlaybackControls({
  stepIndex,
  isPaused,
  goToStep,
  togglePause,
}: FollowAlongPlayback): ReactNode {
  return (
    <Row>
      <IconButton
        icon={SkipBack}
        label={t('training.followAlong.previous')}
        disabled={stepIndex === 0}
        onPress={() => goToStep(stepIndex - 1)}
      />
      <Button
        fill
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'training.followAlong.resume' : 'training.followAlong.pause')}
        onPress={togglePause}
      />
      <IconButton
        icon={SkipForward}
        label={t('training.followAlong.next')}
        onPress={() => goToStep(stepIndex + 1)}
      />
    </Row>
  );
}

/** Runs a workout hands-free: each set's clip with its target, then the rest. */
export function FollowAlongPlayer({ workout }: { workout: ScheduledWorkout }): ReactNode {
  useWakeLock();
  // Fixed at the start, so that a plan edit does not shift the steps during playback.
  const [steps] = useState(() => listFollowAlongSteps(workout.items));
  const [startedAtMs] = useState(Date.now);
  const playback = useFollowAlong(steps);
  const step = steps[playback.stepIndex];

  return (
    <Screen
      header={
        <>
          <NavigationHeader title={workout.title} dismissal="close" />
          <ProgressBar
            fraction={step ? playback.stepIndex / steps.length : 1}
            label={t('training.logger.progress')}
          />
        </>
      }
      footer={step && <PlaybackControls {...playback} />}
    >
      {step ? (
        <FollowAlongStepView
          step={step}
          remainingSec={playback.remainingSec}
          isPaused={playback.isPaused}
        />
      ) : (
        <FollowAlongEnd workout={workout} startedAtMs={startedAtMs} />
      )}
    </Screen>
  );
}
