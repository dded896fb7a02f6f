import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GOAL_COLLECTIONS } from '@core/progress/goalSummaries';

import { GoalForm } from '@/components/progress/GoalForm';
import { useRecordReader } from '@/hooks/progress/useRecordReader';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecord } from '@/hooks/useRecords';

export default function EditGoalScreen(): ReactNode {
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  const records = useRecordReader(GOAL_COLLECTIONS);
  const goal = useRecord('goals', goalId);
  const { saveEdits } = useRecordActions();
  return <GoalForm records={records} goal={goal} onSave={saveEdits} />;
}
