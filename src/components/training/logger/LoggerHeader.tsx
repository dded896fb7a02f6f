import type { ReactNode } from 'react';

import { countSets } from '@core/training/draft/draftExercise';
import { getElapsedMs, type WorkoutDraft } from '@core/training/draft/workoutDraft';

import { useClockValue } from '@/hooks/training/useTimers';
import { t } from '@/i18n';
import { formatClock, formatWorkoutTitle } from '@/lib/training/formatTraining';

import { NavigationHeader } from '../../NavigationHeader';
import { SegmentedProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';

function ElapsedTime({ draft }: { draft: WorkoutDraft }): ReactNode {
  const elapsedSec = useClockValue((nowMs) => Math.floor(getElapsedMs(draft, nowMs) / 1000));
  return (
    <Text role="timer" variant="numberSmall" isTabular>
      {formatClock(elapsedSec)}
    </Text>
  );
}

export function LoggerHeader({ draft }: { draft: WorkoutDraft }): ReactNode {
  const fractions = draft.exercises.map((exercise) => {
    const { completedCount, totalCount } = countSets([exercise]);
    return completedCount / totalCount;
  });
  return (
    <>
      <NavigationHeader
        title={formatWorkoutTitle(draft.details)}
        dismissal="minimize"
        trailing={<ElapsedTime draft={draft} />}
      />
      {fractions.length > 0 && (
        <SegmentedProgressBar fractions={fractions} label={t('training.logger.progress')} />
      )}
    </>
  );
}
