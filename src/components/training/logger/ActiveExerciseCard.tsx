import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { clampValue } from '@core/common/numbers';
import { type DraftExercise, findNewBestIndex } from '@core/training/draft/draftExercise';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { usePreviousSets } from '@/hooks/training/useLogHistory';
import { useUnits } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { formatTargetLabel } from '@/lib/training/formatTraining';
import { SPACING } from '@/theme';

import { Card } from '../../Card';
import { ExerciseClip } from '../../exercises/ExerciseClip';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { SetTable } from '../sets/SetTable';
import { ExerciseActions } from './ExerciseActions';

/** The height of the header, the footer, the heading and a table of four sets. */
const RESERVED_HEIGHT = 630;
const MIN_CLIP_HEIGHT = 112;
const MAX_CLIP_HEIGHT = 240;

const MemoizedClip = memo(ExerciseClip);

interface ActiveExerciseCardProps {
  exercise: DraftExercise;
  overline: string | undefined;
}

function useClipHeight(): number {
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  return useIsLargeText()
    ? MIN_CLIP_HEIGHT
    : clampValue(freeHeight, MIN_CLIP_HEIGHT, MAX_CLIP_HEIGHT);
}

function ExerciseHeading({ exercise, overline }: ActiveExerciseCardProps): ReactNode {
  const { exerciseId, target, isPerSide } = exercise;
  const units = useUnits();
  const subtitle = target
    ? formatTargetLabel(target, units)
    : isPerSide && t('training.logger.eachSide');
  return (
    <Column fill gap="none">
      {overline ? (
        <Text variant="label" color="training">
          {overline}
        </Text>
      ) : null}
      <Text role="heading" aria-live="polite" variant="subheading">
        {useExerciseName(exerciseId)}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="tertiary">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

export function ActiveExerciseCard({ exercise, overline }: ActiveExerciseCardProps): ReactNode {
  const { exerciseId, target } = exercise;
  const units = useUnits();
  const { updateExercise, toggleSet } = useLoggerActions();
  const previousSets = usePreviousSets(exerciseId);
  const best = useRecord('personalBests', exerciseId);
  const clipHeight = useClipHeight();

  return (
    <Card isFlush>
      <MemoizedClip exerciseId={exerciseId} height={clipHeight} />
      <Column gap="sm" style={styles.introduction}>
        <Row gap="none" style={styles.heading}>
          <ExerciseHeading exercise={exercise} overline={overline} />
          <ExerciseActions exercise={exercise} />
        </Row>
        {target?.note ? (
          <Text variant="caption" color="secondary">
            {target.note}
          </Text>
        ) : null}
      </Column>
      <SetTable
        key={exerciseId}
        exercise={exercise}
        previousSets={previousSets}
        newBestIndex={best && findNewBestIndex(exercise, best.best1RmKg, units)}
        onUpdate={updateExercise}
        onToggle={toggleSet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { marginRight: -SPACING.sm },
});
