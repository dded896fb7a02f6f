import * as z from 'zod';

import { recordIdSchema, uuidSchema } from '../common/fields';

export const MEDIA_PURPOSES = ['progress', 'meal', 'chat', 'post'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

export const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

/** The maximum length of a stored image's longer edge. */
export const MAX_EDGE_PX: Record<ImageVariant, number> = { full: 1600, thumbnail: 480 };
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXEL_COUNT = 50_000_000;

/** Marks an image that exists only on the phone. The upload replaces it with the server's path. */
export const LOCAL_MEDIA_PREFIX = 'local:';

export const mediaPathSchema = recordIdSchema;

export const uploadResponseSchema = z.object({ path: mediaPathSchema });
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

export const signedUrlSchema = z.object({ url: z.string(), expiresAt: z.string() });
export type SignedUrl = z.infer<typeof signedUrlSchema>;

export const photoSharingSchema = z.object({
  /** The coach whom the member chose to share with, or null to make the photo private. */
  coachId: uuidSchema.nullable(),
});

export function isLocalMediaPath(path: string): boolean {
  return path.startsWith(LOCAL_MEDIA_PREFIX);
}
