import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { useNotificationPermission } from '@/hooks/reminders/useReminders';
import { t } from '@/i18n';

import { Notice } from '../Notice';

/** Renders nothing while notifications are allowed. */
export function PermissionNotice({ message }: { message: string }): ReactNode {
  const { areNotificationsOff, enableNotifications } = useNotificationPermission();
  return areNotificationsOff ? (
    <Notice
      icon={BellOff}
      message={message}
      action={{ label: t('reminders.turnOn'), onPress: enableNotifications }}
    />
  ) : null;
}
