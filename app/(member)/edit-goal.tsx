import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { GOAL_COLLECTIONS } from '@core/progress/goalSummaries';

import { GoalForm } from '@/components/progress/GoalForm';
import { MissingRecordScreen } from '@/components/progress/MissingRecordScreen';
import { useRecordReader } from '@/hooks/progress/useRecordReader';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecord } from '@/hooks/useRecords';

export default function EditGoalScreen(): ReactNode {
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  const records = useRecordReader(GOAL_COLLECTIONS);
  // A snapshot, so that the form stays mounted while it closes after a deletion.
  const [goal] = useState(useRecord('goals', goalId));
  const { saveEdits } = useRecordActions();
  if (goalId && !goal) return <MissingRecordScreen />;
  return <GoalForm records={records} goal={goal} onSave={saveEdits} />;
}
