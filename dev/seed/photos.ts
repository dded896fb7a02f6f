import { randomUUID } from 'node:crypto';

import { addDays } from '@core/common/dates';
import { PHOTO_POSES } from '@core/progress/schemas';
import type { Edit } from '@core/sync/collections';
import { storeUpload } from '@server/media/uploads';

import { drawProgressPhoto } from './drawProgressPhoto';
import { pushHistory, type Seed } from './Seed';

const PHOTO_SETS = [
  { dayOffset: -86, waistRadius: 52, topColor: '#5E84A6', sharedWithCoach: true },
  { dayOffset: -44, waistRadius: 48, topColor: '#4C8E85', sharedWithCoach: true },
  { dayOffset: -2, waistRadius: 44, topColor: '#C15A39', sharedWithCoach: false },
];

export async function seedPhotos(seed: Seed): Promise<void> {
  const { context, primaryMember, today } = seed;
  const edits = PHOTO_SETS.flatMap(({ dayOffset, sharedWithCoach, ...style }) =>
    PHOTO_POSES.map(async (pose): Promise<Edit> => {
      const image = await drawProgressPhoto(pose, style);
      const storagePath = await storeUpload(context, primaryMember.id, 'progress', image);
      const date = addDays(today, dayOffset);
      return {
        collection: 'progressPhotos',
        record: { id: randomUUID(), date, pose, storagePath, sharedWithCoach },
      };
    }),
  );
  await pushHistory(seed, primaryMember.id, await Promise.all(edits));
}
