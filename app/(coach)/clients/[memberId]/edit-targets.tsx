import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NutritionTargetForm } from '@/components/food/NutritionTargetForm';
import { ScreenQueryView } from '@/components/ScreenQueryView';
import { useClientRecords, useSaveClientEdits } from '@/hooks/useClientRecords';
import { t } from '@/i18n';

export default function EditClientTargetsScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useClientRecords(memberId, { collections: ['nutritionTargets'] });
  const saveEdits = useSaveClientEdits(memberId);
  return (
    <ScreenQueryView title={t('food.target.title')} dismissal="close" query={query}>
      {(records) => <NutritionTargetForm records={records} onSave={saveEdits} />}
    </ScreenQueryView>
  );
}
