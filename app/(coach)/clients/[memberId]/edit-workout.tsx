import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientWorkoutForm } from '@/components/plans/client/ClientWorkoutForm';
import { PendingScreen } from '@/components/plans/PendingScreen';
import { useClientWorkout } from '@/hooks/plans/useClientWorkout';
import { t } from '@/i18n';

export default function EditClientWorkoutScreen(): ReactNode {
  const { memberId, workoutId, date } =
    useLocalSearchParams<Record<'memberId' | 'workoutId' | 'date', string>>();
  const query = useClientWorkout(memberId, workoutId, date);
  if (!query.data) return <PendingScreen title={t('plans.adjust.title')} query={query} />;
  return <ClientWorkoutForm workout={query.data} date={date} />;
}
