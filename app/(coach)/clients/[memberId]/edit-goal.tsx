import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GoalForm } from '@/components/progress/GoalForm';
import { ScreenQueryView } from '@/components/ScreenQueryView';
import { useClientGoalRecords } from '@/hooks/coaching/useClientGoalRecords';
import { useSaveClientEdits } from '@/hooks/useClientRecords';
import { t } from '@/i18n';

export default function EditClientGoalScreen(): ReactNode {
  const { memberId, goalId = '' } = useLocalSearchParams<{ memberId: string; goalId?: string }>();
  const query = useClientGoalRecords(memberId);
  const saveEdits = useSaveClientEdits(memberId);
  return (
    <ScreenQueryView
      title={t(goalId ? 'progress.goals.edit' : 'progress.goals.add')}
      dismissal="close"
      query={query}
    >
      {(records) => (
        <GoalForm records={records} goal={records.get('goals', goalId)} onSave={saveEdits} />
      )}
    </ScreenQueryView>
  );
}
