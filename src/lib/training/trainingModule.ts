import type { AccountContext, AccountModule } from '../accounts/AccountContext';

export type TrainingModule = AccountModule;

export function createTrainingModule(_context: AccountContext): TrainingModule {
  return {};
}
