import * as z from 'zod';

import { exerciseSchema } from '../exercises/schemas';
import { MAX_UPLOAD_BYTES } from '../media/schemas';

export const EXERCISE_FILE_TYPES = ['video', 'thumbnail'] as const;
export type ExerciseFileType = (typeof EXERCISE_FILE_TYPES)[number];

export const MAX_FILE_BYTES: Record<ExerciseFileType, number> = {
  video: 50 * 1024 * 1024,
  thumbnail: MAX_UPLOAD_BYTES,
};

/** Full HD, in either orientation. Entry-level Android phones decode no more. */
export const MAX_VIDEO_SIZE = { longEdgePx: 1920, shortEdgePx: 1080 };

export type VideoErrorCode =
  | 'video_not_mp4'
  | 'video_truncated'
  | 'video_track_missing'
  | 'video_codec_unsupported'
  | 'video_profile_unsupported'
  | 'video_resolution_unsupported'
  | 'audio_codec_unsupported';

const fileUrlSchema = z.string().min(1).max(200);

export const newExerciseSchema = exerciseSchema
  .omit({ id: true, isArchived: true })
  .extend({ videoUrl: fileUrlSchema, thumbUrl: fileUrlSchema });
export type NewExercise = z.infer<typeof newExerciseSchema>;

/** Omits `trackingType`, because stored plans and logs depend on it. */
export const exerciseUpdateSchema = newExerciseSchema
  .omit({ trackingType: true })
  .extend({ isArchived: z.boolean() })
  .partial();
export type ExerciseUpdate = z.infer<typeof exerciseUpdateSchema>;
