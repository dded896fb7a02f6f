import { rm, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, vi } from 'vitest';

import { COLLECTION_NAMES } from '@core/sync/collections';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { sendTestMessages } from '@dev/testing/testChat';
import { createTestGroup, createTestPost } from '@dev/testing/testCommunity';
import { uploadTestImage } from '@dev/testing/testImages';
import { createTestPhoto, updateTestPhoto } from '@dev/testing/testPhotos';
import { createTestMember, pushMutations } from '@dev/testing/testUsers';

import { getMediaFilePath } from '../../media/mediaPaths';
import { createExportArchive } from '../exportArchive';

async function downloadExport(member) {
  const { data } = await member.api.get('/account/export', { responseType: 'arraybuffer' });
  return Object.fromEntries(
    Object.entries(unzipSync(data)).map(([name, bytes]) => [name, strFromU8(bytes)]),
  );
}

async function listPhotoNames(member) {
  return Object.keys(await downloadExport(member)).filter((name) => name.startsWith('photos/'));
}

describe('GET /account/export', () => {
  it('holds every collection as JSON and CSV', async ({ member }) => {
    const expectedNames = COLLECTION_NAMES.flatMap((name) => [
      `json/${name}.json`,
      `csv/${name}.csv`,
    ]);

    expect(Object.keys(await downloadExport(member))).toEqual(
      expect.arrayContaining(expectedNames),
    );
  });

  it('holds her private cycle log', async ({ member }) => {
    await pushMutations(member, [createMutation('cycleEntries', { symptoms: ['cramps'] })]);

    expect(JSON.parse((await downloadExport(member))['json/cycleEntries.json'])).toMatchObject([
      { symptoms: ['cramps'] },
    ]);
  });

  it('holds her photos', async ({ member }) => {
    const { storagePath } = await createTestPhoto(member);

    expect(await listPhotoNames(member)).toEqual([`photos/progress/${storagePath}`]);
  });

  it('omits a photo that she deleted', async ({ server, member }) => {
    const photo = await createTestPhoto(member);
    await updateTestPhoto(server, photo, { deletedAt: photo.updatedAt });

    expect(await listPhotoNames(member)).toEqual([]);
  });

  it('skips an upload whose file is missing', async ({ server, member }) => {
    const path = await uploadTestImage(member, 'meal');
    await rm(getMediaFilePath(server.context.configuration, member.id, path));

    expect(await listPhotoNames(member)).toEqual([]);
  });

  it('holds her posts', async ({ coach, member }) => {
    const group = await createTestGroup(coach, [member]);
    await createTestPost(member, group.id, { text: 'First squat today.' });

    expect(JSON.parse((await downloadExport(member))['json/posts.json'])).toMatchObject([
      { text: 'First squat today.' },
    ]);
  });

  it('holds her messages', async ({ server, member }) => {
    await sendTestMessages(server, member, ['Can we move Saturday?']);

    expect(JSON.parse((await downloadExport(member))['json/messages.json'])).toMatchObject([
      { sender: 'member', text: 'Can we move Saturday?' },
    ]);
  });

  it.for(['=1+1', '+1', '-1', '@SUM(A1)'])(
    'keeps the food name %s as text in CSV',
    async (name, { member }) => {
      await pushMutations(member, [createMutation('mealEntries', { name })]);

      expect((await downloadExport(member))['csv/mealEntries.csv']).toContain(`"'${name}"`);
    },
  );

  it("holds nobody else's private data", async ({ server, member, coach }) => {
    const otherMember = await createTestMember(server, { coachId: coach.id });
    await pushMutations(otherMember, [createMutation('mealEntries', { name: 'Private meal' })]);
    await sendTestMessages(server, otherMember, ['Private message']);
    const otherPhotoPath = await uploadTestImage(otherMember, 'progress');

    const exportText = JSON.stringify(await downloadExport(member));

    expect(
      ['Private meal', 'Private message', otherMember.id, otherPhotoPath, coach.email].filter(
        (text) => exportText.includes(text),
      ),
    ).toEqual([]);
  });
});

describe('createExportArchive', () => {
  it('fails the stream when a photo cannot be read', async ({ server: { context }, member }) => {
    const paths = [await uploadTestImage(member, 'meal'), await uploadTestImage(member, 'meal')];
    const filePaths = paths.map((path) => getMediaFilePath(context.configuration, member.id, path));
    // The first photo fills the stream's buffers, so the second is listed but not yet opened.
    for (const filePath of filePaths) await writeFile(filePath, Buffer.alloc(8_000_000));
    const archive = await createExportArchive(context, member.id);
    await vi.waitUntil(() => archive.read(100_000), { timeout: 15_000 });

    for (const filePath of filePaths) await rm(filePath);

    await expect(buffer(archive)).rejects.toThrow('ENOENT');
  });
});
