import type { ReminderServices } from '@/services/reminders';

export function createReminderStandIns(): ReminderServices {
  return { pushGateway: { requestPermission: async () => true } };
}
