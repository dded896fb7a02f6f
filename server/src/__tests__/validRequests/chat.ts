import { randomUUID } from 'node:crypto';

import { createMutation } from '@dev/testing/fixtures';
import { fetchThread } from '@dev/testing/testChat';
import { pushMutations } from '@dev/testing/testUsers';

async function createWorkoutReference(member) {
  const [{ id: workoutLogId }] = await pushMutations(member, [createMutation('workoutLogs')]);
  return { threadId: (await fetchThread(member)).id, workoutLogId };
}

async function createReceiptRequest({ member }) {
  return { body: { threadId: (await fetchThread(member)).id, sequence: 1 } };
}

export const CHAT_REQUESTS = {
  'GET /open-chat/:role': () => ({ params: { role: 'member' } }),
  async 'GET /threads/:threadId/messages'({ member }) {
    return { params: { threadId: (await fetchThread(member)).id }, query: { cursor: 1 } };
  },
  async 'GET /threads/:threadId/workouts/:workoutLogId'({ member }) {
    return { params: await createWorkoutReference(member) };
  },
  async 'message:send'({ member }) {
    const reference = await createWorkoutReference(member);
    return { body: { ...reference, clientId: randomUUID(), text: 'Hi', imagePath: null } };
  },
  'message:delivered': createReceiptRequest,
  'message:read': createReceiptRequest,
  'thread:join': async ({ member }) => ({ body: { threadId: (await fetchThread(member)).id } }),
};
