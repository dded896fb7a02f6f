import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GoalSummary } from '@core/progress/goalSummaries';
import { GOAL_QUANTITIES } from '@core/progress/schemas';

import { useUnits } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { formatQuantity } from '@/lib/formatNumber';
import { formatGoalValue } from '@/lib/progress/formatGoal';
import { FONTS, SPACING } from '@/theme';

import { Column } from '../Layout';
import { Text } from '../Text';

/** The start, current and target values: along the goal's bar, or stacked with large text. */
export function GoalValues({
  goal,
  currentValue,
}: Pick<GoalSummary, 'goal' | 'currentValue'>): ReactNode {
  const units = useUnits();
  const isStacked = useIsLargeText();
  // A custom goal's unit can be long, so only its current value names it.
  const startText = formatQuantity(goal.start, GOAL_QUANTITIES[goal.type], units);
  const targetText = formatQuantity(goal.target, GOAL_QUANTITIES[goal.type], units);
  return (
    <Column gap="none" style={!isStacked && styles.row}>
      <Text variant="caption" color="tertiary">
        {t('progress.goals.startValue', { value: startText })}
      </Text>
      <Text
        variant="captionMedium"
        align={isStacked ? 'left' : 'center'}
        style={styles.currentValue}
      >
        {currentValue === null
          ? t('progress.goals.noReading')
          : t('progress.goals.currentValue', { value: formatGoalValue(goal, currentValue, units) })}
      </Text>
      <Text variant="caption" color="tertiary" align={isStacked ? 'left' : 'right'}>
        {isStacked ? t('progress.goals.targetValue', { value: targetText }) : targetText}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  currentValue: { fontFamily: FONTS.number },
});
