import { KeyRound, LogOut } from 'lucide-react';
import type { ReactNode } from 'react';

import { ActionButton } from '../components/ActionButton';
import { DialogButton } from '../components/dialogs/DialogButton';
import { Identity } from '../components/Identity';
import { PageHeader } from '../components/PageHeader';
import { Person } from '../components/Person';
import { useSession } from '../hooks/useSession';
import { PasswordDialog } from './PasswordDialog';
import { signOut } from './requests';

export function AccountPage(): ReactNode {
  const session = useSession();
  return (
    <>
      <PageHeader title="Account" description="Your own access to the console." />
      <ul className="card account-settings">
        <li>
          {session && <Person person={session.user} />}
          <ActionButton icon={LogOut} onAction={signOut}>
            Sign out
          </ActionButton>
        </li>
        <li>
          <Identity
            avatar={<KeyRound />}
            tone="neutral"
            title="Password"
            caption="If you were given one, replace it with your own."
          />
          <DialogButton size="small" dialog={<PasswordDialog />}>
            Change password
          </DialogButton>
        </li>
      </ul>
    </>
  );
}
