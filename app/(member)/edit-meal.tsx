import { useLocalSearchParams } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { MealForm } from '@/components/food/MealForm';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';

export default function EditMealScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const storedEntry = useRecord('mealEntries', entryId);
  // The first version read is kept, so that the form stays on screen after a deletion.
  const [entry, setEntry] = useState(storedEntry);
  if (storedEntry && !entry) setEntry(storedEntry);

  if (entry?.source === 'app') return <MealForm entry={entry} />;
  return (
    <Screen header={<NavigationHeader title={t('food.form.editTitle')} dismissal="close" />}>
      <EmptyState
        icon={Utensils}
        tone="nutrition"
        title={t('food.form.unavailableTitle')}
        message={t(entry ? 'common.errors.read_only' : 'common.errors.not_found')}
      />
    </Screen>
  );
}
