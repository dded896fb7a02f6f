import type { VideoServices } from '@/services/video';
import type { ClipStore, StoredFile } from '@/services/video/clipStore';

import { createBlobStore } from './blobStore';

/** Records each download as a file of `sizeBytes`, without sending a request. */
export function createMemoryClipStore(sizeBytes = 1): ClipStore {
  const files = new Map<string, StoredFile>();
  return {
    listFiles: async () => [...files.values()],
    async downloadFile(url, name) {
      const file = { name, uri: `${url}#stored`, sizeBytes };
      files.set(name, file);
      return file;
    },
    deleteFile: async (name) => void files.delete(name),
  };
}

export function createVideoStandIns(): VideoServices {
  return {
    clipStore: 'caches' in globalThis ? createBlobStore('exercise-clips') : createMemoryClipStore(),
  };
}
