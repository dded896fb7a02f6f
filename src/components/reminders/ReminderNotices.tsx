import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { getTimeOfDay, type Reminder } from '@core/reminders/reminders';

import { useDueReminders, useNotificationPermission } from '@/hooks/reminders/useReminders';
import { t } from '@/i18n';
import { formatTime } from '@/lib/formatDate';
import { toNotification } from '@/lib/reminders/reminderNotifications';

import { Notice } from '../Notice';
import { PermissionNotice } from './PermissionNotice';

function DueReminderNotice({ reminder }: { reminder: Reminder }): ReactNode {
  const { title, url } = toNotification(reminder);
  return (
    <Notice
      icon={BellRing}
      tone="body"
      message={t('reminders.due', { title, time: formatTime(getTimeOfDay(reminder.fireAt)) })}
      action={{ label: t('reminders.open'), onPress: () => router.push(url) }}
    />
  );
}

/** Shows the due reminders in the app while the system cannot show them. */
export function ReminderNotices(): ReactNode {
  const { areNotificationsOff } = useNotificationPermission();
  const dueReminders = useDueReminders();
  return (
    <>
      <PermissionNotice message={t('reminders.permissionOff')} />
      {areNotificationsOff &&
        dueReminders.map((reminder) => <DueReminderNotice key={reminder.id} reminder={reminder} />)}
    </>
  );
}
