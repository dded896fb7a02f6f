import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientWorkoutForm } from '@/components/plans/client/ClientWorkoutForm';
import { PendingScreen } from '@/components/plans/PendingScreen';
import { useClient } from '@/hooks/coaching/useClients';
import { useClientWorkout } from '@/hooks/plans/useClientWorkout';
import { t } from '@/i18n';

export default function EditClientWorkoutScreen(): ReactNode {
  const { memberId, workoutId, date } =
    useLocalSearchParams<Record<'memberId' | 'workoutId' | 'date', string>>();
  const clientQuery = useClient(memberId);
  const workoutQuery = useClientWorkout(memberId, workoutId, date);
  const title = t('plans.adjust.title');

  if (!clientQuery.data) return <PendingScreen title={title} query={clientQuery} />;
  if (!workoutQuery.data) return <PendingScreen title={title} query={workoutQuery} />;
  return (
    <ClientWorkoutForm clientName={clientQuery.data.name} workout={workoutQuery.data} date={date} />
  );
}
