import type { ReactNode } from 'react';

import type { Exercise } from '@core/exercises/schemas';
import type { ScheduledWorkout } from '@core/training/schemas';

import { useExercise } from '@/hooks/exercises/useExercises';
import { useStartWorkout } from '@/hooks/training/useStartWorkout';
import { useDraftSummary } from '@/hooks/training/useWorkoutDraft';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { formatSetProgress, formatWorkoutSummary } from '@/lib/training/formatTraining';
import { openLogger, openWorkout } from '@/lib/training/trainingRoutes';

import type { IllustrationName } from '../../Illustration';
import { WorkoutHero } from './WorkoutHero';

const HINGE_MUSCLE_GROUPS: readonly Exercise['muscleGroup'][] = ['hamstrings', 'back'];

/** Only the upright figures fit beside the text. */
function useIllustration(workout: ScheduledWorkout | undefined): IllustrationName {
  const exercise = useExercise(workout?.items[0]?.exerciseId ?? '');
  return exercise && HINGE_MUSCLE_GROUPS.includes(exercise.muscleGroup) ? 'deadlift' : 'squat';
}

export function StartWorkoutCard({ workout }: { workout: ScheduledWorkout }): ReactNode {
  const startWorkout = useStartWorkout();
  return (
    <WorkoutHero
      illustration={useIllustration(workout)}
      overline={joinDetails(t('schedule.week', { week: workout.week }), t('common.today'))}
      title={workout.title}
      subtitle={formatWorkoutSummary(workout.items)}
      actionLabel={t('schedule.start')}
      onAction={() => startWorkout(workout)}
      onOpen={() => openWorkout(workout.id)}
    />
  );
}

export function ResumeWorkoutCard({ workoutId }: { workoutId: string | null }): ReactNode {
  const summary = useDraftSummary();
  const illustration = useIllustration(useRecord('scheduledWorkouts', workoutId));
  if (!summary) return null;
  return (
    <WorkoutHero
      illustration={illustration}
      overline={t('schedule.statuses.inProgress')}
      title={summary.title}
      subtitle={summary.totalCount > 0 ? formatSetProgress(summary) : t('schedule.noExercises')}
      actionLabel={t('schedule.resume')}
      onAction={openLogger}
      onOpen={openLogger}
    />
  );
}
