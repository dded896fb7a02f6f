import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { listScheduledHabits } from '@core/habits/dayStatus';
import { isHabitDone } from '@core/habits/streaks';

import { useToday } from '@/hooks/useClock';
import { useRecords, useRecordSelector } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { IconAvatar } from '../Avatar';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { HabitCheckRow } from './HabitCheckRow';

const HABIT_AVATAR = <IconAvatar icon={CircleCheck} tone="habit" />;

function FirstHabitPrompt(): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={t('habits.emptyTitle')}
        subtitle={t('habits.emptyMessage')}
        leading={HABIT_AVATAR}
        trailing={<Icon icon={Plus} />}
        onPress={() => router.push('/edit-habit')}
      />
    </ListCard>
  );
}

export function TodayHabits(): ReactNode {
  const today = useToday();
  const hasHabits = useRecords('habits').length > 0;
  const habits = useRecordSelector((records) => listScheduledHabits(records, today));
  const checkedCount = useRecordSelector(
    (records) => habits.filter((habit) => isHabitDone(records, habit.id, today)).length,
  );
  if (!hasHabits) return <FirstHabitPrompt />;

  const habitCount = habits.length;
  return (
    <Section
      title={t('habits.title')}
      detail={habitCount > 0 ? t('habits.checkedCount', { checkedCount, habitCount }) : undefined}
      action={{ label: t('habits.seeAll'), onPress: () => router.push('/habits') }}
    >
      <ListCard>
        {habits.map((habit) => (
          <HabitCheckRow key={habit.id} habit={habit} today={today} />
        ))}
        {habitCount === 0 && (
          <ListRow
            title={t('habits.restTitle')}
            subtitle={t('habits.restMessage')}
            leading={HABIT_AVATAR}
          />
        )}
      </ListCard>
    </Section>
  );
}
