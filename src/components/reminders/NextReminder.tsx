import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { getTimeOfDay } from '@core/reminders/reminders';

import { useNextReminder } from '@/hooks/reminders/useReminders';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { getLocalDate } from '@/lib/clock';
import { formatRelativeDate, formatTime } from '@/lib/formatDate';
import { toNotification } from '@/lib/reminders/reminderNotifications';

import { IconAvatar } from '../Avatar';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const REMINDER_TONES = { workout: 'training', habit: 'habit', measure: 'body' } as const;

export function NextReminder(): ReactNode {
  const today = useToday();
  const reminder = useNextReminder();
  if (!reminder) return null;

  const { title, url, fireAtMs } = toNotification(reminder);
  return (
    <Section title={t('reminders.next')}>
      <ListCard>
        <ListRow
          leading={<IconAvatar icon={Bell} tone={REMINDER_TONES[reminder.kind]} />}
          title={t('reminders.nextAt', {
            date: formatRelativeDate(getLocalDate(fireAtMs), today),
            time: formatTime(getTimeOfDay(reminder.fireAt)),
          })}
          subtitle={t(`reminders.nextFor.${reminder.kind}`, { title })}
          onPress={() => router.push(url)}
        />
      </ListCard>
    </Section>
  );
}
