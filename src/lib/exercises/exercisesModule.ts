import type { AccountContext, AccountModule } from '../accounts/AccountContext';

export type ExercisesModule = AccountModule;

export function createExercisesModule(_context: AccountContext): ExercisesModule {
  return {};
}
