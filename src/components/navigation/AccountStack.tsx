import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useOptionalAccount } from '@/hooks/accounts/useSession';
import { OpenAccountContext } from '@/hooks/useAccount';

import { ScreenStack } from './ScreenStack';

/** Provides the open account to `children`, and renders nothing without one. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useOptionalAccount();
  if (!account) return null;
  return (
    // Query observers keep their first client, so a new account remounts the screens.
    <OpenAccountContext key={account.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </OpenAccountContext>
  );
}

/** The layout of a route group whose screens need the account. */
export function AccountStack(): ReactNode {
  return (
    <AccountProvider>
      <ScreenStack />
    </AccountProvider>
  );
}
