import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { describe, expect, onTestFinished } from 'vitest';

import { DAY_MS } from '@core/common/dates';
import { it } from '@dev/testing/serverFixture';
import { connectSocket } from '@dev/testing/testUsers';
import { getTestVideoPath } from '@dev/testing/testVideos';

import { purgeUnreferencedFiles } from '../exerciseUploads';

const VIDEO = readFileSync(getTestVideoPath('h264-aac.mp4'));
const UNREFERENCED_VIDEO = readFileSync(getTestVideoPath('h264-trailing-index.mp4'));
const FILE_HEADERS = { 'content-type': 'application/octet-stream' };

async function uploadFile(admin, fileType, content) {
  const url = `/admin/exercise-files/${fileType}`;
  return (await admin.api.post(url, content, { headers: FILE_HEADERS })).data;
}

async function uploadThumbnail(admin) {
  const image = sharp({ create: { width: 1200, height: 900, channels: 3, background: 'teal' } });
  return uploadFile(admin, 'thumbnail', await image.png().toBuffer());
}

function downloadFile(server, url) {
  return server.api.get(url, { responseType: 'arraybuffer' });
}

async function createExercise(admin, fields = {}) {
  const { data } = await admin.api.post('/admin/exercises', {
    name: randomUUID(),
    muscleGroup: 'core',
    equipment: 'band',
    trackingType: 'reps',
    isPerSide: false,
    cues: [],
    videoUrl: (await uploadFile(admin, 'video', VIDEO)).url,
    thumbUrl: (await uploadThumbnail(admin)).url,
    ...fields,
  });
  return data;
}

async function fetchExercise(user, exerciseId) {
  return (await user.api.get('/exercises')).data.items.find(({ id }) => id === exerciseId);
}

describe('POST /admin/exercise-files', () => {
  it('names the failed check of a video', async ({ admin }) => {
    const { error } = await uploadFile(admin, 'video', readFileSync(getTestVideoPath('hevc.mp4')));

    expect(error.message).toBe('body: video codec must be H.264 (avc1), received hev1.1.6.L30.90');
  });

  it('refuses a video over 50 MB by its Content-Length', async ({ admin }) => {
    const response = await admin.api.post('/admin/exercise-files/video', VIDEO, {
      headers: { ...FILE_HEADERS, 'content-length': 50 * 1024 * 1024 + 1 },
    });

    expect(response).toMatchObject({ status: 413, data: { error: { code: 'payload_too_large' } } });
  });

  it('re-encodes a thumbnail as a small JPEG', async ({ server, admin }) => {
    const { data } = await downloadFile(server, (await uploadThumbnail(admin)).url);

    expect(await sharp(data).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 360 });
  });

  it('refuses a thumbnail that is not an image', async ({ admin }) => {
    expect((await uploadFile(admin, 'thumbnail', VIDEO)).error.code).toBe('invalid_image');
  });
});

describe('POST /admin/exercises', () => {
  it("serves the uploaded video through a member's library", async ({ server, admin, member }) => {
    const { exercise } = await createExercise(admin);

    const { videoUrl } = await fetchExercise(member, exercise.id);

    expect((await downloadFile(server, videoUrl)).data).toEqual(VIDEO);
  });

  it('refuses a name that differs from another only in case', async ({ admin }) => {
    expect((await createExercise(admin, { name: 'BACK SQUAT' })).error.code).toBe(
      'exercise_name_taken',
    );
  });

  it('refuses a videoUrl that names no uploaded video', async ({ admin }) => {
    const { url } = await uploadThumbnail(admin);

    expect((await createExercise(admin, { videoUrl: url })).error.code).toBe('upload_not_found');
  });
});

describe('PATCH /admin/exercises/:exerciseId', () => {
  it('accepts the unchanged URLs of bundled files', async ({ admin }) => {
    const exercise = await fetchExercise(admin, 'deadlift');

    await admin.api.patch('/admin/exercises/deadlift', { ...exercise, cues: ['Stand tall'] });

    expect(await fetchExercise(admin, 'deadlift')).toEqual({ ...exercise, cues: ['Stand tall'] });
  });

  it('keeps the tracking type', async ({ admin }) => {
    const { data } = await admin.api.patch('/admin/exercises/push-up', {
      trackingType: 'duration',
    });

    expect(data.exercise.trackingType).toBe('reps');
  });

  it("signals a member's open app", async ({ server, admin, member }) => {
    const socket = await connectSocket(server, member);
    onTestFinished(() => void socket.close());
    const signal = new Promise((resolve) => socket.once('resource:changed', resolve));

    await admin.api.patch('/admin/exercises/wall-sit', { isArchived: true });

    expect(await signal).toEqual({ resource: 'exercises' });
  });
});

describe('purgeUnreferencedFiles', () => {
  it('keeps a new upload that is not saved yet', async ({ server, admin }) => {
    const { url } = await uploadFile(admin, 'video', UNREFERENCED_VIDEO);

    await purgeUnreferencedFiles(server.context, Date.now());

    expect((await downloadFile(server, url)).status).toBe(200);
  });

  it('deletes an unreferenced upload after a day', async ({ server, admin }) => {
    const { url } = await uploadFile(admin, 'video', UNREFERENCED_VIDEO);

    await purgeUnreferencedFiles(server.context, Date.now() + 2 * DAY_MS);

    expect((await downloadFile(server, url)).status).toBe(404);
  });

  it("keeps an archived exercise's video readable", async ({ server, admin, member }) => {
    const { exercise } = await createExercise(admin);
    await admin.api.patch(`/admin/exercises/${exercise.id}`, { isArchived: true });

    await purgeUnreferencedFiles(server.context, Date.now() + 2 * DAY_MS);

    const { isArchived, videoUrl } = await fetchExercise(member, exercise.id);
    expect(isArchived).toBe(true);
    expect((await downloadFile(server, videoUrl)).status).toBe(200);
  });
});
