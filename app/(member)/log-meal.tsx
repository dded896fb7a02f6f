import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MealForm } from '@/components/food/MealForm';
import { useMealDestination } from '@/hooks/food/useMealDestination';

export default function LogMealScreen(): ReactNode {
  const { name = '', photoUrl } = useLocalSearchParams<{
    name?: string;
    photoUrl?: string;
  }>();
  const destination = useMealDestination();
  return <MealForm defaultValues={{ ...destination, name }} pickedPhotoPath={photoUrl} />;
}
