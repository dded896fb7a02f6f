import type { ProgressPhoto } from '@core/progress/schemas';

import type { DevServer } from '../startDevServer';
import { createMutation } from './fixtures';
import { uploadTestImage } from './testImages';
import { insertRecords, pushMutations, type TestUser } from './testUsers';

/** Uploads an image and stores a progress photo that references it. */
export async function createTestPhoto(
  member: TestUser,
  fields: Partial<ProgressPhoto> = {},
): Promise<ProgressPhoto> {
  const storagePath = await uploadTestImage(member, 'progress');
  const [result] = await pushMutations(member, [
    createMutation('progressPhotos', { storagePath, ...fields }),
  ]);
  return result?.record as ProgressPhoto;
}

export function updateTestPhoto(
  server: DevServer,
  { id, memberId }: ProgressPhoto,
  fields: Partial<ProgressPhoto>,
): Promise<void> {
  return insertRecords(server, memberId, [
    { collection: 'progressPhotos', record: { id, ...fields } },
  ]);
}
