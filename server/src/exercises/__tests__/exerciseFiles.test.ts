import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';

import { createFileUrl, getFileDirectory } from '../exerciseFiles';

const CLIP_URL = '/exercise-files/bundled/0a/deadlift.mp4';

describe('GET /exercise-files', () => {
  it.for([
    ['videoUrl', 'video/mp4'],
    ['thumbUrl', 'image/webp'],
  ])(
    'serves the listed %s as %s without a session',
    async ([field, expectedType], { server, member }) => {
      const { data } = await member.api.get('/exercises');

      const response = await fetch(server.url + data.items[0][field], { method: 'HEAD' });

      expect(response.headers.get('content-type')).toBe(expectedType);
    },
  );

  it('marks a clip as immutable', async ({ member }) => {
    const { headers } = await member.api.get(CLIP_URL);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  it('returns 206 with the requested byte range', async ({ member }) => {
    const response = await member.api.get(CLIP_URL, { headers: { range: 'bytes=4-7' } });

    expect([response.status, response.data]).toEqual([206, 'ftyp']);
  });

  it('returns 416 for a range past the end', async ({ member }) => {
    const response = await member.api.get(CLIP_URL, { headers: { range: 'bytes=9000000-' } });

    expect(response.status).toBe(416);
  });

  it('serves an uploaded file from the media directory', async ({ server }) => {
    const directory = getFileDirectory(server.context.configuration, 'uploaded');
    const content = Buffer.from('uploaded clip');
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, 'own.mp4'), content);

    const response = await fetch(server.url + createFileUrl('uploaded', 'own.mp4', content));

    expect(await response.text()).toBe('uploaded clip');
  });

  it('returns an uncached 404 for a missing file', async ({ member }) => {
    const { status, headers } = await member.api.get('/exercise-files/uploaded/0a/missing.mp4');

    expect([status, headers['cache-control']]).toEqual([404, 'no-store']);
  });

  it('returns 400 for a file name that contains a directory', async ({ member }) => {
    const response = await member.api.get('/exercise-files/uploaded/0a/..%2Fphoto.jpg');

    expect(response.status).toBe(400);
  });
});
