import type { ReactNode } from 'react';

import { AdminNotice } from '@/components/accounts/AdminNotice';
import { ChoosePassword } from '@/components/accounts/ChoosePassword';
import { Onboarding } from '@/components/accounts/onboarding/Onboarding';
import { AccountProvider } from '@/components/navigation/AccountStack';
import { useSessionStage } from '@/hooks/accounts/useSession';

/** What a signed-in account sees while it cannot open the tabs. */
export default function SetupScreen(): ReactNode {
  const stage = useSessionStage();
  return (
    <AccountProvider>
      {stage === 'passwordRequired' && <ChoosePassword />}
      {stage === 'onboarding' && <Onboarding />}
      {stage === 'admin' && <AdminNotice />}
    </AccountProvider>
  );
}
