import { createHash } from 'node:crypto';
import path from 'node:path';

import type { Configuration } from '../configuration';
import { SERVER_DIRECTORY } from '../paths';

export const FILE_SOURCES = ['bundled', 'uploaded'] as const;
type FileSource = (typeof FILE_SOURCES)[number];

export const FILE_URL_PREFIX = '/exercise-files';
export const BUNDLED_FILE_DIRECTORY = path.join(SERVER_DIRECTORY, 'assets', 'exercises');

export function getFileDirectory({ mediaDirectory }: Configuration, source: FileSource): string {
  return source === 'bundled' ? BUNDLED_FILE_DIRECTORY : path.resolve(mediaDirectory, 'exercises');
}

/** The URL includes a hash of `content`, so that clients can cache the response indefinitely. */
export function createFileUrl(source: FileSource, fileName: string, content: Buffer): string {
  const contentHash = createHash('sha256').update(content).digest('hex').slice(0, 12);
  return `${FILE_URL_PREFIX}/${source}/${contentHash}/${fileName}`;
}
