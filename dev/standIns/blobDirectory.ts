import type { ImageDirectory } from '@/services/media/imageDirectory';

interface StoredFile {
  blob: Blob;
  uri: string;
  modifiedAtMs: number;
}

const MODIFIED_AT_HEADER = 'x-modified-at';

function createStoredFile(blob: Blob, modifiedAtMs: number): StoredFile {
  return { blob, modifiedAtMs, uri: URL.createObjectURL(blob) };
}

async function openCache(name: string): Promise<Cache | undefined> {
  return globalThis.caches?.open(name);
}

async function restoreFiles(cacheName: string): Promise<Map<string, StoredFile>> {
  const files = new Map<string, StoredFile>();
  const cache = await openCache(cacheName);
  for (const request of (await cache?.keys()) ?? []) {
    const response = await cache?.match(request);
    if (!response) continue;
    const modifiedAtMs = Number(response.headers.get(MODIFIED_AT_HEADER));
    const fileName = new URL(request.url).pathname.slice(1);
    files.set(fileName, createStoredFile(await response.blob(), modifiedAtMs));
  }
  return files;
}

/** Holds files in memory. A browser also writes them to its Cache Storage, which survives a reload. */
export function createBlobDirectory(name: string): ImageDirectory {
  const files = restoreFiles(name);

  async function copyFile(sourceUri: string, fileName: string): Promise<void> {
    const response = await fetch(sourceUri);
    if (!response.ok) throw new Error(`Reading ${fileName} failed with status ${response.status}`);
    const file = createStoredFile(await response.blob(), Date.now());
    const headers = { [MODIFIED_AT_HEADER]: String(file.modifiedAtMs) };
    await (await openCache(name))?.put(`/${fileName}`, new Response(file.blob, { headers }));
    (await files).set(fileName, file);
  }

  return {
    copyFile,
    moveFile: copyFile,
    downloadFile: copyFile,
    findUri: async (fileName) => (await files).get(fileName)?.uri ?? null,
    listFiles: async () =>
      [...(await files)].map(([fileName, { modifiedAtMs }]) => ({ fileName, modifiedAtMs })),
    async removeFile(fileName) {
      (await files).delete(fileName);
      await (await openCache(name))?.delete(`/${fileName}`);
    },
    async removeAllFiles() {
      (await files).clear();
      await globalThis.caches?.delete(name);
    },
  };
}
