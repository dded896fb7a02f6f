import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ClientSummary } from '@core/coaching/schemas';
import type { IsoDate } from '@core/common/dates';
import type { RecordReader } from '@core/sync/RecordSet';
import { type ExerciseResult, listExerciseResults } from '@core/training/exerciseResults';
import { getBestBadgeId } from '@core/training/personalBests';
import type { WorkoutLog } from '@core/training/schemas';

import { useClientWorkoutLog } from '@/hooks/coaching/useClientWorkoutLog';
import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useUnits } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { formatHeaviestSet, formatPrescribedSet } from '@/lib/coaching/formatExerciseResult';
import { SPACING } from '@/theme';

import { Card, ListCard } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { Text } from '../Text';
import { ClientWorkoutRow } from './ClientWorkoutRow';

function ResultLine({
  result,
  hasBadge,
}: {
  result: ExerciseResult;
  hasBadge: boolean;
}): ReactNode {
  const isLargeText = useIsLargeText();
  const units = useUnits();
  const name = useExerciseName(result.exerciseId);
  const prescribedText = result.prescription && formatPrescribedSet(result.prescription, units);
  const actualText = formatHeaviestSet(result.sets, units);
  const labelParts = [name, actualText, prescribedText, hasBadge && t('training.personalBest')];
  return (
    <Row
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      gap="sm"
      wrap={isLargeText}
      justify="space-between"
      style={styles.line}
    >
      <Row fill={!isLargeText} gap="sm" style={isLargeText ? styles.fullWidthName : styles.name}>
        <Text>{name}</Text>
        {hasBadge && <Icon icon={Trophy} size={15} color="training" />}
      </Row>
      <Text variant="caption" color="tertiary">
        {prescribedText}
      </Text>
      <Text variant="numberSmall">{actualText}</Text>
    </Row>
  );
}

function WorkoutCard({
  records,
  log,
  today,
}: {
  records: RecordReader;
  log: WorkoutLog;
  today: IsoDate;
}): ReactNode {
  const [workout] = records.list('scheduledWorkouts');
  return (
    <ListCard>
      <ClientWorkoutRow log={log} today={today} />
      {listExerciseResults(log.sets, workout?.items ?? []).map((result, index) => (
        <ResultLine
          key={index}
          result={result}
          hasBadge={Boolean(records.get('badges', getBestBadgeId(log.id, result.exerciseId)))}
        />
      ))}
    </ListCard>
  );
}

/** The client's latest workout, with each exercise's heaviest set beside its prescription. */
export function LatestWorkout({ client }: { client: ClientSummary }): ReactNode {
  const query = useClientWorkoutLog(client.id);
  return (
    <Section title={t('coaching.workouts.latest')}>
      <QueryView query={query}>
        {({ log, records }) =>
          log ? (
            <WorkoutCard records={records} log={log} today={client.today} />
          ) : (
            <Card>
              <Text color="secondary">{t('coaching.workouts.none')}</Text>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  name: { minWidth: '35%' },
  fullWidthName: { width: '100%' },
});
