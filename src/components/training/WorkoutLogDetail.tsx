import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { RecordReader } from '@core/sync/RecordSet';
import { listExerciseResults } from '@core/training/exerciseResults';
import { getBestBadgeId } from '@core/training/personalBests';
import type { WorkoutLog } from '@core/training/schemas';

import { t } from '@/i18n';

import { Card, ListCard } from '../Card';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Text } from '../Text';
import { ExerciseResultRow } from './ExerciseResultRow';
import { WorkoutStats } from './WorkoutStats';

interface WorkoutLogDetailProps {
  /** Supplies the log's scheduled workout and badges. */
  records: RecordReader;
  log: WorkoutLog;
  onOpenExercise?: (exerciseId: string) => void;
}

/** A log's figures, note and sets, each exercise beside its prescription. */
export function WorkoutLogDetail({
  records,
  log,
  onOpenExercise,
}: WorkoutLogDetailProps): ReactNode {
  const workout = log.workoutId ? records.get('scheduledWorkouts', log.workoutId) : undefined;
  const results = listExerciseResults(log.sets, workout?.items ?? []);
  return (
    <Column>
      <WorkoutStats log={log} />
      {log.hasReportedPain && (
        <Notice tone="training" icon={TriangleAlert} message={t('training.log.pain')} />
      )}
      {log.note ? (
        <Section title={t('training.log.note')}>
          <Card>
            <Text>{log.note}</Text>
          </Card>
        </Section>
      ) : null}
      {results.length > 0 && (
        <Section title={t('training.exercises')}>
          <ListCard>
            {results.map((result, index) => (
              <ExerciseResultRow
                key={index}
                result={result}
                isPlannedWorkout={workout !== undefined}
                hasBadge={Boolean(records.get('badges', getBestBadgeId(log.id, result.exerciseId)))}
                onPress={onOpenExercise && (() => onOpenExercise(result.exerciseId))}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Column>
  );
}
