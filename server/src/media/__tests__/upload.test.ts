import fileSystem, { readdir } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

import sharp from 'sharp';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { MAX_UPLOAD_BYTES } from '@core/media/schemas';
import { it } from '@dev/testing/serverFixture';
import { createTestImage, postTestFile, uploadTestImage } from '@dev/testing/testImages';
import type { TestUser } from '@dev/testing/testUsers';

import { getUserMediaDirectory } from '../mediaPaths';
import { assertOwnUpload, storeUpload } from '../uploads';

function failSecondWrite(error: Error) {
  const { writeFile } = fileSystem;
  const writeFileSpy = vi
    .spyOn(fileSystem, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(error);
  syncBuiltinESMExports();
  onTestFinished(() => {
    writeFileSpy.mockRestore();
    syncBuiltinESMExports();
  });
}

async function readStoredMetadata(user: TestUser, content: Buffer, variant?: string) {
  const { data: upload } = await postTestFile(user, 'meal', content);
  const { data: signedUrl } = await user.api.get(`/media/${upload.path}`, { params: { variant } });
  return sharp(await (await fetch(signedUrl.url)).arrayBuffer()).metadata();
}

describe('POST /media', () => {
  it('turns a rotated photo upright', async ({ member }) => {
    const image = await sharp(await createTestImage(80, 60))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await readStoredMetadata(member, image)).toMatchObject({ width: 60, height: 80 });
  });

  it('removes EXIF metadata', async ({ member }) => {
    const image = await sharp(await createTestImage())
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();

    expect(await readStoredMetadata(member, image)).not.toHaveProperty('exif');
  });

  it('stores a large PNG as a JPEG of 1600 pixels', async ({ member }) => {
    const image = await sharp(await createTestImage(3200, 1600))
      .png()
      .toBuffer();

    expect(await readStoredMetadata(member, image)).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 800,
    });
  });

  it('makes a thumbnail of 480 pixels', async ({ member }) => {
    expect(await readStoredMetadata(member, await createTestImage(), 'thumbnail')).toMatchObject({
      width: 360,
      height: 480,
    });
  });

  it.for([
    ['text', 'not an image'],
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
  ])('refuses %s', async ([, content], { member }) => {
    const { status, data } = await postTestFile(member, 'meal', Buffer.from(content));

    expect([status, data.error.code]).toEqual([415, 'invalid_image']);
  });

  it('refuses a truncated JPEG', async ({ member }) => {
    const { data } = await postTestFile(
      member,
      'meal',
      (await createTestImage()).subarray(0, 1000),
    );

    expect(data.error.code).toBe('invalid_image');
  });

  it('refuses a file past the byte limit', async ({ member }) => {
    const { status, data } = await postTestFile(member, 'meal', Buffer.alloc(MAX_UPLOAD_BYTES + 1));

    expect([status, data.error.message]).toEqual([413, 'file: must have at most 10485760 bytes']);
  });

  it('refuses an image past the pixel limit', async ({ member }) => {
    const { status, data } = await postTestFile(
      member,
      'meal',
      await createTestImage(10_000, 5001),
    );

    expect([status, data.error.code]).toEqual([413, 'image_too_large']);
  });

  it('refuses an unknown purpose', async ({ member }) => {
    const { status, data } = await postTestFile(member, 'avatar', await createTestImage());

    expect([status, data.error.details[0].field]).toEqual([400, 'purpose']);
  });

  it('refuses a JSON body', async ({ member }) => {
    expect((await member.api.post('/media', { purpose: 'meal' })).status).toBe(400);
  });

  it('is described as multipart in the OpenAPI document', async ({ server }) => {
    const { data } = await server.api.get('/openapi.json');

    const { schema } = data.paths['/media'].post.requestBody.content['multipart/form-data'];
    expect(schema.properties.file.format).toBe('binary');
  });
});

describe('storeUpload', () => {
  it('reports a full disk and leaves no file', async ({ server: { context }, member }) => {
    const diskError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    failSecondWrite(diskError);

    await expect(
      storeUpload(context, member.id, 'meal', await createTestImage()),
    ).rejects.toMatchObject({
      statusCode: 507,
      body: { code: 'media_storage_full' },
    });
    expect(await readdir(getUserMediaDirectory(context.configuration, member.id))).toEqual([]);
  });
});

describe('assertOwnUpload', () => {
  it('refuses an upload with another purpose', async ({ server, member }) => {
    const path = await uploadTestImage(member, 'progress');

    await expect(assertOwnUpload(server.context.database, member.id, path, 'chat')).rejects.toThrow(
      'purpose chat',
    );
  });

  it("refuses another user's upload", async ({ server, member, coach }) => {
    const path = await uploadTestImage(member, 'chat');

    await expect(assertOwnUpload(server.context.database, coach.id, path, 'chat')).rejects.toThrow(
      "caller's upload",
    );
  });
});
