import type { ReactNode } from 'react';

import type { ScheduleEntry } from '@core/training/schedule';

import { useWorkoutInProgress } from '@/hooks/training/useWorkoutDraft';
import { formatLogSummary, formatWorkoutSummary } from '@/lib/training/formatTraining';
import { openWorkout, openWorkoutLog } from '@/lib/training/trainingRoutes';

import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { ListRow } from '../../ListRow';
import { SyncTag } from '../../sync/SyncTag';
import { TILE_SIZE } from '../IconTile';
import { WorkoutStatusTag } from './WorkoutStatusTag';

export function ScheduleEntryRow({
  entry,
  overline,
}: {
  entry: ScheduleEntry;
  overline: string;
}): ReactNode {
  const { workout, log } = entry;
  const isInProgress = useWorkoutInProgress()?.workoutId === workout.id;
  const status = isInProgress && !log ? 'inProgress' : entry.status;
  return (
    <ListRow
      leading={
        <ExerciseThumbnail exerciseId={workout.items[0]?.exerciseId ?? ''} size={TILE_SIZE} />
      }
      overline={overline}
      title={workout.title}
      subtitle={log ? formatLogSummary(log) : formatWorkoutSummary(workout.items)}
      accessory={status === 'upcoming' ? undefined : <WorkoutStatusTag status={status} />}
      onPress={() => (log ? openWorkoutLog(log.id) : openWorkout(workout.id))}
    >
      <SyncTag collection={log ? 'workoutLogs' : 'workoutOverrides'} id={(log ?? workout).id} />
    </ListRow>
  );
}
