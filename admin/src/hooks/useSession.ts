import { useSyncExternalStore } from 'react';

import { type Session, sessionStore } from '../lib/sessionStore';

export function useSession(): Session | null {
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getSession);
}
