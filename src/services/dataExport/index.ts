import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ArchiveDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

interface ArchiveSharing {
  /** Streams a ZIP to a temporary file and opens the share sheet for it. */
  shareArchive: (download: ArchiveDownload) => Promise<void>;
  /** The receiving app may read the file after the sheet closes, so it is removed later. */
  removeArchives: () => Promise<void>;
}

export interface DataExportServices {
  archiveSharing: ArchiveSharing;
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function removeArchives(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function shareArchive({ url, headers, fileName }: ArchiveDownload): Promise<void> {
  await removeArchives();
  const directory = getExportDirectory();
  directory.create();
  const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

export function createDataExportServices(): DataExportServices {
  return { archiveSharing: { shareArchive, removeArchives } };
}
