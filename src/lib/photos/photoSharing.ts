import type { ProgressPhoto } from '@core/progress/schemas';

import type { AccountContext } from '../accounts/AccountContext';

type SharingContext = Pick<AccountContext, 'api' | 'records' | 'sync'>;

/**
 * Shares a photo with `coachId`, or makes it private for null. Bypasses the outbox, so the phone
 * shows only a state that the server has confirmed.
 */
export async function updatePhotoSharing(
  { api, records, sync }: SharingContext,
  photoId: string,
  coachId: string | null,
): Promise<ProgressPhoto> {
  try {
    const url = `/progress-photos/${encodeURIComponent(photoId)}/sharing`;
    const { data } = await api.put<{ photo: ProgressPhoto }>(url, { coachId });
    await records.storePulledChanges(
      [{ collection: 'progressPhotos', record: data.photo }],
      records.getCursor() ?? '',
    );
    return data.photo;
  } finally {
    // The server may have applied a request whose response was lost.
    void sync.synchronize();
  }
}
