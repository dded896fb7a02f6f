import type { DataExportServices } from '@/services/dataExport';

export function createDataExportStandIns(): DataExportServices {
  return {};
}
