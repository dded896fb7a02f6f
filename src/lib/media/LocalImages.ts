import { DAY_MS, MINUTE_MS } from '@core/common/dates';
import { LOCAL_MEDIA_PREFIX, type MediaPurpose, type UploadResponse } from '@core/media/schemas';

import type { ImageDirectory } from '@/services/media/imageDirectory';
import type { PickedImage } from '@/services/media/pickImage';
import { StorageWriteError } from '@/storage/JsonStorage';
import { PersistedValue } from '@/storage/PersistedValue';

import type { AccountContext } from '../accounts/AccountContext';
import { AppError } from '../errors';
import { deduplicateCalls } from './deduplicateCalls';
import type { ImageCache } from './ImageCache';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_COMPLETED_UPLOAD_COUNT = 200;
const MAX_UNREFERENCED_AGE_MS = DAY_MS;

interface CompletedUpload {
  localPath: string;
  serverPath: string;
}

function getFileName(localPath: string): string {
  return localPath.slice(LOCAL_MEDIA_PREFIX.length);
}

/** Picked images, which stay in durable storage until the server has them. */
export class LocalImages {
  private readonly directory: ImageDirectory;
  /** Resolves a local path that a form or an Undo action still holds after the upload. */
  private readonly completedUploads: PersistedValue<CompletedUpload[]>;

  constructor(
    private readonly context: AccountContext,
    private readonly cache: ImageCache,
  ) {
    this.directory = context.services.openImageDirectory(context.userId, 'durable');
    this.completedUploads = new PersistedValue<CompletedUpload[]>(
      context.storage,
      'completedUploads',
      [],
    );
  }

  load(): Promise<void> {
    return this.completedUploads.load();
  }

  async importImage({ uri, fileName }: PickedImage): Promise<string> {
    await this.directory.moveFile(uri, fileName).catch((cause: unknown) => {
      throw new StorageWriteError(`Storing ${fileName} failed`, { cause });
    });
    return LOCAL_MEDIA_PREFIX + fileName;
  }

  findServerPath(localPath: string): string | undefined {
    return this.completedUploads.get().find((upload) => upload.localPath === localPath)?.serverPath;
  }

  /** The local path of a lost upload names its former server path, whose file is in the cache. */
  async getUri(localPath: string): Promise<string> {
    const fileName = getFileName(localPath);
    const uri =
      (await this.directory.findUri(fileName)) ?? (await this.cache.findUri(fileName, 'full'));
    if (uri) return uri;
    throw new AppError({ code: 'image_missing', message: `${localPath} has no file` });
  }

  readonly uploadImage = deduplicateCalls(
    async (localPath, purpose: MediaPurpose) =>
      this.findServerPath(localPath) ?? this.sendFile(localPath, purpose),
  );

  discardImage(localPath: string): Promise<void> {
    return this.directory.removeFile(getFileName(localPath));
  }

  /** Removes uploaded files, and old files outside `referencedPaths`, such as a discarded form's. */
  async pruneFiles(referencedPaths: ReadonlySet<string | null>): Promise<void> {
    for (const fileName of await this.directory.listFileNames()) {
      const localPath = LOCAL_MEDIA_PREFIX + fileName;
      const isOrphaned =
        !referencedPaths.has(localPath) &&
        Date.now() - (await this.directory.getModifiedAtMs(fileName)) > MAX_UNREFERENCED_AGE_MS;
      if (isOrphaned || this.findServerPath(localPath)) await this.directory.removeFile(fileName);
    }
  }

  clear(): Promise<void> {
    return this.directory.removeAllFiles();
  }

  private async sendFile(localPath: string, purpose: MediaPurpose): Promise<string> {
    const { api, services } = this.context;
    const uri = await this.getUri(localPath);
    const form = new FormData();
    form.append('purpose', purpose);
    form.append('file', await services.createImagePart(uri));
    const { data } = await api.post<UploadResponse>('/media', form, { timeout: UPLOAD_TIMEOUT_MS });

    await this.cache.storeUpload(data.path, uri);
    const uploads = [...this.completedUploads.get(), { localPath, serverPath: data.path }];
    await this.completedUploads.set(uploads.slice(-MAX_COMPLETED_UPLOAD_COUNT));
    return data.path;
  }
}
