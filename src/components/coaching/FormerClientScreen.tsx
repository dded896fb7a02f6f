import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { returnToScreen } from '@/lib/navigation';

import { EmptyState } from '../EmptyState';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';

export function FormerClientScreen({ name }: { name: string | undefined }): ReactNode {
  return (
    <Screen header={<NavigationHeader title={name} />}>
      <EmptyState
        icon={UserRoundX}
        tone="neutral"
        title={t('coaching.formerClient.title')}
        message={t('coaching.formerClient.message')}
        action={{
          label: t('coaching.formerClient.action'),
          onPress: () => returnToScreen('/clients'),
        }}
      />
    </Screen>
  );
}
