import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { useDataExport } from '@/hooks/dataExport/useDataExport';
import { t } from '@/i18n';

import { SettingsRow } from '../settings/SettingsRow';

export function ExportRow(): ReactNode {
  const [exportData, isExporting] = useDataExport();
  return (
    <SettingsRow
      icon={Download}
      title={t('dataExport.title')}
      subtitle={t(isExporting ? 'dataExport.preparing' : 'dataExport.message')}
      onPress={exportData}
    />
  );
}
