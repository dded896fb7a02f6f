import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HabitForm } from '@/components/habits/HabitForm';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';

export default function EditHabitScreen(): ReactNode {
  const { habitId } = useLocalSearchParams<{ habitId?: string }>();
  const habit = useRecordSnapshot('habits', habitId);
  const { saveEdits } = useRecordActions();
  if (habitId && !habit) return <MissingRecordScreen />;
  return <HabitForm habit={habit} onSave={saveEdits} />;
}
