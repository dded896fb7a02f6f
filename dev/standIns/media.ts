import type { MediaServices } from '@/services/media';
import type { ImageDirectory } from '@/services/media/imageDirectory';

import { type BlobFile, type BlobStore, createBlobStore } from './blobStore';
import { pickBrowserImage } from './pickBrowserImage';

function createImageDirectory(store: BlobStore): ImageDirectory {
  async function copyFile(sourceUri: string, fileName: string): Promise<void> {
    await store.downloadFile(sourceUri, fileName);
  }

  async function findFile(fileName: string): Promise<BlobFile | undefined> {
    return (await store.listFiles()).find(({ name }) => name === fileName);
  }

  return {
    copyFile,
    moveFile: copyFile,
    downloadFile: copyFile,
    findUri: async (fileName) => (await findFile(fileName))?.uri ?? null,
    listFileNames: async () => (await store.listFiles()).map(({ name }) => name),
    getModifiedAtMs: async (fileName) => (await findFile(fileName))?.modifiedAtMs ?? 0,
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
