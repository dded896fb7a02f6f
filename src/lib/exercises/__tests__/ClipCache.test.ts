import { describe, expect, it, vi } from 'vitest';

import { createMemoryClipStore } from '@dev/standIns/video';

import { ClipCache, MAX_CACHE_BYTES } from '../ClipCache';

/** Two files fill this cache. */
function createCache() {
  const clipStore = createMemoryClipStore(MAX_CACHE_BYTES / 2);
  return {
    clipStore,
    cache: new ClipCache({ apiUrl: '', clipStore }),
    listFileNames: async () => (await clipStore.listFiles()).map(({ name }) => name),
  };
}

describe('ClipCache', () => {
  it('downloads a file once', async () => {
    const { cache, clipStore } = createCache();
    const downloadFile = vi.spyOn(clipStore, 'downloadFile');

    await Promise.all([cache.storeFiles(['a.mp4']), cache.storeFiles(['a.mp4'])]);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('keeps a file that is no longer required while there is space', async () => {
    const { cache, listFileNames } = createCache();
    await cache.storeFiles(['a.mp4']);

    await cache.storeFiles(['b.mp4']);

    expect(await listFileNames()).toEqual(['a.mp4', 'b.mp4']);
  });

  it('evicts only files that are not required', async () => {
    const { cache, listFileNames } = createCache();
    await cache.storeFiles(['a.mp4', 'b.mp4']);

    await cache.storeFiles(['c.mp4', 'a.mp4']);

    expect(await listFileNames()).toEqual(['a.mp4', 'c.mp4']);
  });

  it('stops downloading when required files fill the cache', async () => {
    const { cache, listFileNames } = createCache();

    await cache.storeFiles(['a.mp4', 'b.mp4', 'c.mp4']);

    expect(await listFileNames()).toEqual(['a.mp4', 'b.mp4']);
  });

  it('continues after a failed download', async () => {
    const { cache, clipStore, listFileNames } = createCache();
    vi.spyOn(clipStore, 'downloadFile').mockRejectedValueOnce(new Error('status 404'));

    await cache.storeFiles(['a.mp4', 'b.mp4']);

    expect(await listFileNames()).toEqual(['b.mp4']);
  });

  it('downloads a file again after the system purged it', async () => {
    const { cache, clipStore, listFileNames } = createCache();
    await cache.storeFiles(['a.mp4']);
    await clipStore.deleteFile('a.mp4');

    await cache.storeFiles(['a.mp4']);

    expect(await listFileNames()).toEqual(['a.mp4']);
  });
});
