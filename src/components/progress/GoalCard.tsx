import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';
import { calculateDisplayedPercent, type GoalSummary } from '@core/progress/goalSummaries';
import type { Goal } from '@core/progress/schemas';

import { useGoalTitle } from '@/hooks/progress/useGoalTitle';
import { useIsWeightHidden } from '@/hooks/progress/useIsWeightHidden';
import { useUnits } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';
import { formatDate } from '@/lib/formatDate';
import { formatGoalSubtitle } from '@/lib/progress/formatGoal';

import { IconAvatar } from '../Avatar';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { SyncTag } from '../sync/SyncTag';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { GOAL_ICONS } from './goalIcons';
import { GoalValues } from './GoalValues';

const STATE_TAGS = {
  achieved: { tone: 'nutrition', icon: Check },
  suspended: { tone: 'habit', icon: Pause },
  abandoned: { tone: 'neutral' },
  hidden: { tone: 'body', icon: EyeOff },
} as const;

interface GoalCardProps extends GoalSummary {
  today: IsoDate;
  onPress: () => void;
}

function GoalProgressCard({ goal, currentValue, today, onPress }: GoalCardProps): ReactNode {
  const units = useUnits();
  const title = useGoalTitle(goal);
  const isNarrow = useIsNarrowScreen();
  const percent = calculateDisplayedPercent(goal, currentValue ?? goal.start, units);
  const { icon, tone } = GOAL_ICONS[goal.type];
  return (
    <Card onPress={onPress}>
      <Row>
        {!isNarrow && <IconAvatar icon={icon} tone={tone} />}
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

interface GoalStateCardProps {
  goal: Goal;
  state: keyof typeof STATE_TAGS;
  onPress: () => void;
}

function GoalStateCard({ goal, state, onPress }: GoalStateCardProps): ReactNode {
  return (
    <Card isFlush>
      <ListRow
        title={useGoalTitle(goal)}
        subtitle={state === 'achieved' && goal.achievedOn ? formatDate(goal.achievedOn) : undefined}
        accessory={<Tag {...STATE_TAGS[state]} label={t(`progress.goals.states.${state}`)} />}
        onPress={onPress}
      >
        <SyncTag collection="goals" id={goal.id} />
      </ListRow>
    </Card>
  );
}

export function GoalCard(props: GoalCardProps): ReactNode {
  const { goal, state, onPress } = props;
  // She knows the start and the target, so a percentage or a bar would reveal her weight.
  const isHidden = useIsWeightHidden() && goal.type === 'weight';
  if (state !== 'active') return <GoalStateCard goal={goal} state={state} onPress={onPress} />;
  if (isHidden) return <GoalStateCard goal={goal} state="hidden" onPress={onPress} />;
  return <GoalProgressCard {...props} />;
}
