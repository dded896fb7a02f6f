import type { Subscription } from '../deviceEvents';

/** `denied` means that only the system settings can grant it; `undetermined`, that a prompt can. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** An instant that has passed shows the notification at once. */
  fireAtMs: number;
  /** The route that a tap opens. */
  url: string;
  /** The Android channel. The default is `reminders`. */
  channel?: 'reminders' | 'messages';
}

export interface PushGateway {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Resolves to the device's token for remote delivery, or null when there is no push vendor. */
  registerToken: () => Promise<string | null>;
  /** Replaces a scheduled notification with the same id. */
  schedule: (notification: ScheduledNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also removes the delivered notifications. */
  cancelAll: () => Promise<void>;
  listScheduled: () => Promise<ScheduledNotification[]>;
  /** Also reports the tap that launched the app. */
  addTapListener: (listener: (url: string) => void) => Subscription;
}
