import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WorkoutLogForm } from '@/components/training/history/WorkoutLogForm';
import { WorkoutNotFound } from '@/components/training/WorkoutNotFound';
import { useRecord } from '@/hooks/useRecords';

export default function EditWorkoutLogScreen(): ReactNode {
  const { logId } = useLocalSearchParams<{ logId?: string }>();
  const log = useRecord('workoutLogs', logId);
  return log && log.source !== 'import' ? <WorkoutLogForm log={log} /> : <WorkoutNotFound />;
}
