import { Mutex } from 'async-mutex';

import type { DraftTimer } from '@core/training/draft/workoutDraft';

import { t } from '@/i18n';
import type { PushGateway } from '@/services/reminders/pushGateway';

const NOTIFICATION_ID = 'rest-timer';

/** Returns a function that schedules the notification for `timer`, or cancels it for null. */
export function createTimerNotifier(
  pushGateway: PushGateway,
): (timer: DraftTimer | null) => Promise<void> {
  // A cancellation must not overtake the scheduling call before it.
  const mutex = new Mutex();
  return (timer) =>
    mutex.runExclusive(async () => {
      if (!timer) return pushGateway.cancel(NOTIFICATION_ID);
      if ((await pushGateway.getPermission()) !== 'granted') return;
      await pushGateway.schedule({
        id: NOTIFICATION_ID,
        title: t(`training.timer.${timer.kind}.endTitle`),
        body: t(`training.timer.${timer.kind}.endMessage`),
        fireAtMs: timer.endsAtMs,
        url: '/log-workout',
      });
    });
}
