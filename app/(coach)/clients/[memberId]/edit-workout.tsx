import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientWorkoutForm } from '@/components/plans/client/ClientWorkoutForm';
import { ScreenQueryView } from '@/components/ScreenQueryView';
import { useClient } from '@/hooks/coaching/useClients';
import { useClientWorkout } from '@/hooks/plans/useClientWorkout';
import { t } from '@/i18n';

export default function EditClientWorkoutScreen(): ReactNode {
  const { memberId, workoutId, date } =
    useLocalSearchParams<Record<'memberId' | 'workoutId' | 'date', string>>();
  const clientQuery = useClient(memberId);
  const workoutQuery = useClientWorkout(memberId, workoutId, date);
  const headerProps = { title: t('plans.adjust.title'), dismissal: 'close' } as const;

  return (
    <ScreenQueryView {...headerProps} query={clientQuery}>
      {({ name }) => (
        <ScreenQueryView {...headerProps} query={workoutQuery}>
          {(workout) => <ClientWorkoutForm clientName={name} workout={workout} date={date} />}
        </ScreenQueryView>
      )}
    </ScreenQueryView>
  );
}
