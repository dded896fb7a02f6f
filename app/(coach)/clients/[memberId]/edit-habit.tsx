import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HabitForm } from '@/components/habits/HabitForm';
import { ScreenQueryView } from '@/components/ScreenQueryView';
import { useClientRecords, useSaveClientEdits } from '@/hooks/useClientRecords';
import { t } from '@/i18n';

export default function EditClientHabitScreen(): ReactNode {
  const { memberId, habitId = '' } = useLocalSearchParams<{ memberId: string; habitId?: string }>();
  const query = useClientRecords(memberId, { collections: ['habits'] });
  const saveEdits = useSaveClientEdits(memberId);
  return (
    <ScreenQueryView
      title={t(habitId ? 'habits.edit' : 'habits.add')}
      dismissal="close"
      query={query}
    >
      {(records) => <HabitForm habit={records.get('habits', habitId)} onSave={saveEdits} />}
    </ScreenQueryView>
  );
}
