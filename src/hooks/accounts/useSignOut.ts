import { t } from '@/i18n';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useRuntime } from '../useRuntime';

/** Returns a function that signs out, after a warning if that would discard unsent items. */
export function useSignOut(): () => Promise<void> {
  const { session } = useRuntime();
  const account = useAccount();
  const confirmAction = useConfirm();
  const [signOut] = useAction(async () => {
    const count = account.countUnsentItems();
    const isConfirmed =
      count === 0 ||
      (await confirmAction({
        title: t('accounts.signOut.unsentTitle', { count }),
        message: t('accounts.signOut.unsentMessage'),
        confirmLabel: t('accounts.signOut.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await session.signOut();
  });
  return signOut;
}
