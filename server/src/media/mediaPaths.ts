import { basename, join } from 'node:path';

import type { ImageVariant } from '@core/media/schemas';

import type { Configuration } from '../configuration';

type MediaConfiguration = Pick<Configuration, 'mediaDirectory'>;

export function getUserMediaDirectory(
  { mediaDirectory }: MediaConfiguration,
  userId: string,
): string {
  return join(mediaDirectory, 'users', userId);
}

export function getMediaFilePath(
  configuration: MediaConfiguration,
  ownerId: string,
  path: string,
  variant: ImageVariant = 'full',
): string {
  const prefix = variant === 'full' ? '' : `${variant}-`;
  return join(getUserMediaDirectory(configuration, ownerId), prefix + basename(path));
}
