import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getUnitSymbol, QUANTITIES } from '@core/common/quantities';
import type { BestImprovement } from '@core/training/workoutAwards';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';
import {
  formatEstimate,
  formatEstimateValue,
  formatLoggedSet,
} from '@/lib/training/formatTraining';

import { Column, Row } from '../../Layout';
import { BADGE_STYLES, BadgeMedal } from '../../progress/BadgeMedal';
import { CelebrationHalo } from '../../progress/CelebrationHalo';
import { Text } from '../../Text';

interface AwardHeadlineProps {
  kind: 'pb' | 'firstWorkout';
  overline: string;
  message: string;
  children: ReactNode;
}

function AwardHeadline({ kind, overline, message, children }: AwardHeadlineProps): ReactNode {
  const { tone } = BADGE_STYLES[kind];
  return (
    <Column gap="lg">
      <CelebrationHalo tone={tone}>
        <BadgeMedal kind={kind} size={128} />
      </CelebrationHalo>
      <Column gap="xs" align="center">
        <Text role="heading" variant="label" color={tone}>
          {overline}
        </Text>
        {children}
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
    </Column>
  );
}

export function PersonalBestHeadline({ best, gainKg }: BestImprovement): ReactNode {
  const units = useUnits();
  const message = t('training.celebration.bestMessage', {
    name: useExerciseName(best.exerciseId),
    set: formatLoggedSet(best, units),
    gain: formatEstimate(gainKg, units),
  });
  return (
    <AwardHeadline kind="pb" overline={t('training.celebration.newBest')} message={message}>
      <Row accessible gap="xs" align="baseline">
        <Text variant="numberHero">{formatEstimateValue(best.best1RmKg, units)}</Text>
        <Text variant="subheading" color="tertiary">
          {getUnitSymbol(QUANTITIES.load, units)}
        </Text>
      </Row>
    </AwardHeadline>
  );
}

export function FirstWorkoutHeadline(): ReactNode {
  return (
    <AwardHeadline
      kind="firstWorkout"
      overline={t('training.celebration.newBadge')}
      message={t('training.celebration.firstWorkoutMessage')}
    >
      <Text variant="numberLarge" align="center">
        {t('training.celebration.firstWorkout')}
      </Text>
    </AwardHeadline>
  );
}

const styles = StyleSheet.create({ message: { maxWidth: 280 } });
