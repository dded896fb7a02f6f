import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { Goal } from '@core/progress/schemas';

import { Icon } from '@/components/Icon';
import {
  CELEBRATION_EMBLEM_SIZE,
  CelebrationScreen,
} from '@/components/progress/CelebrationScreen';
import { MissingRecordScreen } from '@/components/progress/MissingRecordScreen';
import { ProgressRing } from '@/components/ProgressRing';
import { useGoalTitle } from '@/hooks/progress/useGoalTitle';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';

function GoalCelebration({ goal }: { goal: Goal }): ReactNode {
  const overline = t('progress.goals.celebration.overline');
  return (
    <CelebrationScreen
      tone="nutrition"
      emblem={
        <ProgressRing
          fraction={1}
          label={overline}
          size={CELEBRATION_EMBLEM_SIZE}
          strokeWidth={10}
          tone="nutrition"
        >
          <Icon icon={Check} size={64} color="nutrition" />
        </ProgressRing>
      }
      overline={overline}
      title={useGoalTitle(goal)}
      message={t('progress.goals.celebration.message')}
      secondaryAction={{
        label: t('progress.goals.celebration.next'),
        onPress: () => router.replace('/edit-goal'),
      }}
    />
  );
}

export default function GoalAchievedScreen(): ReactNode {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  const goal = useRecord('goals', goalId);
  return goal ? <GoalCelebration goal={goal} /> : <MissingRecordScreen />;
}
