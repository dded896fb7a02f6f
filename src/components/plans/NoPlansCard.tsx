import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { IllustratedCard } from '../IllustratedCard';

export function NoPlansCard({ children }: { children?: ReactNode }): ReactNode {
  return (
    <IllustratedCard
      illustration="deadlift"
      title={t('plans.list.emptyTitle')}
      message={t('plans.list.emptyMessage')}
    >
      {children}
    </IllustratedCard>
  );
}
