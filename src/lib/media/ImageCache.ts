import { DAY_MS } from '@core/common/dates';
import { IMAGE_VARIANTS, type ImageVariant, type SignedUrl } from '@core/media/schemas';

import type { ImageDirectory } from '@/services/media/imageDirectory';

import type { AccountContext } from '../accounts/AccountContext';
import { getErrorBody } from '../errors';
import { deduplicateCalls } from './deduplicateCalls';

const MAX_FILE_AGE_MS = 60 * DAY_MS;

function getFileName(path: string, variant: ImageVariant): string {
  return `${variant}-${path}`;
}

function listFileNames(photos: readonly { storagePath: string }[]): string[] {
  return photos.flatMap(({ storagePath }) =>
    IMAGE_VARIANTS.map((variant) => getFileName(storagePath, variant)),
  );
}

/** A member's copies of uploaded images, for offline use. Nothing is downloaded to a coach's disk. */
export class ImageCache {
  private readonly directory: ImageDirectory;
  private isCleared = false;

  constructor(private readonly context: AccountContext) {
    this.directory = context.services.openImageDirectory(context.userId, 'cache');
  }

  findUri(path: string, variant: ImageVariant): Promise<string | null> {
    return this.directory.findUri(getFileName(path, variant));
  }

  /** Returns the URI of a cached file or, if the image is not stored, a signed URL. */
  async resolveUri(path: string, variant: ImageVariant): Promise<string> {
    const { api, profile } = this.context;
    const fileName = getFileName(path, variant);
    const cachedUri = (await this.findUri(path, variant)) ?? (await this.findUri(path, 'full'));
    if (cachedUri) return cachedUri;

    const { data } = await api.get<SignedUrl>(`/media/${path}`, { params: { variant } });
    if (profile.getUser().role === 'member')
      await this.writeFile(fileName, () => this.directory.downloadFile(data.url, fileName));
    return (await this.findUri(path, variant)) ?? data.url;
  }

  storeUpload(path: string, sourceUri: string): Promise<void> {
    const fileName = getFileName(path, 'full');
    return this.writeFile(fileName, () => this.directory.copyFile(sourceUri, fileName));
  }

  async removeImage(path: string): Promise<void> {
    for (const variant of IMAGE_VARIANTS)
      await this.directory.removeFile(getFileName(path, variant));
  }

  /** Downloads those of `paths` that are not cached yet. */
  async prefetchImages(paths: readonly string[]): Promise<void> {
    const cachedFileNames = new Set(await this.directory.listFileNames());
    for (const path of paths) {
      if (cachedFileNames.has(getFileName(path, 'full'))) continue;
      await this.resolveUri(path, 'full').catch((error: unknown) => {
        if (getErrorBody(error).code !== 'not_found') throw error;
      });
    }
  }

  /** Removes deleted progress photos, and other images after `MAX_FILE_AGE_MS`. */
  async pruneFiles(): Promise<void> {
    const { visible } = this.context.records;
    const photoFileNames = new Set(listFileNames(visible.listIncludingDeleted('progressPhotos')));
    const liveFileNames = new Set(listFileNames(visible.list('progressPhotos')));
    for (const fileName of await this.directory.listFileNames()) {
      const isObsolete = photoFileNames.has(fileName)
        ? !liveFileNames.has(fileName)
        : Date.now() - (await this.directory.getModifiedAtMs(fileName)) > MAX_FILE_AGE_MS;
      if (isObsolete) await this.directory.removeFile(fileName);
    }
  }

  clear(): Promise<void> {
    this.isCleared = true;
    return this.directory.removeAllFiles();
  }

  private readonly writeFile = deduplicateCalls(async (fileName, write: () => Promise<void>) => {
    // A failed write, as on a full phone, is a cache miss: the server still has the image.
    await write().catch(() => undefined);
    // A write in flight during sign-out must not leave its file.
    if (this.isCleared) await this.directory.removeFile(fileName);
  });
}
