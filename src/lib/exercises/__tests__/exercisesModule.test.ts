import { describe, expect, vi } from 'vitest';

import { createScheduleMutations } from '@dev/testing/exerciseFixtures';
import { it } from '@dev/testing/serverFixture';
import type { TestDevice } from '@dev/testing/TestDevice';
import type { TestServer } from '@dev/testing/testServer';
import { insertRecords } from '@dev/testing/testUsers';

import { getToday } from '../../clock';

const DEADLIFT_FILE_NAMES = ['deadlift.webp', 'deadlift.mp4'];

async function scheduleDeadlift(server: TestServer, { account }: TestDevice) {
  await insertRecords(server, account.userId, createScheduleMutations('deadlift', getToday()));
  await account.sync.synchronize();
}

async function listFileNames({ services }: TestDevice) {
  return (await services.clipStore.listFiles()).map(({ name }) => name.split('_').at(-1));
}

describe('exercises module', () => {
  it('fetches the library without a screen', async ({ device }) => {
    await expect
      .poll(() => device.account.queryClient.getQueryData(['exercises']))
      .toHaveLength(68);
  });

  it('downloads the files of a newly scheduled workout', async ({ server, device }) => {
    await scheduleDeadlift(server, device);

    await expect.poll(() => listFileNames(device)).toEqual(DEADLIFT_FILE_NAMES);
  });

  it('retries a failed download', async ({ server, device }) => {
    vi.spyOn(device.services.clipStore, 'downloadFile').mockRejectedValueOnce(new Error('timeout'));

    await scheduleDeadlift(server, device);

    await expect.poll(() => listFileNames(device)).toEqual(['deadlift.mp4', 'deadlift.webp']);
  });

  it('deletes the files on sign-out', async ({ server, device }) => {
    await scheduleDeadlift(server, device);
    await expect.poll(() => listFileNames(device)).toEqual(DEADLIFT_FILE_NAMES);

    await device.session.signOut();

    expect(await listFileNames(device)).toEqual([]);
  });
});
