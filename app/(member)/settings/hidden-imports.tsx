import type { ReactNode } from 'react';

import { HiddenImportList } from '@/components/devices/HiddenImportList';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';

export default function HiddenImportsScreen(): ReactNode {
  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('devices.hidden.title')} />}>
      <HiddenImportList />
    </Screen>
  );
}
