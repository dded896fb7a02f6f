import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@core/common/dates';
import { listReminders, type Reminder } from '@core/reminders/reminders';

import type { NotificationPermission } from '@/services/reminders/pushGateway';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import { getDeviceTimezone, getToday } from '../clock';
import { RetryingTask } from '../sync/RetryingTask';
import { reconcileNotifications } from './reminderNotifications';

/** Keeps the work out of the frame that shows an edit, and merges a burst of edits. */
const EDIT_DEBOUNCE_MS = 300;

interface RemindersState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  reminders: Reminder[];
}

export interface RemindersModule extends AccountModule {
  state: StoreApi<RemindersState>;
  /** Shows the system's notification prompt. */
  requestPermission: () => Promise<void>;
}

function getCalendarKey(): string {
  return `${getToday()} ${getDeviceTimezone()}`;
}

export function createRemindersModule({
  profile,
  records,
  reportError,
  services,
}: AccountContext): RemindersModule {
  const { deviceEvents, pushGateway } = services;
  const state = createStore<RemindersState>()(() => ({ permission: null, reminders: [] }));
  let calendarKey = getCalendarKey();
  // A force stop on Android removes the alarms, but expo-notifications still lists them.
  let reschedulesAll = true;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  const reconciliation = new RetryingTask(async () => {
    const permission = await pushGateway.getPermission();
    const reminders = listReminders(records.visible, profile.getUser(), getToday());
    calendarKey = getCalendarKey();
    state.setState({ permission, reminders });
    await reconcileNotifications(pushGateway, permission === 'granted' ? reminders : [], {
      reschedulesAll,
    });
    reschedulesAll = false;
  }, reportError);

  const scheduleReconciliation = (): void => {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => void reconciliation.run(), EDIT_DEBOUNCE_MS);
  };
  const unsubscribeFromRecords = records.state.subscribe(scheduleReconciliation);
  const unsubscribeFromProfile = profile.state.subscribe(scheduleReconciliation);
  const foregroundSubscription = deviceEvents.addForegroundListener(scheduleReconciliation);
  // React Native has no event for midnight or for a change of time zone.
  const calendarTimer = setInterval(() => {
    if (calendarKey !== getCalendarKey()) scheduleReconciliation();
  }, MINUTE_MS);

  return {
    state,
    refresh: () => reconciliation.run(),
    async requestPermission() {
      await pushGateway.requestPermission();
      await reconciliation.run();
    },
    stop() {
      unsubscribeFromRecords();
      unsubscribeFromProfile();
      foregroundSubscription.remove();
      clearInterval(calendarTimer);
      clearTimeout(debounceTimer);
      reconciliation.stop();
    },
    async clear() {
      // A stopped task only waits for the run in progress, which could still schedule.
      await reconciliation.run();
      await pushGateway.cancelAll();
    },
  };
}
