import { createMutation, TEST_DATE } from '@dev/testing/fixtures';
import { createTestImage } from '@dev/testing/testImages';
import { createTestPhoto } from '@dev/testing/testPhotos';
import { pushMutations } from '@dev/testing/testUsers';

async function createSharedPhotoPath(member) {
  return (await createTestPhoto(member, { sharedWithCoach: true })).storagePath;
}

export const RECORD_REQUESTS = {
  'POST /sync/push': () => ({ body: { mutations: [createMutation('workoutLogs')] } }),
  async 'GET /sync/pull'({ member }) {
    return { query: { cursor: (await member.api.get('/sync/pull')).data.cursor } };
  },
  'GET /members/:memberId/records': ({ member }) => ({
    params: { memberId: member.id },
    query: { from: TEST_DATE, to: TEST_DATE, collections: 'habits,scheduledWorkouts' },
  }),
  'PATCH /members/:memberId/records': ({ member }) => ({
    params: { memberId: member.id },
    body: { mutations: [createMutation('habits'), createMutation('nutritionTargets')] },
  }),
  'GET /clients/:memberId': ({ member }) => ({ params: { memberId: member.id } }),
  async 'GET /clients/:memberId/workout-log'({ member }) {
    const [{ id: logId }] = await pushMutations(member, [createMutation('workoutLogs')]);
    return { params: { memberId: member.id }, query: { logId } };
  },
  'PUT /clients/:memberId/check-in-read': ({ member }) => ({
    params: { memberId: member.id },
    body: { checkInUpdatedAt: `${TEST_DATE}T12:00:00Z` },
  }),
  async 'PUT /clients/:memberId/pain-report-read'({ member }) {
    const mutation = createMutation('workoutLogs', { hasReportedPain: true });
    const [{ id: logId, record }] = await pushMutations(member, [mutation]);
    return { params: { memberId: member.id }, body: { logId, logUpdatedAt: record.updatedAt } };
  },
  'POST /media': async () => ({ body: { purpose: 'chat', file: await createTestImage(8, 8) } }),
  async 'GET /media/:path'({ member }) {
    return { params: { path: await createSharedPhotoPath(member) }, query: { variant: 'full' } };
  },
  async 'GET /media/:path/:variant'({ member }) {
    const path = await createSharedPhotoPath(member);
    const { searchParams } = new URL((await member.api.get(`/media/${path}`)).data.url);
    return { params: { path, variant: 'full' }, query: Object.fromEntries(searchParams) };
  },
  async 'PUT /progress-photos/:photoId/sharing'({ member, coach }) {
    return { params: { photoId: (await createTestPhoto(member)).id }, body: { coachId: coach.id } };
  },
  'GET /foods': () => ({ query: { query: 'oats' } }),
  async 'GET /foods/:foodId'({ member }) {
    const [food] = (await member.api.get('/foods?query=oats')).data.items;
    return { params: { foodId: food.id } };
  },
  async 'GET /exercise-files/:source/:contentHash/:fileName'({ member }) {
    const [{ thumbUrl }] = (await member.api.get('/exercises')).data.items;
    const [source, contentHash, fileName] = thumbUrl.split('/').slice(-3);
    return { params: { source, contentHash, fileName } };
  },
};
