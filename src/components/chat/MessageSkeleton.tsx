import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Column } from '../Layout';
import { Skeleton } from '../Skeleton';

export function MessageSkeleton(): ReactNode {
  return (
    <Column fill justify="flex-end" accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="70%" height={62} />
      <Column align="flex-end">
        <Skeleton width="55%" height={42} />
      </Column>
      <Skeleton width="62%" height={42} />
    </Column>
  );
}
