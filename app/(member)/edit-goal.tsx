import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GOAL_COLLECTIONS } from '@core/progress/goalSummaries';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { GoalForm } from '@/components/progress/GoalForm';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecordReader } from '@/hooks/useRecordReader';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';

export default function EditGoalScreen(): ReactNode {
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  const records = useRecordReader(GOAL_COLLECTIONS);
  const goal = useRecordSnapshot('goals', goalId);
  const { saveEdits } = useRecordActions();
  if (goalId && !goal) return <MissingRecordScreen />;
  return <GoalForm records={records} goal={goal} onSave={saveEdits} />;
}
