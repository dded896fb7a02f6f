import type { ArchiveDownload, DataExportServices } from '@/services/dataExport';

/** Saves the archive as a browser download, in place of the share sheet. */
async function shareArchive({ url, headers, fileName }: ArchiveDownload): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} answered with status ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function createDataExportStandIns(): DataExportServices {
  return { archiveSharing: { shareArchive, removeArchives: async () => undefined } };
}
