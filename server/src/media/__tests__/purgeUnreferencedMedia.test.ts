import { readdir } from 'node:fs/promises';

import { describe, expect } from 'vitest';

import { DAY_MS } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { uploadTestImage } from '@dev/testing/testImages';
import { createTestPhoto, updateTestPhoto } from '@dev/testing/testPhotos';
import type { TestServer } from '@dev/testing/testServer';
import { pushMutations, type TestUser } from '@dev/testing/testUsers';

import { getUserMediaDirectory } from '../mediaPaths';
import { purgeUnreferencedMedia } from '../purgeUnreferencedMedia';

async function purgeOnDays({ context }: TestServer, dayOffsets: number[]) {
  for (const dayOffset of dayOffsets)
    await purgeUnreferencedMedia(context, Date.now() + dayOffset * DAY_MS);
}

/** An upload has two files: the image and its thumbnail. */
async function countFiles({ context }: TestServer, { id }: TestUser) {
  return (await readdir(getUserMediaDirectory(context.configuration, id))).length;
}

describe('purgeUnreferencedMedia', () => {
  it('keeps a referenced upload', async ({ server, member }) => {
    await createTestPhoto(member);

    await purgeOnDays(server, [0, 100]);

    expect(await countFiles(server, member)).toBe(2);
  });

  it('removes an upload that no record ever referenced', async ({ server, member }) => {
    await uploadTestImage(member, 'chat');

    await purgeOnDays(server, [0, 7]);

    expect(await countFiles(server, member)).toBe(0);
  });

  it('makes a late record of a purged upload a missing_reference', async ({ server, member }) => {
    const storagePath = await uploadTestImage(member, 'progress');
    await purgeOnDays(server, [0, 7]);

    const [result] = await pushMutations(member, [
      createMutation('progressPhotos', { storagePath }),
    ]);

    expect(result.error?.code).toBe('missing_reference');
  });

  it.for([
    [2, 6],
    [0, 7],
  ])(
    'leaves %i files of a deleted photo after %i days',
    async ([expectedCount, dayOffset], { server, member }) => {
      const photo = await createTestPhoto(member);
      await updateTestPhoto(server, photo, { deletedAt: photo.updatedAt });

      await purgeOnDays(server, [0, dayOffset]);

      expect(await countFiles(server, member)).toBe(expectedCount);
    },
  );

  it('restarts the grace period of a photo that was restored and deleted again', async ({
    server,
    member,
  }) => {
    const photo = await createTestPhoto(member);
    await updateTestPhoto(server, photo, { deletedAt: photo.updatedAt });
    await purgeOnDays(server, [0]);
    await updateTestPhoto(server, photo, { deletedAt: null });
    await purgeOnDays(server, [1]);
    await updateTestPhoto(server, photo, { deletedAt: photo.updatedAt });

    await purgeOnDays(server, [8]);

    expect(await countFiles(server, member)).toBe(2);
  });

  it('keeps an upload that a new table references', async ({ server, member }) => {
    const { $client } = server.context.database;
    await $client.query('create table avatars (image text references media_files (path))');
    await $client.query('insert into avatars values ($1)', [await uploadTestImage(member, 'post')]);

    await purgeOnDays(server, [0, 100]);

    expect(await countFiles(server, member)).toBe(2);
  });
});
