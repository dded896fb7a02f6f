import dayjs from 'dayjs';
import { shallow } from 'zustand/vanilla/shallow';

import type { Reminder } from '@core/reminders/reminders';

import { t } from '@/i18n';
import type { PushGateway, ScheduledNotification } from '@/services/reminders/pushGateway';

/** iOS keeps 64 scheduled notifications, and the rest timer needs one. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;
const ID_PREFIX = 'reminder:';

function getReminderUrl({ kind, refId, date }: Reminder): string {
  switch (kind) {
    case 'workout':
      return `/workout/${encodeURIComponent(refId)}`;
    case 'habit':
      return `/habit/${encodeURIComponent(refId)}?date=${date}`;
    case 'measure':
      return `/log-weight?date=${date}`;
  }
}

/** Resolves the reminder's clock time in the device's current time zone. */
export function toNotification(reminder: Reminder): ScheduledNotification {
  return {
    id: ID_PREFIX + reminder.id,
    title: reminder.kind === 'measure' ? t('reminders.measure.title') : reminder.title,
    body: t(`reminders.${reminder.kind}.body`),
    fireAtMs: dayjs(reminder.fireAt).valueOf(),
    url: getReminderUrl(reminder),
  };
}

/** Returns the `notifications` that are missing from `others` or differ from their copy there. */
function subtractNotifications(
  notifications: readonly ScheduledNotification[],
  others: readonly ScheduledNotification[],
): ScheduledNotification[] {
  const othersById = new Map(others.map((other) => [other.id, other]));
  return notifications.filter(
    (notification) => !shallow(notification, othersById.get(notification.id)),
  );
}

/**
 * Makes the gateway hold exactly the nearest future `reminders`. Unchanged ones are scheduled again
 * only with `reschedulesAll`.
 */
export async function reconcileNotifications(
  pushGateway: PushGateway,
  reminders: readonly Reminder[],
  { reschedulesAll = false } = {},
): Promise<void> {
  const scheduled = (await pushGateway.listScheduled()).filter(({ id }) =>
    id.startsWith(ID_PREFIX),
  );
  const nowMs = Date.now();
  const notifications = reminders.map(toNotification);
  const upcoming = notifications
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
  // Android can deliver late, so a due reminder stays scheduled until its item is finished.
  const retained = [...notifications.filter(({ fireAtMs }) => fireAtMs <= nowMs), ...upcoming];

  for (const { id } of subtractNotifications(scheduled, retained)) await pushGateway.cancel(id);
  for (const notification of subtractNotifications(upcoming, reschedulesAll ? [] : scheduled)) {
    await pushGateway.schedule(notification);
  }
}
