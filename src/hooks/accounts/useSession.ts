import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { requiresOnboarding } from '@core/accounts/profile';
import type { Role, User } from '@core/accounts/schemas';

import type { Account } from '@/lib/accounts/openAccount';

import { useRuntime } from '../useRuntime';

/** Determines which route groups are reachable. */
export type SessionStage = 'signedOut' | 'passwordRequired' | 'onboarding' | Role;

function getSessionStage(user: User | undefined): SessionStage {
  if (!user) return 'signedOut';
  if (!user.hasPassword) return 'passwordRequired';
  return requiresOnboarding(user) ? 'onboarding' : user.role;
}

export function useOptionalAccount(): Account | null {
  return useStore(useRuntime().session.state, (state) => state.account);
}

export function useExpiredEmail(): string | null {
  return useStore(useRuntime().session.state, (state) => state.expiredEmail);
}

export function useSessionStage(): SessionStage {
  const profile = useOptionalAccount()?.profile;
  const subscribeToProfile = useCallback(
    (listener: () => void) => profile?.state.subscribe(listener) ?? (() => undefined),
    [profile],
  );
  return useSyncExternalStore(subscribeToProfile, () => getSessionStage(profile?.getUser()));
}
