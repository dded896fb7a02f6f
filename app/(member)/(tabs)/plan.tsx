import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { t } from '@/i18n';

export default function PlanScreen(): ReactNode {
  return (
    <Screen header={<TabHeader overline={t('common.appName')} title={t('common.tabs.plan')} />}>
      <SkeletonList />
    </Screen>
  );
}
