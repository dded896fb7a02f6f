import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { NavigationHeader } from './NavigationHeader';
import { Screen } from './Screen';
import { UnavailableState } from './UnavailableState';

export function MissingRecordScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader />}>
      <UnavailableState
        icon={CircleAlert}
        tone="habit"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    </Screen>
  );
}
