import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';

import type { Exercise } from '@core/exercises/schemas';

import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { formatEquipment, formatMuscleGroup } from '@/lib/exercises/formatExercise';
import { joinDetails } from '@/lib/joinDetails';
import { openExerciseHistory } from '@/lib/training/trainingRoutes';

import { IconAvatar } from '../Avatar';
import { Card, ListCard } from '../Card';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Text } from '../Text';
import { ExerciseClip } from './ExerciseClip';

function ExerciseTitle({ exercise }: { exercise: Exercise }): ReactNode {
  const { name, muscleGroup, equipment, trackingType, isPerSide } = exercise;
  const details = joinDetails(
    formatEquipment(equipment),
    t(`exercises.trackingTypes.${trackingType}`),
    isPerSide && t('exercises.perSide'),
  );
  return (
    <Column gap="xs">
      <Text variant="label" color="training">
        {formatMuscleGroup(muscleGroup)}
      </Text>
      <Text role="heading" variant="title">
        {name}
      </Text>
      <Text color="secondary">{details}</Text>
    </Column>
  );
}

function CueList({ cues }: Pick<Exercise, 'cues'>): ReactNode {
  return (
    <Section title={t('exercises.cues')}>
      <ListCard>
        {cues.map((cue, index) => (
          <ListRow
            key={index}
            title={cue}
            titleVariant="bodyMedium"
            leading={
              <Text isTabular variant="numberSmall" color="training">
                {index + 1}
              </Text>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

function HistoryLink({ exerciseId }: { exerciseId: string }): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={t('exercises.history.title')}
        subtitle={t('exercises.history.subtitle')}
        leading={<IconAvatar icon={ChartLine} tone="training" />}
        onPress={() => openExerciseHistory(exerciseId)}
      />
    </ListCard>
  );
}

export function ExerciseDetail({ exercise }: { exercise: Exercise }): ReactNode {
  const { role } = useUser();
  return (
    <>
      <ExerciseTitle exercise={exercise} />
      <Card isFlush>
        <ExerciseClip exerciseId={exercise.id} />
      </Card>
      {exercise.cues.length > 0 && <CueList cues={exercise.cues} />}
      {role === 'member' && <HistoryLink exerciseId={exercise.id} />}
    </>
  );
}
