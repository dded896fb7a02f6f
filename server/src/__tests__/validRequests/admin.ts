import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createExercise } from '@dev/testing/exerciseFixtures';
import { createTestGroup } from '@dev/testing/testCommunity';
import { createTestImage } from '@dev/testing/testImages';
import { createTestCoach, createTestMember } from '@dev/testing/testUsers';

import { storeExerciseFile } from '../../admin/exerciseUploads';
import { BUNDLED_FILE_DIRECTORY } from '../../exercises/exerciseFiles';
import { extendRequest } from './extendRequest';

function readTestVideo() {
  return readFile(join(BUNDLED_FILE_DIRECTORY, 'wall-sit.mp4'));
}

async function createMemberRequest({ server }) {
  return { params: { memberId: (await createTestMember(server)).id } };
}

async function createCoachRequest({ server }) {
  return { params: { coachId: (await createTestCoach(server, { isEmailVerified: false })).id } };
}

async function createGroupRequest({ coach }) {
  return { params: { groupId: (await createTestGroup(coach, [])).id } };
}

function createGroupBody({ coach }) {
  return { name: 'Runners', description: '', open: true, illustration: 'squat', coachId: coach.id };
}

async function createExerciseBody({ server }) {
  const { configuration } = server.context;
  return createExercise({
    name: randomUUID(),
    videoUrl: await storeExerciseFile(configuration, 'video', await readTestVideo()),
    thumbUrl: await storeExerciseFile(configuration, 'thumbnail', await createTestImage(8, 8)),
  });
}

export const ADMIN_REQUESTS = {
  'GET /console/*': () => ({ params: { '*': 'members' } }),
  'GET /console/assets/:fileName': () => ({ params: { fileName: 'index.js' } }),
  'GET /admin/members': ({ coach }) => ({
    query: { query: 'maya', status: 'coached', coachId: coach.id, cursor: 0 },
  }),
  'PUT /admin/members/:memberId/coach': extendRequest(createMemberRequest, {
    body: { coachId: null },
  }),
  'PUT /admin/members/:memberId/suspension': extendRequest(createMemberRequest, {
    body: { isSuspended: true },
  }),
  'POST /admin/coaches': () => ({ body: { name: 'Dana', email: `${randomUUID()}@example.com` } }),
  'POST /admin/coaches/:coachId/invitations': createCoachRequest,
  'POST /admin/coaches/:coachId/client-transfers': extendRequest(createCoachRequest, {
    body: { targetCoachId: null },
  }),
  'PUT /admin/coaches/:coachId/activation': extendRequest(createCoachRequest, {
    body: { isActive: false },
  }),
  'POST /admin/exercises': async (scenario) => ({ body: await createExerciseBody(scenario) }),
  async 'PATCH /admin/exercises/:exerciseId'(scenario) {
    return { params: { exerciseId: 'wall-sit' }, body: await createExerciseBody(scenario) };
  },
  'POST /admin/exercise-files/video': async () => ({ body: await readTestVideo() }),
  'POST /admin/exercise-files/thumbnail': async () => ({ body: await createTestImage(8, 8) }),
  'POST /admin/groups': (scenario) => ({ body: createGroupBody(scenario) }),
  async 'PUT /admin/groups/:groupId'(scenario) {
    return { ...(await createGroupRequest(scenario)), body: createGroupBody(scenario) };
  },
  'DELETE /admin/groups/:groupId': createGroupRequest,
  'GET /admin/coach-reports': () => ({ query: { status: 'open', cursor: 0 } }),
  async 'PUT /admin/coach-reports/:reportId/resolution'({ admin, member }) {
    await member.api.post('/coach-reports', { reason: 'No replies' });
    const [report] = (await admin.api.get('/admin/coach-reports')).data.items;
    return { params: { reportId: report.id }, body: { isResolved: true } };
  },
};
