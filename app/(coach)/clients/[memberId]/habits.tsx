import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { Habit } from '@core/habits/schemas';

import { Button } from '@/components/Button';
import { ClientHeader } from '@/components/coaching/ClientHeader';
import { HabitList } from '@/components/habits/HabitList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useClient } from '@/hooks/coaching/useClients';
import { useClientRecords } from '@/hooks/useClientRecords';
import { t } from '@/i18n';

export default function ClientHabitsScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { data: client } = useClient(memberId);
  // A streak has no maximum length, so the checks have no date bound.
  const query = useClientRecords(memberId, { collections: ['habits', 'habitChecks', 'pauses'] });

  function openHabitForm(habit?: Habit): void {
    router.push({
      pathname: '/clients/[memberId]/edit-habit',
      params: { memberId, habitId: habit?.id },
    });
  }

  return (
    <Screen
      header={<ClientHeader memberId={memberId} title={t('coaching.program.habits')} />}
      footer={<Button icon={Plus} label={t('habits.add')} onPress={openHabitForm} />}
    >
      <QueryView query={query}>
        {(records) => (
          <HabitList records={records} today={client?.today} onOpenHabit={openHabitForm} />
        )}
      </QueryView>
    </Screen>
  );
}
