import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FollowAlongStep } from '@core/training/followAlong';

import { useExercise } from '@/hooks/exercises/useExercises';
import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { formatClock, formatTargetLabel } from '@/lib/training/formatTraining';
import { SPACING } from '@/theme';

import { Card } from '../../Card';
import { ExerciseClip } from '../../exercises/ExerciseClip';
import { Column } from '../../Layout';
import { ProgressRing } from '../../ProgressRing';
import { Text } from '../../Text';

/** The clip and the ring share the height that the bars, the spacing and the text leave. */
const FIXED_CONTENT_HEIGHT = 250;
const UNSCALED_TEXT_HEIGHT = 130;
const MIN_GRAPHIC_SIZE = 112;

interface StepProps {
  step: FollowAlongStep;
  isPaused: boolean;
}

function isBetweenSets({ kind }: FollowAlongStep): boolean {
  return kind === 'preparation' || kind === 'rest';
}

const StepCard = memo(function StepCard({
  step,
  isPaused,
  clipHeight,
}: StepProps & { clipHeight: number }): ReactNode {
  const { item, setNumber } = step;
  const cues = useExercise(item.exerciseId)?.cues ?? [];
  const hint = item.note || cues[(setNumber - 1) % cues.length];
  return (
    <Card isFlush>
      <ExerciseClip exerciseId={item.exerciseId} height={clipHeight} isPaused={isPaused} />
      <Column aria-live="polite" gap="xs" style={styles.description}>
        <Text variant="label" color="training">
          {joinDetails(
            isBetweenSets(step) && t('training.upNext'),
            t('training.followAlong.setPosition', { number: setNumber, count: item.sets }),
          )}
        </Text>
        <Text role="heading" variant="heading">
          {useExerciseName(item.exerciseId)}
        </Text>
        <Text variant="bodyMedium">{formatTargetLabel(item, useUnits())}</Text>
        {hint ? (
          <Text variant="caption" color="tertiary">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
});

export function FollowAlongStepView({
  step,
  isPaused,
  remainingSec,
}: StepProps & { remainingSec: number }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - FIXED_CONTENT_HEIGHT - UNSCALED_TEXT_HEIGHT * fontScale;
  const getGraphicSize = (ratio: number): number =>
    Math.max(MIN_GRAPHIC_SIZE, Math.round(freeHeight * ratio));
  const ringSize = getGraphicSize(0.4);
  const stepName = t(`training.followAlong.steps.${step.kind}`);
  const timeText = formatClock(remainingSec);
  const tone = isBetweenSets(step) ? 'nutrition' : 'training';
  return (
    <>
      <StepCard step={step} isPaused={isPaused} clipHeight={getGraphicSize(0.52)} />
      <Column align="center" justify="center" style={styles.countdown}>
        <ProgressRing
          fraction={remainingSec / step.durationSec}
          label={joinDetails(stepName, timeText)}
          size={ringSize}
          strokeWidth={ringSize / 20}
          tone={tone}
        >
          <Text
            variant={ringSize > 150 ? 'numberLarge' : 'numberMedium'}
            isTabular
            maxFontSizeMultiplier={1.2}
          >
            {timeText}
          </Text>
          <Text variant="label" color={tone} maxFontSizeMultiplier={1.1}>
            {stepName}
          </Text>
        </ProgressRing>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  description: { padding: SPACING.lg },
  countdown: { flexGrow: 1 },
});
