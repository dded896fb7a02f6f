import type { PhotoSet } from '@core/media/progressPhotos';
import { PHOTO_POSES, type ProgressPhoto } from '@core/progress/schemas';
import type { Edit } from '@core/sync/collections';

import { t } from '@/i18n';
import { AppError, getErrorBody } from '@/lib/errors';
import { createId } from '@/lib/ids';
import { updatePhotoSharing } from '@/lib/photos/photoSharing';

import { useAccount, useUser } from '../useAccount';
import { useRecordActions } from '../useRecordActions';

interface PhotoActions {
  addPhotos: (photoSet: PhotoSet) => Promise<unknown>;
  /** Rejects without a connection, and for a photo that has not synced yet. */
  setSharing: (photos: readonly ProgressPhoto[], isShared: boolean) => Promise<void>;
  /** Rejects for a shared photo without a connection. Undo restores the photo as private. */
  deletePhoto: (photo: ProgressPhoto) => Promise<void>;
}

function createPhotoEdits({ date, paths }: PhotoSet): Edit[] {
  return PHOTO_POSES.flatMap((pose): Edit[] => {
    const storagePath = paths[pose];
    return storagePath
      ? [{ collection: 'progressPhotos', record: { id: createId(), date, pose, storagePath } }]
      : [];
  });
}

function throwDeletionError(error: unknown): never {
  const { code, message } = getErrorBody(error);
  throw code === 'offline' ? new AppError({ code: 'shared_photo_offline', message }) : error;
}

export function usePhotoActions(): PhotoActions {
  const account = useAccount();
  const { coachId } = useUser();
  const { saveEdits, deleteWithUndo } = useRecordActions();
  return {
    addPhotos: (photoSet) => saveEdits(createPhotoEdits(photoSet)),
    async setSharing(photos, isShared) {
      for (const photo of photos.filter(({ sharedWithCoach }) => sharedWithCoach !== isShared))
        await updatePhotoSharing(account, photo.id, isShared ? coachId : null);
    },
    async deletePhoto(photo) {
      // A queued deletion alone would leave the photo visible to the coach until the next sync.
      const privatePhoto = photo.sharedWithCoach
        ? await updatePhotoSharing(account, photo.id, null).catch(throwDeletionError)
        : photo;
      await deleteWithUndo('progressPhotos', privatePhoto, t('media.photos.deleted'));
    },
  };
}
