import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';

import type { WorkoutSummary } from '@core/chat/schemas';

import { useExercise } from '@/hooks/exercises/useExercises';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/joinDetails';
import { formatLoggedSet } from '@/lib/training/formatTraining';
import { createStyles, RADII, SPACING } from '@/theme';

import { IconAvatar } from '../Avatar';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const THUMBNAIL_SIZE = 44;

interface WorkoutAttachmentProps {
  workout: WorkoutSummary | null;
  /** Appears below the title while `workout` is null. */
  fallbackCaption?: string;
}

function WorkoutDescription({ workout }: { workout: WorkoutSummary }): ReactNode {
  const { date, title, durationMin, exerciseId, personalBest } = workout;
  const exercise = useExercise(exerciseId ?? '');
  const units = useUnits();
  return (
    <>
      <Text variant="label" color="training">
        {personalBest
          ? t('chat.workout.personalBest')
          : joinDetails(t('chat.workout.title'), formatShortDate(date))}
      </Text>
      <Text variant="rowTitle">
        {personalBest
          ? joinDetails(exercise?.name, formatLoggedSet(personalBest, units))
          : joinDetails(title, t('training.minutes', { count: durationMin }))}
      </Text>
    </>
  );
}

export function WorkoutAttachment({ workout, fallbackCaption }: WorkoutAttachmentProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.card}>
      {workout?.exerciseId ? (
        <ExerciseThumbnail exerciseId={workout.exerciseId} size={THUMBNAIL_SIZE} />
      ) : (
        <IconAvatar icon={Dumbbell} tone="training" size={THUMBNAIL_SIZE} />
      )}
      <Column gap="none" style={styles.description}>
        {workout ? (
          <WorkoutDescription workout={workout} />
        ) : (
          <Text variant="rowTitle">{t('chat.workout.title')}</Text>
        )}
        {!workout && fallbackCaption ? (
          <Text variant="caption" color="tertiary">
            {fallbackCaption}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: palette.surfaceInset,
  },
  description: { flexShrink: 1 },
}));
