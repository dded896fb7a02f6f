import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { listGoalSummaries } from '@core/progress/goalSummaries';
import type { Goal } from '@core/progress/schemas';
import type { RecordReader } from '@core/sync/RecordSet';

import { useUser } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { GoalCard } from './GoalCard';
import { PregnancyNotice } from './PregnancyNotice';

interface GoalListProps {
  /** Must include `GOAL_COLLECTIONS`. */
  records: RecordReader;
  onOpenGoal: (goal: Goal) => void;
}

export function GoalList({ records, onOpenGoal }: GoalListProps): ReactNode {
  const today = useToday();
  const isMember = useUser().role === 'member';
  const summaries = listGoalSummaries(records, today);
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon={Target}
        title={t('progress.goals.emptyTitle')}
        message={t(`progress.goals.${isMember ? 'emptyForMember' : 'emptyForCoach'}`)}
      />
    );
  }

  return (
    <Column>
      {summaries.some(({ state }) => state === 'suspended') && <PregnancyNotice />}
      {summaries.map((summary) => (
        <GoalCard
          key={summary.goal.id}
          {...summary}
          today={today}
          onPress={() => onOpenGoal(summary.goal)}
        />
      ))}
    </Column>
  );
}
