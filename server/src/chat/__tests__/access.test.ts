import { describe, expect } from 'vitest';

import { fetchMessages, sendTestMessages } from '@dev/testing/testChat';
import { uploadTestImage } from '@dev/testing/testImages';
import { createTestAdmin, createTestCoach, createTestMember } from '@dev/testing/testUsers';

import { assignCoach } from '../../admin/assignCoach';
import { it } from './chatFixture';

async function assignNewCoach(server, member) {
  const newCoach = await createTestCoach(server);
  await assignCoach(server.context, member.id, newCoach.id);
  return newCoach;
}

const NON_PARTICIPANTS = {
  'another client of the coach': (server, _member, coach) =>
    createTestMember(server, { coachId: coach.id }),
  'another coach': (server) => createTestCoach(server),
  'an admin': (server) => createTestAdmin(server),
  'the next coach': assignNewCoach,
  'the former coach': (server, member, coach) => assignNewCoach(server, member).then(() => coach),
};

describe.for(Object.entries(NON_PARTICIPANTS))('%s', ([, createCaller]) => {
  it.for(['thread:join', 'message:send', 'message:delivered', 'message:read'])(
    'is refused %s',
    async (eventName, { server, member, coach, threadId, openSocket }) => {
      const socket = await openSocket(await createCaller(server, member, coach));

      const { error } = await socket.emitWithAck(eventName, {
        threadId,
        clientId: 'a',
        text: 'Hi',
      });

      expect(error.code).toBe('not_found');
    },
  );

  it('cannot read the messages', async ({ server, member, coach, threadId }) => {
    const { api } = await createCaller(server, member, coach);

    expect((await api.get(`/threads/${threadId}/messages`)).status).toBeOneOf([403, 404]);
  });

  it('cannot open an image', async ({ server, member, coach }) => {
    const imagePath = await uploadTestImage(member, 'chat');
    await sendTestMessages(server, member, [{ imagePath }]);
    const { api } = await createCaller(server, member, coach);

    expect((await api.get(`/media/${imagePath}`)).status).toBeOneOf([403, 404]);
  });
});

describe('a chat image', () => {
  it('opens for the recipient only after it is sent', async ({ server, member, coach }) => {
    const imagePath = await uploadTestImage(member, 'chat');
    expect((await coach.api.get(`/media/${imagePath}`)).status).toBe(404);

    await sendTestMessages(server, member, [{ imagePath }]);

    expect((await coach.api.get(`/media/${imagePath}`)).status).toBe(200);
  });

  it("cannot be another user's upload", async ({ server, member, coach }) => {
    const imagePath = await uploadTestImage(member, 'chat');

    await expect(sendTestMessages(server, coach, [{ imagePath }])).rejects.toThrow(
      'imagePath must be',
    );
  });

  it('cannot be a progress photo', async ({ server, member }) => {
    const imagePath = await uploadTestImage(member, 'progress');

    await expect(sendTestMessages(server, member, [{ imagePath }])).rejects.toThrow(
      'imagePath must be',
    );
  });
});

describe('after a change of coach', () => {
  it('the member still reads the former thread', async ({ server, member, coach }) => {
    await sendTestMessages(server, coach, ['Goodbye']);

    await assignCoach(server.context, member.id, null);

    expect(await fetchMessages(member)).toMatchObject([{ text: 'Goodbye' }]);
  });

  it('the member cannot post to the former thread', async ({ server, member, threadId }) => {
    await assignNewCoach(server, member);

    await expect(sendTestMessages(server, member, [{ threadId, text: 'Hi' }])).rejects.toThrow(
      'is read-only',
    );
  });

  it('the former coach lists no thread', async ({ server, member, coach }) => {
    await assignNewCoach(server, member);

    expect((await coach.api.get('/threads')).data).toEqual({ items: [] });
  });

  it("the former coach's open socket receives no chat event", async ({
    server,
    member,
    coach,
    threadId,
    openSocket,
  }) => {
    await sendTestMessages(server, coach, ['Goodbye']);
    const coachSocket = await openSocket(coach);
    await assignNewCoach(server, member);
    const eventNames = [];
    coachSocket.onAny((eventName) => eventNames.push(eventName));

    await (await openSocket(member)).emitWithAck('message:read', { threadId });
    await sendTestMessages(server, member, ['Hello, new coach']);
    await coachSocket.emitWithAck('thread:join', { threadId });

    expect(eventNames.filter((eventName) => eventName.startsWith('message:'))).toEqual([]);
  });
});
