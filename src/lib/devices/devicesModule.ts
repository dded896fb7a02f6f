import type { AccountContext, AccountModule } from '../accounts/AccountContext';

export type DevicesModule = AccountModule;

export function createDevicesModule(_context: AccountContext): DevicesModule {
  return {};
}
