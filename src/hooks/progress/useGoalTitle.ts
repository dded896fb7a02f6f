import type { Goal } from '@core/progress/schemas';

import { t } from '@/i18n';
import { formatGoalTitle } from '@/lib/progress/formatGoal';

import { useUnits } from '../useAccount';
import { useIsWeightHidden } from './useIsWeightHidden';

/** Returns the goal's title, without figures if it is a weight goal and weight is hidden. */
export function useGoalTitle(goal: Goal): string {
  const units = useUnits();
  const isHidden = useIsWeightHidden() && goal.type === 'weight';
  return isHidden ? t('progress.goals.hiddenWeightTitle') : formatGoalTitle(goal, units);
}
