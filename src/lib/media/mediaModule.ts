import type { AccountContext, AccountModule } from '../accounts/AccountContext';

export type MediaModule = AccountModule;

export function createMediaModule(_context: AccountContext): MediaModule {
  return {};
}
