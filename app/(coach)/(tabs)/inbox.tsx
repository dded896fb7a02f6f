import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { t } from '@/i18n';

export default function InboxScreen(): ReactNode {
  return (
    <Screen header={<TabHeader overline={t('common.appName')} title={t('common.tabs.inbox')} />}>
      <SkeletonList />
    </Screen>
  );
}
