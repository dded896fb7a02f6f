import { AxiosError } from 'axios';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { DAY_MS } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { TestDevice } from '@dev/testing/TestDevice';
import { importTestImage } from '@dev/testing/testImages';
import { createTestPhoto } from '@dev/testing/testPhotos';
import type { TestServer } from '@dev/testing/testServer';
import { fetchRecords } from '@dev/testing/testUsers';

const SERVER_PATH = expect.stringMatching(/^[\da-f-]{36}\.jpg$/);
const DELETED_AT = '2025-01-07T12:00:00.000Z';

function savePhoto({ account }: TestDevice, fields: object) {
  return account.sync.saveEdits([createMutation('progressPhotos', { id: 'photo', ...fields })]);
}

function saveMeal({ account }: TestDevice, fields: object) {
  return account.sync.saveEdits([createMutation('mealEntries', { id: 'meal', ...fields })]);
}

/** Waits for the offline attempts to fail, so that `requests` holds only the later ones. */
async function reconnectDevice(device: TestDevice) {
  await device.account.refresh();
  device.requests.length = 0;
  device.network = 'online';
  await device.account.refresh();
}

function countUploads({ requests }: TestDevice) {
  return requests.filter((request) => request === 'POST /media').length;
}

async function countFiles({ services }: TestDevice, userId: string) {
  return {
    durable: (await services.openImageDirectory(userId, 'durable').listFileNames()).length,
    cache: (await services.openImageDirectory(userId, 'cache').listFileNames()).length,
  };
}

/** Returns the member's account to a backup that has no records and no uploads. */
async function restoreEmptyBackup({ context: { database } }: TestServer, memberId: string) {
  await database.execute(sql`delete from progress_photos where member_id = ${memberId}`);
  await database.execute(sql`delete from meal_entries where member_id = ${memberId}`);
  await database.execute(sql`delete from media_files where owner_id = ${memberId}`);
  await database.execute(
    sql`update users set sync_epoch = gen_random_uuid() where id = ${memberId}`,
  );
}

describe('an image in the outbox', () => {
  it('survives a restart offline and uploads on reconnection', async ({ device, member }) => {
    device.network = 'offline';
    await savePhoto(device, { storagePath: await importTestImage(device) });
    await device.restart();

    await reconnectDevice(device);

    expect(await fetchRecords(member, 'progressPhotos')).toMatchObject([
      { storagePath: SERVER_PATH },
    ]);
  });

  it('marks only its own entry rejected when the server refuses it', async ({ device }) => {
    await savePhoto(device, { storagePath: await importTestImage(device, Buffer.from('text')) });
    await saveMeal(device, { photoUrl: await importTestImage(device) });

    await device.account.refresh();

    expect(device.account.records.getOutbox()).toMatchObject([
      { error: { code: 'invalid_image' } },
    ]);
  });

  it("uploads later when the server's storage is full", async ({ device, member }) => {
    const { interceptors } = device.account.api;
    const interceptorId = interceptors.request.use((request) => {
      if (request.url !== '/media') return request;
      throw Object.assign(new AxiosError('Insufficient Storage'), { status: 507 });
    });
    await savePhoto(device, { storagePath: await importTestImage(device) });
    await device.account.refresh();
    expect(await fetchRecords(member, 'progressPhotos')).toEqual([]);

    interceptors.request.eject(interceptorId);
    await device.account.refresh();

    expect(await fetchRecords(member, 'progressPhotos')).toHaveLength(1);
  });

  it('marks its entry rejected when the file is missing', async ({ device }) => {
    await saveMeal(device, { photoUrl: 'local:missing.jpg' });

    await device.account.refresh();

    expect(device.account.records.getOutbox()).toMatchObject([
      { error: { code: 'image_missing' } },
    ]);
  });

  it('is never uploaded after its photo was deleted', async ({ device }) => {
    device.network = 'offline';
    const storagePath = await importTestImage(device);
    await savePhoto(device, { storagePath });
    await savePhoto(device, { storagePath, deletedAt: DELETED_AT });

    await reconnectDevice(device);

    expect([countUploads(device), device.account.countUnsentItems()]).toEqual([0, 0]);
  });

  it('is uploaded after the deletion was undone', async ({ device, member }) => {
    device.network = 'offline';
    const storagePath = await importTestImage(device);
    await savePhoto(device, { storagePath });
    await savePhoto(device, { storagePath, deletedAt: DELETED_AT });
    await device.account.refresh();
    await savePhoto(device, { storagePath });

    await reconnectDevice(device);

    expect(await fetchRecords(member, 'progressPhotos')).toHaveLength(1);
  });

  it('does not block the deletion of a synced meal', async ({ device, member }) => {
    await saveMeal(device, {});
    await device.account.refresh();
    device.network = 'offline';
    await saveMeal(device, { photoUrl: await importTestImage(device) });
    await saveMeal(device, { deletedAt: DELETED_AT });

    await reconnectDevice(device);

    expect([countUploads(device), await fetchRecords(member, 'mealEntries')]).toEqual([0, []]);
  });

  it('is uploaded once when a form saves its local path again', async ({ device, member }) => {
    const photoUrl = await importTestImage(device);
    await saveMeal(device, { photoUrl });
    await device.account.refresh();

    await saveMeal(device, { photoUrl, name: 'Dal' });
    await device.account.refresh();

    expect(await fetchRecords(member, 'mealEntries')).toMatchObject([
      { name: 'Dal', photoUrl: SERVER_PATH },
    ]);
    expect(countUploads(device)).toBe(1);
  });
});

