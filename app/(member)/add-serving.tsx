import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { ServingForm } from '@/components/food/ServingForm';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { useFood } from '@/hooks/food/useFoodCatalog';
import { useMealDestination } from '@/hooks/food/useMealDestination';
import { t } from '@/i18n';

export default function AddServingScreen(): ReactNode {
  const { foodId } = useLocalSearchParams<{ foodId: string }>();
  const destination = useMealDestination();
  const { data: food, error, refetch } = useFood(Number(foodId));
  if (food) return <ServingForm food={food} destination={destination} />;
  return (
    <Screen header={<NavigationHeader title={t('food.serving.title')} dismissal="close" />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}
