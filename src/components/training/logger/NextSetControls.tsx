import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { type DraftExercise, findNextSetIndex } from '@core/training/draft/draftExercise';
import type { DraftTimer } from '@core/training/draft/workoutDraft';

import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { useClockValue } from '@/hooks/training/useTimers';
import { t } from '@/i18n';

import { Button } from '../../Button';
import { Row } from '../../Layout';
import { SetStepper } from './SetStepper';

interface SetTimerButtonProps {
  durationSec: number;
  timer: DraftTimer | null;
}

function SetTimerButton({ durationSec, timer }: SetTimerButtonProps): ReactNode {
  const { setTimer } = useLoggerActions();
  const isRunning = useClockValue((nowMs) => timer?.kind === 'timedSet' && timer.endsAtMs > nowMs);
  return (
    <Button
      fill
      isCompact
      variant="secondary"
      icon={Timer}
      label={t('training.timer.start')}
      disabled={durationSec === 0 || isRunning}
      onPress={() => setTimer({ kind: 'timedSet', endsAtMs: Date.now() + durationSec * 1000 })}
    />
  );
}

interface NextSetControlsProps {
  exercise: DraftExercise;
  timer: DraftTimer | null;
}

/** Adjusts the next set with one thumb. Hidden while the keyboard takes the space. */
export function NextSetControls({ exercise, timer }: NextSetControlsProps): ReactNode {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const nextSet = exercise.sets[findNextSetIndex(exercise)];
  if (!nextSet || isKeyboardVisible) return null;
  return (
    <Row gap="sm" align="stretch">
      <SetStepper exercise={exercise} nextSet={nextSet} field="amount" />
      {exercise.isTimed ? (
        <SetTimerButton durationSec={nextSet.amount.value ?? 0} timer={timer} />
      ) : (
        <SetStepper exercise={exercise} nextSet={nextSet} field="load" />
      )}
    </Row>
  );
}
