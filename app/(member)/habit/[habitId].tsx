import { router, useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { HabitCalendar } from '@/components/habits/HabitCalendar';
import { StreakSummary } from '@/components/habits/StreakSummary';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useDateParam } from '@/hooks/useDateParam';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecordReader } from '@/hooks/useRecordReader';
import { t } from '@/i18n';
import { formatHabitSchedule } from '@/lib/habits/formatHabit';

export default function HabitScreen(): ReactNode {
  const { habitId } = useLocalSearchParams<{ habitId: string }>();
  const focusedDate = useDateParam();
  const today = useToday();
  const records = useRecordReader(['habits', 'habitChecks', 'pauses', 'badges']);
  const { saveRecord } = useRecordActions();
  const [reactivateHabit] = useAction(() => saveRecord('habits', { id: habitId, active: true }));
  const habit = records.get('habits', habitId);

  if (!habit) return <MissingRecordScreen />;

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('habits.edit')}
      onPress={() => router.push({ pathname: '/edit-habit', params: { habitId } })}
    />
  );
  return (
    <Screen header={<NavigationHeader trailing={editButton} />}>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {habit.title}
        </Text>
        <Text color="secondary">{formatHabitSchedule(habit)}</Text>
      </Column>
      {!habit.active && (
        <Notice
          icon={CirclePause}
          message={t('habits.inactiveNotice')}
          action={{ label: t('habits.reactivate'), onPress: reactivateHabit }}
        />
      )}
      <StreakSummary records={records} habit={habit} today={today} />
      <HabitCalendar records={records} habit={habit} today={today} focusedDate={focusedDate} />
    </Screen>
  );
}
