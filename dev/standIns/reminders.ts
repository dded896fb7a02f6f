import type { Subscription } from '@/services/deviceEvents';
import type { ReminderServices } from '@/services/reminders';
import type { BackgroundTasks } from '@/services/reminders/backgroundTasks';
import type {
  NotificationPermission,
  PushGateway,
  ScheduledNotification,
} from '@/services/reminders/pushGateway';

declare global {
  /** Set before launch to start with another permission than `granted`. */
  var sorrelNotificationPermission: NotificationPermission | undefined;
  /** The running app's fakes, for the browser's console and the end-to-end tests. */
  var sorrelReminders: { pushGateway: FakePushGateway; backgroundTasks: FakeBackgroundTasks };
}

export class FakePushGateway implements PushGateway {
  /** Each `schedule` and `cancel` call as `<method> <id>`. */
  readonly calls: string[] = [];
  private readonly notificationsById = new Map<string, ScheduledNotification>();
  private readonly tapListeners = new Set<(url: string) => void>();
  private launchUrl: string | null = null;

  constructor(public permission: NotificationPermission = 'granted') {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async registerToken(): Promise<string> {
    return 'fake-push-token';
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    this.calls.push(`schedule ${notification.id}`);
    this.notificationsById.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.calls.push(`cancel ${id}`);
    this.notificationsById.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.notificationsById.clear();
  }

  async listScheduled(): Promise<ScheduledNotification[]> {
    return [...this.notificationsById.values()];
  }

  addTapListener(listener: (url: string) => void): Subscription {
    if (this.launchUrl) listener(this.launchUrl);
    this.launchUrl = null;
    this.tapListeners.add(listener);
    return { remove: () => void this.tapListeners.delete(listener) };
  }

  /** Delivers a scheduled notification and taps it. */
  fireNotification(id: string): void {
    const notification = this.notificationsById.get(id);
    if (!notification) throw new Error(`No notification with id ${id} is scheduled`);
    this.notificationsById.delete(id);
    this.tapNotification(notification.url);
  }

  /** A tap without a listener is the one that launches the app. */
  tapNotification(url: string): void {
    if (this.tapListeners.size === 0) this.launchUrl = url;
    this.tapListeners.forEach((listener) => listener(url));
  }
}

class FakeBackgroundTasks implements BackgroundTasks {
  runTask: () => Promise<void> = () => Promise.reject(new Error('No task is registered'));

  async registerPeriodicTask(runTask: () => Promise<void>): Promise<void> {
    this.runTask = runTask;
  }
}

export function createReminderStandIns(): ReminderServices {
  globalThis.sorrelReminders = {
    pushGateway: new FakePushGateway(globalThis.sorrelNotificationPermission),
    backgroundTasks: new FakeBackgroundTasks(),
  };
  return globalThis.sorrelReminders;
}
