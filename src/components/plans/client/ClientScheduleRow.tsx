import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';
import { isWorkoutEditable } from '@core/plans/assignments';
import type { RecordReader } from '@core/sync/RecordSet';
import type { ScheduleEntry } from '@core/training/schedule';

import { t } from '@/i18n';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatLogSummary, formatWorkoutSummary } from '@/lib/training/formatTraining';

import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';
import { WorkoutStatusTag } from '../../training/plan/WorkoutStatusTag';

interface ClientScheduleRowProps {
  entry: ScheduleEntry;
  records: RecordReader;
  today: IsoDate;
}

/** Returns the route of the workout's log or editor, or null if it has neither. */
function getEntryRoute({ entry, records, today }: ClientScheduleRowProps): string | null {
  const { workout, log, date } = entry;
  const clientRoute = `/clients/${workout.memberId}`;
  if (log) return `${clientRoute}/workout-log/${encodeURIComponent(log.id)}`;
  if (!isWorkoutEditable(records, workout, today)) return null;
  return `${clientRoute}/edit-workout?workoutId=${workout.id}&date=${date}`;
}

export function ClientScheduleRow(props: ClientScheduleRowProps): ReactNode {
  const { entry, records, today } = props;
  const { workout, log } = entry;
  const route = getEntryRoute(props);
  const isInProgress =
    ['today', 'upcoming'].includes(entry.status) &&
    Boolean(records.get('workoutOverrides', workout.id)?.startedAt);
  const status = isInProgress ? 'inProgress' : entry.status;
  return (
    <ListRow
      overline={formatRelativeDate(entry.date, today)}
      title={workout.title}
      subtitle={log ? formatLogSummary(log) : formatWorkoutSummary(workout.items)}
      leading={<ExerciseThumbnail exerciseId={workout.items[0]?.exerciseId ?? ''} />}
      accessory={
        status === 'upcoming' || status === 'today' ? undefined : (
          <WorkoutStatusTag status={status} />
        )
      }
      onPress={route ? () => router.push(route) : undefined}
    >
      {workout.isCustomized && (
        <Text variant="captionMedium" color="body">
          {t('plans.client.adjusted')}
        </Text>
      )}
    </ListRow>
  );
}
