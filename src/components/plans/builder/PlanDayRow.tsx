import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type DraftWorkout, findWorkoutProblem } from '@core/plans/draft';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { SIZES, SPACING } from '@/theme';

import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

interface PlanDayRowProps {
  day: number;
  workout: DraftWorkout | undefined;
  onPress: () => void;
}

function WorkoutSummary({ workout }: { workout: DraftWorkout }): ReactNode {
  const isComplete = findWorkoutProblem(workout) === null;
  const Container = useIsLargeText() ? Column : Row;
  return (
    <Container fill gap="xs" justify="space-between">
      <Text variant="rowTitle">{workout.title}</Text>
      <Text variant="caption" color={isComplete ? 'tertiary' : 'error'}>
        {isComplete
          ? t('training.exerciseCount', { count: workout.items.length })
          : t('plans.builder.incomplete')}
      </Text>
    </Container>
  );
}

export function PlanDayRow({ day, workout, onPress }: PlanDayRowProps): ReactNode {
  return (
    <Touchable
      aria-label={workout ? undefined : t('plans.builder.addWorkout', { day })}
      onPress={onPress}
    >
      <Row style={styles.row}>
        <Text variant="label" color={workout ? 'secondary' : 'tertiary'} style={styles.day}>
          {t('plans.day', { day })}
        </Text>
        {workout ? (
          <WorkoutSummary workout={workout} />
        ) : (
          <>
            <Text color="tertiary" style={styles.title}>
              {t('plans.builder.rest')}
            </Text>
            <Icon icon={Plus} />
          </>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  day: { minWidth: 46, flexShrink: 0 },
  title: { flex: 1 },
});
