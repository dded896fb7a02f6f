import type { LinkRequest } from '@core/accounts/schemas';

import { t } from '@/i18n';
import { showToast } from '@/lib/toast';

import { useUser } from '../useAccount';
import { useAction } from '../useAction';
import { useRuntime } from '../useRuntime';

/** Returns a function that emails a link to the signed-in user. */
export function useEmailLink(purpose: LinkRequest['purpose']): () => Promise<void> {
  const { session } = useRuntime();
  const { email } = useUser();
  const [sendLink] = useAction(async () => {
    await session.requestLink({ email, purpose });
    showToast(t('settings.linkSent'));
  });
  return sendLink;
}
