import type { VideoServices } from '@/services/video';
import type { ClipStore, StoredFile } from '@/services/video/clipStore';

const CACHE_NAME = 'exercise-clips';

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
function createBrowserClipStore(): ClipStore {
  const openFiles = new Map<string, StoredFile>();

  async function openFile(name: string): Promise<StoredFile> {
    const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
    if (!response) throw new Error(`File ${name} is not in the cache`);
    const blob = await response.blob();
    const file = { name, uri: URL.createObjectURL(blob), sizeBytes: blob.size };
    openFiles.set(name, file);
    return file;
  }

  return {
    async listFiles() {
      const requests = await (await caches.open(CACHE_NAME)).keys();
      const names = requests.map(({ url }) => new URL(url).pathname.slice(1));
      return Promise.all(names.map((name) => openFiles.get(name) ?? openFile(name)));
    },
    async downloadFile(url, name) {
      const response = await fetch(url, { cache: 'no-store' });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      await (await caches.open(CACHE_NAME)).put(`/${name}`, response);
      return openFile(name);
    },
    async deleteFile(name) {
      openFiles.delete(name);
      await (await caches.open(CACHE_NAME)).delete(`/${name}`);
    },
  };
}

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
  return { clipStore: 'caches' in globalThis ? createBrowserClipStore() : createMemoryClipStore() };
}
