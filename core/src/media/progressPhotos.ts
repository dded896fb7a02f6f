import * as z from 'zod';

import { compareStrings, type IsoDate } from '../common/dates';
import { dateSchema, describeRule } from '../common/fields';
import { PHOTO_POSES, type ProgressPhoto } from '../progress/schemas';
import { mediaPathSchema } from './schemas';

export type PhotoPose = ProgressPhoto['pose'];

/** The photos that a member adds at one time, with at most one path per pose. */
export const photoSetSchema = z
  .object({ date: dateSchema, paths: z.record(z.enum(PHOTO_POSES), mediaPathSchema.nullable()) })
  .refine(
    ({ paths }) => PHOTO_POSES.some((pose) => paths[pose] !== null),
    describeRule('paths', 'empty_photo_set', 'must have a path for at least one pose'),
  );
export type PhotoSet = z.infer<typeof photoSetSchema>;

/** Returns the distinct dates of `photos`, newest first. */
export function listPhotoDates(photos: readonly ProgressPhoto[]): IsoDate[] {
  return [...new Set(photos.map((photo) => photo.date))].sort().reverse();
}

/** Returns the photos of one date and pose, most recently updated first. */
export function listPosePhotos(
  photos: readonly ProgressPhoto[],
  date: IsoDate,
  pose: PhotoPose,
): ProgressPhoto[] {
  return photos
    .filter((photo) => photo.date === date && photo.pose === pose)
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt));
}
