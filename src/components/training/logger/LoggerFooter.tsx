import type { ReactNode } from 'react';

import { type DraftExercise, findNextSetIndex } from '@core/training/draft/draftExercise';
import { findUpcomingExercise, type WorkoutDraft } from '@core/training/draft/workoutDraft';

import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { useCountdown } from '@/hooks/training/useTimers';
import { t } from '@/i18n';
import { playSuccessHaptic, playTapHaptic } from '@/lib/haptics';

import { Button, type ButtonProps } from '../../Button';
import { Row } from '../../Layout';
import { CountdownBar } from './CountdownBar';

interface LoggerFooterProps {
  draft: WorkoutDraft;
  active: DraftExercise;
}

/** Returns the button for the next step of the workout, or null when every set is completed. */
function useNextAction({ draft, active }: LoggerFooterProps): ButtonProps | null {
  const { toggleSet, selectExercise } = useLoggerActions();
  const setIndex = findNextSetIndex(active);
  if (setIndex !== -1) {
    return {
      label: t('training.logger.completeSet', { number: setIndex + 1 }),
      onPress() {
        playTapHaptic();
        toggleSet(setIndex);
      },
    };
  }
  const upcoming = findUpcomingExercise(draft);
  if (!upcoming) return null;
  return {
    label: t('training.logger.nextExercise'),
    onPress: () => selectExercise(draft.exercises.indexOf(upcoming)),
  };
}

/** Keeps the countdown, or else the next step, within reach of one thumb. */
export function LoggerFooter({ draft, active }: LoggerFooterProps): ReactNode {
  const { timer, exercises } = draft;
  const { openFinishForm } = useLoggerActions();
  const nextAction = useNextAction({ draft, active });
  const remainingSec = useCountdown(timer?.endsAtMs ?? null, playSuccessHaptic);
  const isCountingDown = timer !== null && remainingSec > 0;
  const isFinishOnlyAction = !isCountingDown && nextAction === null;

  return (
    <Row gap="sm" align="stretch">
      {isCountingDown ? (
        <CountdownBar timer={timer} remainingSec={remainingSec} />
      ) : (
        nextAction && <Button fill {...nextAction} />
      )}
      <Button
        fill={isFinishOnlyAction}
        isCompact={!isFinishOnlyAction}
        variant={isFinishOnlyAction ? 'primary' : 'secondary'}
        label={t('training.logger.finish')}
        onPress={() => openFinishForm(exercises)}
      />
    </Row>
  );
}
