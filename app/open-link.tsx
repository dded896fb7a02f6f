import { router, useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { useLinkSignIn } from '@/hooks/accounts/useLinkSignIn';
import { useOptionalAccount } from '@/hooks/accounts/useSession';
import { t } from '@/i18n';
import { describeError, getErrorBody } from '@/lib/errors';
import { closeScreen } from '@/lib/navigation';

const RETRIABLE_ERROR_CODES = ['offline', 'internal_error', 'unauthorized'];

function LinkStatus({ code }: { code: string }): ReactNode {
  const { error, signInWithLink } = useLinkSignIn(code);
  const isSignedIn = useOptionalAccount() !== null;
  if (!error)
    return (
      <EmptyState
        icon={MailCheck}
        tone="nutrition"
        title={t('accounts.link.verifyingTitle')}
        message={t('accounts.link.verifyingMessage')}
      />
    );
  if (RETRIABLE_ERROR_CODES.includes(getErrorBody(error).code))
    return <ErrorState error={error} onRetry={signInWithLink} />;
  return (
    <EmptyState
      icon={Link2Off}
      tone="habit"
      title={t('accounts.link.failedTitle')}
      message={describeError(error)}
      action={
        isSignedIn
          ? { label: t('common.continue'), onPress: closeScreen }
          : { label: t('accounts.link.sendAgain'), onPress: () => router.replace('/request-link') }
      }
    />
  );
}

export default function OpenLinkScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen header={<NavigationHeader dismissal="close" />}>
      <LinkStatus key={code} code={code} />
    </Screen>
  );
}
