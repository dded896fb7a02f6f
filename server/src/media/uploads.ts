import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';

import { and, eq, isNull } from 'drizzle-orm';

import { createFieldError } from '@core/common/api';
import { IMAGE_VARIANTS, type MediaPurpose } from '@core/media/schemas';

import type { Configuration } from '../configuration';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { RequestError } from '../http/RequestError';
import { encodeImage } from './encodeImage';
import { getMediaFilePath, getUserMediaDirectory } from './mediaPaths';
import { mediaFiles } from './tables';

export function convertWriteError(error: unknown): unknown {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ENOSPC' || code === 'EDQUOT'
    ? new RequestError(507, {
        code: 'media_storage_full',
        message: 'MEDIA_DIRECTORY has no free space',
      })
    : error;
}

export async function removeUploadFiles(
  configuration: Configuration,
  ownerId: string,
  path: string,
): Promise<void> {
  for (const variant of IMAGE_VARIANTS)
    await rm(getMediaFilePath(configuration, ownerId, path, variant), { force: true });
}

/** Re-encodes and stores `input`. Returns its path. */
export async function storeUpload(
  { configuration, database }: ServerContext,
  ownerId: string,
  purpose: MediaPurpose,
  input: Buffer,
): Promise<string> {
  const images = await encodeImage(input);
  const path = `${randomUUID()}.jpg`;
  // The row precedes the files, so the cleanup job finds the files of an interrupted upload.
  await database.insert(mediaFiles).values({ path, ownerId, purpose });
  try {
    await mkdir(getUserMediaDirectory(configuration, ownerId), { recursive: true });
    for (const variant of IMAGE_VARIANTS) {
      const filePath = getMediaFilePath(configuration, ownerId, path, variant);
      await writeFile(filePath, images[variant], { flush: true });
    }
    return path;
  } catch (error) {
    await removeUploadFiles(configuration, ownerId, path);
    await database.delete(mediaFiles).where(eq(mediaFiles.path, path));
    throw convertWriteError(error);
  }
}

/** Throws `missing_reference` unless `userId` uploaded `path` for `purpose`. */
export async function assertOwnUpload(
  database: Queryable,
  userId: string,
  path: string,
  purpose: MediaPurpose,
): Promise<void> {
  const uploadCount = await database.$count(
    mediaFiles,
    and(
      eq(mediaFiles.path, path),
      eq(mediaFiles.ownerId, userId),
      eq(mediaFiles.purpose, purpose),
      isNull(mediaFiles.purgedAt),
    ),
  );
  if (uploadCount > 0) return;
  const message = `must be the path of the caller's upload with purpose ${purpose}`;
  throw new RequestError(400, createFieldError('missing_reference', 'imagePath', message));
}
