import type { ReactNode } from 'react';

import { useSignOut } from '@/hooks/accounts/useSignOut';
import { t } from '@/i18n';

import { Row } from '../Layout';
import { Logo } from '../Logo';
import { TextLink } from '../TextLink';

export function SetupHeader(): ReactNode {
  return (
    <Row justify="space-between">
      <Logo />
      <TextLink isSmall label={t('accounts.signOut.action')} onPress={useSignOut()} />
    </Row>
  );
}
