import { Directory, File, Paths } from 'expo-file-system';

/** The system may empty a `cache` directory when the phone is short of space. */
export type ImageRetention = 'durable' | 'cache';

/** One account's image files, private to the app. */
export interface ImageDirectory {
  findUri: (fileName: string) => Promise<string | null>;
  /** Makes one native call. Each of the other methods blocks JavaScript once per file. */
  listFileNames: () => Promise<string[]>;
  getModifiedAtMs: (fileName: string) => Promise<number>;
  moveFile: (sourceUri: string, fileName: string) => Promise<void>;
  copyFile: (sourceUri: string, fileName: string) => Promise<void>;
  downloadFile: (url: string, fileName: string) => Promise<void>;
  removeFile: (fileName: string) => Promise<void>;
  removeAllFiles: () => Promise<void>;
}

export function openImageDirectory(userId: string, retention: ImageRetention): ImageDirectory {
  const root = retention === 'durable' ? Paths.document : Paths.cache;
  const directory = new Directory(root, 'images', userId);

  function findFile(fileName: string): File | null {
    const file = new File(directory, fileName);
    return file.exists ? file : null;
  }

  function prepareDestination(fileName: string): File {
    directory.create({ intermediates: true, idempotent: true });
    return new File(directory, fileName);
  }

  return {
    findUri: async (fileName) => findFile(fileName)?.uri ?? null,
    listFileNames: async () => (directory.exists ? (directory.info().files ?? []) : []),
    getModifiedAtMs: async (fileName) => findFile(fileName)?.lastModified ?? 0,
    moveFile: async (sourceUri, fileName) =>
      new File(sourceUri).move(prepareDestination(fileName), { overwrite: true }),
    copyFile: async (sourceUri, fileName) =>
      new File(sourceUri).copy(prepareDestination(fileName), { overwrite: true }),
    async downloadFile(url, fileName) {
      // Android streams into the destination, so an interrupted download leaves a partial file.
      const partialFile = prepareDestination(`${fileName}.partial`);
      await File.downloadFileAsync(url, partialFile, { idempotent: true });
      await partialFile.move(new File(directory, fileName), { overwrite: true });
    },
    removeFile: async (fileName) => findFile(fileName)?.delete(),
    async removeAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
