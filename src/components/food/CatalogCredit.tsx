import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Text } from '../Text';

export function CatalogCredit(): ReactNode {
  return (
    <Text variant="caption" color="tertiary" align="center">
      {t('food.search.credit')}
    </Text>
  );
}
