import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';

import { useOpenServerPage } from '@/hooks/accounts/useOpenServerPage';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { SetupHeader } from './SetupHeader';

export function AdminNotice(): ReactNode {
  const openConsole = useOpenServerPage('/console');
  return (
    <Screen header={<SetupHeader />}>
      <EmptyState
        icon={Monitor}
        tone="body"
        title={t('accounts.admin.title')}
        message={t('accounts.admin.message')}
        action={{ label: t('accounts.admin.openConsole'), onPress: openConsole }}
      />
    </Screen>
  );
}
