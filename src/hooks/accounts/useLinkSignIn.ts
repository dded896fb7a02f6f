import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { useRuntime } from '../useRuntime';

/** Uses the emailed `code` on mount, and closes the screen once she is signed in. */
export function useLinkSignIn(code: string): {
  error: unknown;
  signInWithLink: () => Promise<void>;
} {
  const { session } = useRuntime();
  const [error, setError] = useState<unknown>(null);

  const signInWithLink = useCallback(() => {
    const signedInUser = session.getAccount()?.profile.getUser();
    return session.signInWithLink(code).then(() => {
      if (signedInUser?.isEmailVerified === false) showToast(t('accounts.link.emailConfirmed'));
      const keepsScreens =
        signedInUser?.hasPassword && session.getAccount()?.profile.getUser().hasPassword;
      if (keepsScreens) closeScreen();
      else router.replace('/');
    }, setError);
  }, [session, code]);

  useEffect(() => {
    void signInWithLink();
  }, [signInWithLink]);

  return { error, signInWithLink };
}
