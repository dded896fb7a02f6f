import { describe, expect, onTestFinished, vi } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { uploadTestImage } from '@dev/testing/testImages';
import { createTestPhoto, updateTestPhoto } from '@dev/testing/testPhotos';
import {
  createTestCoach,
  createTestMember,
  pushMutations,
  type TestUser,
} from '@dev/testing/testUsers';

import { assignCoach } from '../../admin/assignCoach';

function listReadStatuses(path: string, readers: TestUser[]) {
  return Promise.all(readers.map(async ({ api }) => (await api.get(`/media/${path}`)).status));
}

async function fetchSignedUrl({ api }: TestUser, path: string): Promise<string> {
  return (await api.get(`/media/${path}`)).data.url;
}

function putSharing({ api }: TestUser, photoId: string, coachId: string | null) {
  return api.put(`/progress-photos/${photoId}/sharing`, { coachId });
}

describe('GET /media/:path', () => {
  it('serves a private photo to its owner only', async ({ member, coach, admin }) => {
    const { storagePath } = await createTestPhoto(member);

    expect(await listReadStatuses(storagePath, [member, coach, admin])).toEqual([200, 404, 404]);
  });

  it('serves a shared photo to her own coach only', async ({ server, member, coach }) => {
    const { storagePath } = await createTestPhoto(member, { sharedWithCoach: true });
    const readers = [coach, await createTestCoach(server), await createTestMember(server)];

    expect(await listReadStatuses(storagePath, readers)).toEqual([200, 404, 404]);
  });

  it("serves a meal's photo to the coach", async ({ member, coach }) => {
    const photoUrl = await uploadTestImage(member, 'meal');
    await pushMutations(member, [createMutation('mealEntries', { photoUrl })]);

    expect(await listReadStatuses(photoUrl, [coach])).toEqual([200]);
  });

  it('keeps a progress photo private when a meal holds its path', async ({ member, coach }) => {
    const { storagePath } = await createTestPhoto(member);
    await pushMutations(member, [createMutation('mealEntries', { photoUrl: storagePath })]);

    expect(await listReadStatuses(storagePath, [coach])).toEqual([404]);
  });

  it('serves a deleted photo to nobody', async ({ server, member, coach }) => {
    const photo = await createTestPhoto(member, { sharedWithCoach: true });

    await updateTestPhoto(server, photo, { deletedAt: photo.updatedAt });

    expect(await listReadStatuses(photo.storagePath, [member, coach])).toEqual([404, 404]);
  });
});

describe('a signed URL', () => {
  it('stops working when the photo becomes private', async ({ member, coach }) => {
    const photo = await createTestPhoto(member, { sharedWithCoach: true });
    const url = await fetchSignedUrl(coach, photo.storagePath);

    await putSharing(member, photo.id, null);

    expect((await fetch(url)).status).toBe(404);
  });

  it('stops working when its session ends', async ({ member }) => {
    const url = await fetchSignedUrl(member, await uploadTestImage(member, 'meal'));

    await member.api.post('/auth/logout', {});

    expect((await fetch(url)).status).toBe(403);
  });

  it('expires after five minutes', async ({ member }) => {
    const url = await fetchSignedUrl(member, await uploadTestImage(member, 'meal'));

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 301_000 });
    onTestFinished(() => void vi.useRealTimers());

    expect((await fetch(url)).status).toBe(403);
  });

  it('is not valid for another path', async ({ member }) => {
    const path = await uploadTestImage(member, 'meal');
    const otherPath = await uploadTestImage(member, 'meal');
    const url = await fetchSignedUrl(member, path);

    expect((await fetch(url.replace(path, otherPath))).status).toBe(403);
  });
});

describe('a record with an image', () => {
  it("is rejected for another member's upload", async ({ server, member }) => {
    const storagePath = await uploadTestImage(await createTestMember(server), 'progress');

    const [result] = await pushMutations(member, [
      createMutation('progressPhotos', { storagePath }),
    ]);

    expect(result.error?.code).toBe('missing_reference');
  });
});

describe('PUT /progress-photos/:photoId/sharing', () => {
  it('refuses a share that names the former coach', async ({ server, member, coach }) => {
    const photo = await createTestPhoto(member);
    await assignCoach(server.context, member.id, (await createTestCoach(server)).id);

    expect((await putSharing(member, photo.id, coach.id)).data.error.code).toBe(
      'photo_coach_changed',
    );
  });

  it("does not find another member's photo", async ({ server, member, coach }) => {
    const photo = await createTestPhoto(await createTestMember(server));

    expect((await putSharing(member, photo.id, coach.id)).status).toBe(404);
  });
});
