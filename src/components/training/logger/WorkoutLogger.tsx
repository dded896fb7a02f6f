import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { findUpcomingExercise, type WorkoutDraft } from '@core/training/draft/workoutDraft';

import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { useWakeLock } from '@/hooks/training/useWakeLock';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { formatSupersetPosition } from '@/lib/training/formatTraining';

import { ListCard } from '../../Card';
import { EmptyState } from '../../EmptyState';
import { Screen } from '../../Screen';
import { StackingRow } from '../../StackingRow';
import { AddExerciseButton } from '../sets/AddExerciseButton';
import { CoachNote } from '../workout/CoachNote';
import { ActiveExerciseCard } from './ActiveExerciseCard';
import { DiscardWorkoutButton } from './DiscardWorkoutButton';
import { DraftExerciseRow } from './DraftExerciseRow';
import { ExerciseOverview } from './ExerciseOverview';
import { LoggerFooter } from './LoggerFooter';
import { LoggerHeader } from './LoggerHeader';
import { NextSetControls } from './NextSetControls';

/** Shows one exercise at a time, and moves to the next one as its sets are completed. */
export function WorkoutLogger({ draft }: { draft: WorkoutDraft }): ReactNode {
  useWakeLock();
  const { addExercises, selectExercise } = useLoggerActions();
  const { exercises, activeIndex } = draft;
  const active = exercises[activeIndex];
  const upcoming = findUpcomingExercise(draft);
  const coachNote = useRecord('scheduledWorkouts', draft.workoutId)?.note;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [activeIndex]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<LoggerHeader draft={draft} />}
      footer={
        active && (
          <>
            <NextSetControls exercise={active} timer={draft.timer} />
            <LoggerFooter draft={draft} active={active} />
          </>
        )
      }
    >
      {active ? (
        <ActiveExerciseCard
          exercise={active}
          overline={formatSupersetPosition(exercises, active)}
        />
      ) : (
        <EmptyState
          icon={Dumbbell}
          title={t('training.logger.emptyTitle')}
          message={t('training.logger.emptyMessage')}
        />
      )}
      {coachNote && activeIndex === 0 ? <CoachNote note={coachNote} /> : null}
      {upcoming && (
        <ListCard>
          <DraftExerciseRow
            exercise={upcoming}
            overline={t('training.upNext')}
            onPress={() => selectExercise(exercises.indexOf(upcoming))}
          />
        </ListCard>
      )}
      <StackingRow gap="sm">
        {exercises.length > 1 && <ExerciseOverview draft={draft} />}
        <AddExerciseButton
          fill
          isCompact={active !== undefined}
          variant={active ? 'secondary' : 'primary'}
          onAdd={addExercises}
        />
      </StackingRow>
      <DiscardWorkoutButton draft={draft} />
    </Screen>
  );
}