describe('an upload that a restored backup lacks', () => {
  it.for([
    { collection: 'progressPhotos', field: 'storagePath' },
    { collection: 'mealEntries', field: 'photoUrl' },
  ] as const)(
    'is sent again from the cache for $collection',
    async ({ collection, field }, { server, device, member }) => {
      await device.account.sync.saveEdits([
        createMutation(collection, { [field]: await importTestImage(device) }),
      ]);
      await device.account.refresh();
      await restoreEmptyBackup(server, member.id);

      await device.account.sync.synchronize();

      await expect
        .poll(() => fetchRecords(member, collection))
        .toMatchObject([{ [field]: SERVER_PATH }]);
    },
  );

  it('marks its entry rejected when the cache lacks it too', async ({ server, device, member }) => {
    await saveMeal(device, { photoUrl: await importTestImage(device) });
    await device.account.refresh();
    await restoreEmptyBackup(server, member.id);
    await device.services.openImageDirectory(member.id, 'cache').removeAllFiles();

    await device.account.refresh();

    expect(device.account.records.getOutbox()).toMatchObject([
      { error: { code: 'image_missing' } },
    ]);
  });

  it('is not sent again for a deleted photo', async ({ server, device, member }) => {
    const photo = await createTestPhoto(member);
    await device.account.refresh();
    await savePhoto(device, { ...photo, deletedAt: DELETED_AT });
    await device.account.refresh();
    await restoreEmptyBackup(server, member.id);

    await device.account.refresh();

    expect([countUploads(device), device.account.countUnsentItems()]).toEqual([0, 0]);
  });
});

describe('uploadImage', () => {
  it('shares one request between concurrent calls', async ({ device }) => {
    const { uploadImage } = device.account.media;
    const localPath = await importTestImage(device);

    await Promise.all([uploadImage(localPath, 'chat'), uploadImage(localPath, 'chat')]);

    expect(countUploads(device)).toBe(1);
  });
});

describe('image files on the phone', () => {
  it('include a progress photo from another device, for offline use', async ({
    device,
    member,
  }) => {
    const { storagePath } = await createTestPhoto(member);
    await device.account.refresh();
    await expect.poll(() => countFiles(device, member.id)).toEqual({ durable: 0, cache: 1 });

    device.network = 'offline';

    expect(await device.account.media.resolveImageUri(storagePath, 'thumbnail')).toMatch(/^blob:/);
  });

  it("never include a client's photo for a coach", async ({ server, member, coach }) => {
    const { storagePath } = await createTestPhoto(member, { sharedWithCoach: true });
    const coachDevice = await new TestDevice(server.url).signIn(coach);
    onTestFinished(() => coachDevice.close());

    await coachDevice.account.media.resolveImageUri(storagePath, 'full');

    expect(await countFiles(coachDevice, coach.id)).toEqual({ durable: 0, cache: 0 });
  });

  it('are removed at the next launch for a deleted photo', async ({ device, member }) => {
    const storagePath = await importTestImage(device);
    await savePhoto(device, { storagePath });
    await device.account.refresh();
    const [photo] = await fetchRecords(member, 'progressPhotos');
    await savePhoto(device, { ...photo, deletedAt: DELETED_AT });

    await device.restart();

    await expect.poll(() => countFiles(device, member.id)).toEqual({ durable: 0, cache: 0 });
  });

  it('are removed after a day unless the outbox references them', async ({ device, member }) => {
    device.network = 'offline';
    await importTestImage(device);
    await savePhoto(device, { storagePath: await importTestImage(device) });
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 2 * DAY_MS });
    onTestFinished(() => void vi.useRealTimers());

    await device.restart();

    await expect.poll(() => countFiles(device, member.id)).toEqual({ durable: 1, cache: 0 });
  });

  it('are removed on sign-out', async ({ device, member }) => {
    await savePhoto(device, { storagePath: await importTestImage(device) });
    await device.account.refresh();

    await device.session.signOut();

    expect(await countFiles(device, member.id)).toEqual({ durable: 0, cache: 0 });
  });
});
