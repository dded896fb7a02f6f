import { Directory, File, Paths } from 'expo-file-system';

export interface StoredFile {
  name: string;
  /** A local source for a player or an image. */
  uri: string;
  sizeBytes: number;
}

/** The downloaded clips and thumbnails of exercises. */
export interface ClipStore {
  listFiles: () => Promise<StoredFile[]>;
  /** Stores the whole response as `name`, or rejects and stores nothing. */
  downloadFile: (url: string, name: string) => Promise<StoredFile>;
  deleteFile: (name: string) => Promise<void>;
}

function openClipDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exercise-clips');
  directory.create({ idempotent: true });
  return directory;
}

function describeFile({ name, uri, size }: File): StoredFile {
  return { name, uri, sizeBytes: size };
}

export const fileSystemClipStore: ClipStore = {
  async listFiles() {
    return openClipDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .map(describeFile);
  },

  async downloadFile(url, name) {
    // Android leaves a partial file after a failure, so only a complete file enters the directory.
    const temporaryFile = new File(Paths.cache, 'exercise-clip.download');
    await File.downloadFileAsync(url, temporaryFile, { idempotent: true });
    const file = new File(openClipDirectory(), name);
    await temporaryFile.move(file, { overwrite: true });
    return describeFile(file);
  },

  async deleteFile(name) {
    const file = new File(openClipDirectory(), name);
    if (file.exists) file.delete();
  },
};
