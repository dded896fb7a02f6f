import { ACCOUNT_REQUESTS } from './accounts';
import { ADMIN_REQUESTS } from './admin';
import { CHAT_REQUESTS } from './chat';
import { COMMUNITY_REQUESTS } from './community';
import { DEVICE_REQUESTS } from './devices';
import { PLAN_REQUESTS } from './plans';
import { RECORD_REQUESTS } from './records';

const REQUEST_FACTORIES = {
  ...ACCOUNT_REQUESTS,
  ...ADMIN_REQUESTS,
  ...CHAT_REQUESTS,
  ...COMMUNITY_REQUESTS,
  ...DEVICE_REQUESTS,
  ...PLAN_REQUESTS,
  ...RECORD_REQUESTS,
};

/**
 * Creates the resources that a route or event needs, and returns valid `{ params, query, body }`.
 * `scenario` is `{ server, admin, coach, member }`. An operation without input needs no factory.
 */
export async function createValidRequest(operation, scenario) {
  return (await REQUEST_FACTORIES[operation]?.(scenario)) ?? {};
}
