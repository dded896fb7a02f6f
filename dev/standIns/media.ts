import type { MediaServices } from '@/services/media';
import type { ImageDirectory } from '@/services/media/imageDirectory';

import { createBlobDirectory } from './blobDirectory';
import { pickBrowserImage } from './pickBrowserImage';

export function createMediaStandIns(): MediaServices {
  const directories = new Map<string, ImageDirectory>();
  return {
    pickImage: pickBrowserImage,
    createImagePart: async (uri) => (await fetch(uri)).blob(),
    openImageDirectory(userId, retention) {
      const name = `images-${retention}-${userId}`;
      const directory = directories.get(name) ?? createBlobDirectory(name);
      directories.set(name, directory);
      return directory;
    },
  };
}
