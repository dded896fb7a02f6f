import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@core/common/dates';
import {
  calculateDisplayedPercent,
  type GoalState,
  type GoalSummary,
} from '@core/progress/goalSummaries';
import type { Goal } from '@core/progress/schemas';

import { useGoalTitle } from '@/hooks/progress/useGoalTitle';
import { useIsWeightHidden } from '@/hooks/progress/useIsWeightHidden';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { formatDate } from '@/lib/formatDate';
import { formatGoalSubtitle, formatGoalValue } from '@/lib/progress/formatGoal';
import { FONTS } from '@/theme';

import { IconAvatar } from '../Avatar';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { SyncTag } from '../sync/SyncTag';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { GOAL_ICONS } from './goalIcons';

const STATE_TAGS = {
  achieved: { tone: 'nutrition', icon: Check },
  suspended: { tone: 'habit', icon: Pause },
  abandoned: { tone: 'neutral' },
} as const;

type GoalValuesProps = Pick<GoalSummary, 'goal' | 'currentValue'>;

function GoalValues({ goal, currentValue }: GoalValuesProps): ReactNode {
  const units = useUnits();
  if (useIsWeightHidden() && goal.type === 'weight') return null;
  return (
    <Row justify="space-between" gap="sm">
      <Text variant="caption" color="tertiary">
        {t('progress.goals.startValue', { value: formatGoalValue(goal, goal.start, units) })}
      </Text>
      <Text variant="captionMedium" align="center" style={styles.currentValue}>
        {currentValue === null
          ? t('progress.goals.noReading')
          : t('progress.goals.currentValue', { value: formatGoalValue(goal, currentValue, units) })}
      </Text>
      <Text variant="caption" color="tertiary" align="right">
        {formatGoalValue(goal, goal.target, units)}
      </Text>
    </Row>
  );
}

export function ActiveGoalCard({
  goal,
  currentValue,
  today,
  onPress,
}: GoalValuesProps & { today: IsoDate; onPress: () => void }): ReactNode {
  const units = useUnits();
  const title = useGoalTitle(goal);
  const percent = calculateDisplayedPercent(goal, currentValue ?? goal.start, units);
  const { icon, tone } = GOAL_ICONS[goal.type];
  return (
    <Card onPress={onPress}>
      <Row>
        <IconAvatar icon={icon} tone={tone} />
        <Column gap="none" fill>
          <Text variant="rowTitle">{title}</Text>
          <Row gap="xs" wrap>
            <Text variant="caption" color="tertiary">
              {formatGoalSubtitle(goal, today)}
            </Text>
            <SyncTag collection="goals" id={goal.id} />
          </Row>
        </Column>
        <Text variant="numberMedium">{t('progress.goals.percent', { percent })}</Text>
      </Row>
      <Column gap="sm">
        <Column aria-hidden>
          <ProgressBar fraction={percent / 100} label={title} tone={tone} />
        </Column>
        <GoalValues goal={goal} currentValue={currentValue} />
      </Column>
    </Card>
  );
}

interface InactiveGoalCardProps {
  goal: Goal;
  state: Exclude<GoalState, 'active'>;
  onPress: () => void;
}

export function InactiveGoalCard({ goal, state, onPress }: InactiveGoalCardProps): ReactNode {
  return (
    <Card isFlush>
      <ListRow
        title={useGoalTitle(goal)}
        subtitle={state === 'achieved' && goal.achievedOn ? formatDate(goal.achievedOn) : undefined}
        trailing={<Tag {...STATE_TAGS[state]} label={t(`progress.goals.states.${state}`)} />}
        onPress={onPress}
      >
        <SyncTag collection="goals" id={goal.id} />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ currentValue: { fontFamily: FONTS.number } });
