import type { AccountContext, AccountModule } from '../accounts/AccountContext';

export interface RemindersModule extends AccountModule {
  /** Shows the system's notification prompt. */
  requestPermission: () => Promise<unknown>;
}

export function createRemindersModule({ services }: AccountContext): RemindersModule {
  return { requestPermission: () => services.pushGateway.requestPermission() };
}
