import { useEffect } from 'react';
import { type Blocker, useBlocker } from 'react-router';

/** While `isActive`, blocks the console's navigations and has the browser confirm an unload. */
export function useNavigationGuard(isActive: boolean): Blocker {
  useEffect(() => {
    if (!isActive) return;
    const confirmUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [isActive]);
  return useBlocker(isActive);
}
