import { randomUUID } from 'node:crypto';

import type { AxiosResponse } from 'axios';
import sharp from 'sharp';

import type { MediaPurpose } from '@core/media/schemas';

import type { TestDevice } from './TestDevice';
import type { TestUser } from './testUsers';

/** Returns a JPEG of one colour. */
export function createTestImage(width = 600, height = 800): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#4C8E85' } })
    .jpeg()
    .toBuffer();
}

export function postTestFile(
  { api }: Pick<TestUser, 'api'>,
  purpose: string,
  content: Buffer,
): Promise<AxiosResponse> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return api.post('/media', form);
}

/** Returns the server's path of a new upload. */
export async function uploadTestImage(
  user: Pick<TestUser, 'api'>,
  purpose: MediaPurpose,
): Promise<string> {
  const { status, data } = await postTestFile(user, purpose, await createTestImage());
  if (status !== 200) throw new Error(`POST /media failed with status ${status}`);
  return data.path;
}

/** Returns the local path of a new image on `device`, as if the user had picked it. */
export async function importTestImage(device: TestDevice, content?: Buffer): Promise<string> {
  const base64 = (content ?? (await createTestImage())).toString('base64');
  return device.account.media.importImage({
    uri: `data:image/jpeg;base64,${base64}`,
    fileName: `${randomUUID()}.jpg`,
  });
}
