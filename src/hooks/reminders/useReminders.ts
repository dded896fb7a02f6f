import dayjs from 'dayjs';
import { useStore } from 'zustand';

import type { LocalDateTime, Reminder } from '@core/reminders/reminders';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useCurrentMinute } from '../useClock';

function useLocalDateTime(): LocalDateTime {
  return dayjs(useCurrentMinute()).format('YYYY-MM-DDTHH:mm');
}

function useReminders(): Reminder[] {
  return useStore(useAccount().reminders.state, (state) => state.reminders);
}

export function useNextReminder(): Reminder | undefined {
  const now = useLocalDateTime();
  return useReminders().find(({ fireAt }) => fireAt > now);
}

/** Today's reminders whose time has passed and whose item is unfinished. */
export function useDueReminders(): Reminder[] {
  const now = useLocalDateTime();
  return useReminders().filter(({ fireAt }) => fireAt <= now);
}

/** `enableNotifications` prompts, or opens the system settings once prompting is impossible. */
export function useNotificationPermission(): {
  areNotificationsOff: boolean;
  enableNotifications: () => Promise<void>;
} {
  const { reminders, services } = useAccount();
  const permission = useStore(reminders.state, (state) => state.permission);
  const [enableNotifications] = useAction(() =>
    permission === 'denied' ? services.systemUi.openAppSettings() : reminders.requestPermission(),
  );
  return {
    areNotificationsOff: permission !== null && permission !== 'granted',
    enableNotifications,
  };
}
