import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { sumValues } from '@core/common/numbers';

import type { Services } from '@/services/Services';
import type { StoredFile } from '@/services/video/clipStore';

/** No download starts at or above this total, so the cache exceeds it by less than one file. */
export const MAX_CACHE_BYTES = 200 * 1024 * 1024;

/** Keeps the extension, from which iOS infers the format of a local video. */
function getFileName(url: string): string {
  return url.replace(/[^\w.-]/g, '_');
}

/** Local copies of clips and thumbnails, addressed by their URLs relative to the API. */
export class ClipCache {
  readonly files = createStore<readonly StoredFile[]>()(() => []);
  private readonly mutex = new Mutex();
  private isStopped = false;

  constructor(private readonly services: Pick<Services, 'apiUrl' | 'clipStore'>) {}

  async load(): Promise<void> {
    this.files.setState(await this.services.clipStore.listFiles(), true);
  }

  getLocalUri(url: string): string | undefined {
    const fileName = getFileName(url);
    return this.files.getState().find(({ name }) => name === fileName)?.uri;
  }

  /** Downloads the missing `urls` in order, while they fit. Resolves to the number of failures. */
  storeFiles(urls: readonly string[]): Promise<number> {
    return this.mutex.runExclusive(async () => {
      // The operating system may have purged files since the last call.
      await this.load();
      let failureCount = 0;
      for (const url of urls) {
        if (this.getLocalUri(url)) continue;
        await this.evictFilesExcept(urls);
        if (this.isStopped || this.isFull()) break;
        await this.downloadFile(url).catch(() => failureCount++);
      }
      return failureCount;
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const { name } of this.files.getState()) await this.deleteFile(name);
    });
  }

  private isFull(): boolean {
    return sumValues(this.files.getState().map(({ sizeBytes }) => sizeBytes)) >= MAX_CACHE_BYTES;
  }

  private async evictFilesExcept(requiredUrls: readonly string[]): Promise<void> {
    const requiredNames = new Set(requiredUrls.map(getFileName));
    for (const { name } of this.files.getState()) {
      if (!this.isFull()) return;
      if (!requiredNames.has(name)) await this.deleteFile(name);
    }
  }

  private async downloadFile(url: string): Promise<void> {
    const { apiUrl, clipStore } = this.services;
    const file = await clipStore.downloadFile(apiUrl + url, getFileName(url));
    this.files.setState((files) => [...files, file], true);
  }

  private async deleteFile(name: string): Promise<void> {
    await this.services.clipStore.deleteFile(name);
    this.files.setState((files) => files.filter((file) => file.name !== name), true);
  }
}
