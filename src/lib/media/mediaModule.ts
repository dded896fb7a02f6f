import { type ImageVariant, isLocalMediaPath, type MediaPurpose } from '@core/media/schemas';

import type { PickedImage } from '@/services/media/pickImage';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import { getLocalMediaPath } from '../sync/outboxEntries';
import { RetryingTask } from '../sync/RetryingTask';
import { ImageCache } from './ImageCache';
import { LocalImages } from './LocalImages';
import { hasImagesToUpload, uploadOutboxImages } from './uploadOutboxImages';

type LocalPathLister = () => readonly (string | null)[];

export interface MediaModule extends AccountModule {
  /** Moves a picked image to durable storage. Returns its local path. */
  importImage: (image: PickedImage) => Promise<string>;
  /** Returns the server's path. A repeated call does not upload again. */
  uploadImage: (localPath: string, purpose: MediaPurpose) => Promise<string>;
  discardImage: (localPath: string) => Promise<void>;
  /** Removes the cached copies of a server path. */
  evictImage: (path: string) => Promise<void>;
  /** Keeps the images of a queue other than the outbox from being removed as unreferenced. */
  retainImages: (listLocalPaths: LocalPathLister) => void;
  /** Returns a URI that an image view can load, for a local path or a server path. */
  resolveImageUri: (path: string, variant: ImageVariant) => Promise<string>;
}

export function createMediaModule(context: AccountContext): MediaModule {
  const { records, reportError, sync } = context;
  const cache = new ImageCache(context);
  const localImages = new LocalImages(context, cache);
  const pathListers: LocalPathLister[] = [
    () => records.getOutbox().map(({ change }) => getLocalMediaPath(change)),
  ];
  let hasPrunedFiles = false;
  let unsubscribeFromOutbox: (() => void) | undefined;

  async function maintainFiles(): Promise<void> {
    if (!hasPrunedFiles) {
      hasPrunedFiles = true;
      await localImages.pruneFiles(new Set(pathListers.flatMap((listPaths) => listPaths())));
      await cache.pruneFiles();
    }
    const photoPaths = records.visible.list('progressPhotos').map((photo) => photo.storagePath);
    await cache.prefetchImages(photoPaths.filter((path) => !isLocalMediaPath(path)));
  }

  const maintenanceTask = new RetryingTask(maintainFiles, reportError);
  const uploadTask = new RetryingTask(
    () => uploadOutboxImages(records, localImages, () => sync.synchronize()),
    reportError,
  );

  return {
    importImage: (image) => localImages.importImage(image),
    uploadImage: localImages.uploadImage,
    discardImage: (localPath) => localImages.discardImage(localPath),
    evictImage: (path) => cache.removeImage(path),
    retainImages: (listLocalPaths) => void pathListers.push(listLocalPaths),
    resolveImageUri(path, variant) {
      const serverPath = isLocalMediaPath(path) ? localImages.findServerPath(path) : path;
      return serverPath ? cache.resolveUri(serverPath, variant) : localImages.getUri(path);
    },
    async load() {
      await localImages.load();
      unsubscribeFromOutbox = records.state.subscribe(({ outbox }, previous) => {
        if (outbox !== previous.outbox && hasImagesToUpload(outbox)) void uploadTask.run();
      });
    },
    refresh() {
      void maintenanceTask.run();
      return uploadTask.run();
    },
    stop() {
      unsubscribeFromOutbox?.();
      uploadTask.stop();
      maintenanceTask.stop();
    },
    async clear() {
      await Promise.all([localImages.clear(), cache.clear()]);
    },
  };
}
