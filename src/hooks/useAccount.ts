import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';

import type { ProfileUpdate, User } from '@core/accounts/schemas';
import type { UnitSystem } from '@core/common/units';

import type { Account } from '@/lib/accounts/openAccount';

export const OpenAccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(OpenAccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().profile.state);
}

/** The signed-in user's units, also when a coach views a client. */
export function useUnits(): UnitSystem {
  return useStore(useAccount().profile.state, (user) => user.units);
}

export function useIsOnline(): boolean {
  return useStore(useAccount().connection, (state) => state.isOnline);
}

/** Returns a function that saves profile fields on the phone and sends them when it can. */
export function useUpdateProfile(): (update: ProfileUpdate) => Promise<void> {
  const { profile, sync } = useAccount();
  return useCallback(
    async (update) => {
      await profile.queueUpdate(update);
      void sync.synchronize();
    },
    [profile, sync],
  );
}
