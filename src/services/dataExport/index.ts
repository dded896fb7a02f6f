export type DataExportServices = object;

export function createDataExportServices(): DataExportServices {
  return {};
}
