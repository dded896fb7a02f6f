import { type BackgroundTasks, systemBackgroundTasks } from './backgroundTasks';
import { createLocalPushGateway } from './localPushGateway';
import type { PushGateway } from './pushGateway';

export interface ReminderServices {
  pushGateway: PushGateway;
  backgroundTasks: BackgroundTasks;
}

export function createReminderServices(): ReminderServices {
  return { pushGateway: createLocalPushGateway(), backgroundTasks: systemBackgroundTasks };
}
