import { recordIdSchema } from '../common/fields';

export const MEDIA_PURPOSES = ['progress', 'meal', 'chat', 'post'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

/** Marks an image that exists only on the phone. The upload replaces it with the server's path. */
export const LOCAL_MEDIA_PREFIX = 'local:';

export const mediaPathSchema = recordIdSchema;

export function isLocalMediaPath(path: string): boolean {
  return path.startsWith(LOCAL_MEDIA_PREFIX);
}
