import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Goal } from '@core/progress/schemas';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import {
  CELEBRATION_EMBLEM_SIZE,
  CelebrationScreen,
} from '@/components/progress/CelebrationScreen';
import { GoalEmblem } from '@/components/progress/GoalEmblem';
import { useGoalTitle } from '@/hooks/progress/useGoalTitle';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';

function GoalCelebration({ goal }: { goal: Goal }): ReactNode {
  return (
    <CelebrationScreen
      tone="nutrition"
      emblem={<GoalEmblem size={CELEBRATION_EMBLEM_SIZE} />}
      overline={t('progress.goals.celebration.overline')}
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
