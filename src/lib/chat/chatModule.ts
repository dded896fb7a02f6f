import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import type { MediaModule } from '../media/mediaModule';

export type ChatModule = AccountModule;

export function createChatModule(_context: AccountContext, _media: MediaModule): ChatModule {
  return {};
}
