import { localPushGateway, type PushGateway } from './pushGateway';

export interface ReminderServices {
  pushGateway: PushGateway;
}

export function createReminderServices(): ReminderServices {
  return { pushGateway: localPushGateway };
}
