import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HabitForm } from '@/components/habits/HabitForm';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecord } from '@/hooks/useRecords';

export default function EditHabitScreen(): ReactNode {
  const { habitId } = useLocalSearchParams<{ habitId?: string }>();
  const habit = useRecord('habits', habitId);
  const { saveEdits } = useRecordActions();
  return <HabitForm key={habit?.id} habit={habit} onSave={saveEdits} />;
}
