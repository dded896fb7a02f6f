import type { MediaServices } from '@/services/media';
import type { ImageDirectory } from '@/services/media/imageDirectory';

import { type BlobStore, createBlobStore } from './blobStore';
import { pickBrowserImage } from './pickBrowserImage';

function createImageDirectory(store: BlobStore): ImageDirectory {
  async function copyFile(sourceUri: string, fileName: string): Promise<void> {
    await store.downloadFile(sourceUri, fileName);
  }

  return {
    copyFile,
    moveFile: copyFile,
    downloadFile: copyFile,
    findUri: async (fileName) =>
      (await store.listFiles()).find(({ name }) => name === fileName)?.uri ?? null,
    listFiles: async () =>
      (await store.listFiles()).map(({ name, modifiedAtMs }) => ({ fileName: name, modifiedAtMs })),
    removeFile: store.deleteFile,
    removeAllFiles: store.deleteAllFiles,
  };
}

export function createMediaStandIns(): MediaServices {
  const directories = new Map<string, ImageDirectory>();
  return {
    pickImage: pickBrowserImage,
    createImagePart: async (uri) => (await fetch(uri)).blob(),
    openImageDirectory(userId, retention) {
      const name = `images-${retention}-${userId}`;
      const directory = directories.get(name) ?? createImageDirectory(createBlobStore(name));
      directories.set(name, directory);
      return directory;
    },
  };
}
