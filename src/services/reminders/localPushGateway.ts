import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type { Subscription } from '../deviceEvents';
import type { NotificationPermission, PushGateway, ScheduledNotification } from './pushGateway';

/** iOS refuses a trigger that is less than a second ahead. */
const MIN_DELAY_MS = 1500;

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channel of ['reminders', 'messages'] as const) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: t(`reminders.channels.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, title, body, fireAtMs, channel: channelId = 'reminders' } = notification;
  const isDue = fireAtMs < Date.now() + MIN_DELAY_MS;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { ...notification } },
    trigger: isDue
      ? { channelId }
      : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId },
  });
}

function toScheduledNotification({
  content,
}: Notifications.NotificationRequest): ScheduledNotification {
  return content.data as unknown as ScheduledNotification;
}

function addTapListener(listener: (url: string) => void): Subscription {
  const reportResponse = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(toScheduledNotification(response.notification.request).url);
  };
  reportResponse(Notifications.getLastNotificationResponse());
  return Notifications.addNotificationResponseReceivedListener(reportResponse);
}

/** Schedules on the phone through expo-notifications, because Sorrel has no push vendor. */
export function createLocalPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android shows its permission prompt only once a channel exists.
  const channelCreation = createAndroidChannels();

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channelCreation;
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    registerToken: async () => null,
    async schedule(notification) {
      await channelCreation;
      await scheduleNotification(notification);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    listScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toScheduledNotification),
    addTapListener,
  };
}
