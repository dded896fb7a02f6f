import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { EmptyState } from './EmptyState';
import { NavigationHeader } from './NavigationHeader';
import { Screen } from './Screen';

export function MissingRecordScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon={CircleAlert}
        tone="habit"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goBack'), variant: 'secondary', onPress: closeScreen }}
      />
    </Screen>
  );
}
