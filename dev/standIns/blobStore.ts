export interface BlobFile {
  name: string;
  uri: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface BlobStore {
  listFiles: () => Promise<BlobFile[]>;
  downloadFile: (url: string, name: string) => Promise<BlobFile>;
  deleteFile: (name: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

const MODIFIED_AT_HEADER = 'x-modified-at';

function createBlobFile(name: string, blob: Blob, modifiedAtMs: number): BlobFile {
  return { name, uri: URL.createObjectURL(blob), sizeBytes: blob.size, modifiedAtMs };
}

async function openCache(cacheName: string): Promise<Cache | undefined> {
  return globalThis.caches?.open(cacheName);
}

async function restoreFiles(cacheName: string): Promise<Map<string, BlobFile>> {
  const filesByName = new Map<string, BlobFile>();
  const cache = await openCache(cacheName);
  for (const request of (await cache?.keys()) ?? []) {
    const response = await cache?.match(request);
    if (!response) continue;
    const modifiedAtMs = Number(response.headers.get(MODIFIED_AT_HEADER));
    const name = new URL(request.url).pathname.slice(1);
    filesByName.set(name, createBlobFile(name, await response.blob(), modifiedAtMs));
  }
  return filesByName;
}

/** Holds files in memory. A browser also writes them to its Cache Storage, which survives a reload. */
export function createBlobStore(cacheName: string): BlobStore {
  const filesByName = restoreFiles(cacheName);

  return {
    listFiles: async () => [...(await filesByName).values()],
    async downloadFile(url, name) {
      const response = await fetch(url, { cache: 'no-store' });
      if (!response.ok) throw new Error(`Reading ${name} failed with status ${response.status}`);
      const blob = await response.blob();
      const file = createBlobFile(name, blob, Date.now());
      const headers = { [MODIFIED_AT_HEADER]: String(file.modifiedAtMs) };
      await (await openCache(cacheName))?.put(`/${name}`, new Response(blob, { headers }));
      (await filesByName).set(name, file);
      return file;
    },
    async deleteFile(name) {
      (await filesByName).delete(name);
      await (await openCache(cacheName))?.delete(`/${name}`);
    },
    async deleteAllFiles() {
      (await filesByName).clear();
      await globalThis.caches?.delete(cacheName);
    },
  };
}
