import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon={Compass}
        tone="body"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
