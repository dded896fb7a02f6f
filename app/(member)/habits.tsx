import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { HabitList } from '@/components/habits/HabitList';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { useAccount } from '@/hooks/useAccount';
import { useRecordReader } from '@/hooks/useRecordReader';
import { t } from '@/i18n';

export default function HabitsScreen(): ReactNode {
  const { refresh } = useAccount();
  const records = useRecordReader(['habits', 'habitChecks', 'pauses']);
  return (
    <Screen
      header={<NavigationHeader title={t('habits.title')} />}
      footer={
        <Button icon={Plus} label={t('habits.add')} onPress={() => router.push('/edit-habit')} />
      }
      onRefresh={refresh}
    >
      <InitialSyncGate>
        <HabitList
          records={records}
          onOpenHabit={({ id }) =>
            router.push({ pathname: '/habit/[habitId]', params: { habitId: id } })
          }
        />
      </InitialSyncGate>
    </Screen>
  );
}
