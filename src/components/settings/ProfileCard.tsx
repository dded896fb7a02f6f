import { router } from 'expo-router';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';

import { useEmailLink } from '@/hooks/settings/useEmailLink';
import { useUser } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';

import { Avatar } from '../Avatar';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

export function ProfileCard(): ReactNode {
  const { name, email, isEmailVerified } = useUser();
  const isNarrow = useIsNarrowScreen();
  const sendConfirmationLink = useEmailLink('verifyEmail');
  return (
    <>
      <ListCard>
        <ListRow
          leading={!isNarrow && <Avatar name={name} size={52} />}
          title={name}
          subtitle={email}
          aria-label={t('settings.editProfile')}
          onPress={() => router.push('/settings/edit-profile')}
        />
      </ListCard>
      {!isEmailVerified && (
        <Notice
          icon={MailWarning}
          message={t('settings.emailUnconfirmed')}
          action={{ label: t('settings.sendConfirmation'), onPress: sendConfirmationLink }}
        />
      )}
    </>
  );
}
