import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GOAL_COLLECTIONS } from '@core/progress/goalSummaries';

import { useRecordReader } from '@/hooks/useRecordReader';

import { GoalList } from './GoalList';

export function MemberGoals(): ReactNode {
  const records = useRecordReader(GOAL_COLLECTIONS);
  return (
    <GoalList
      records={records}
      onOpenGoal={({ id }) => router.push({ pathname: '/edit-goal', params: { goalId: id } })}
    />
  );
}
