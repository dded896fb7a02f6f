import { useLocalSearchParams } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { MealForm } from '@/components/food/MealForm';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { UnavailableState } from '@/components/UnavailableState';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import { t } from '@/i18n';

export default function EditMealScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useRecordSnapshot('mealEntries', entryId);

  if (entry?.source === 'app') return <MealForm entry={entry} />;
  return (
    <Screen header={<NavigationHeader title={t('food.form.editTitle')} dismissal="close" />}>
      <UnavailableState
        icon={Utensils}
        tone="nutrition"
        title={t('food.form.unavailableTitle')}
        message={t(entry ? 'common.errors.read_only' : 'common.errors.not_found')}
      />
    </Screen>
  );
}
