import { describe, expect, onTestFinished, vi } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import {
  createMessageTexts,
  fetchMessages,
  fetchThread,
  sendTestMessages,
} from '@dev/testing/testChat';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket, createTestMember, pushMutations } from '@dev/testing/testUsers';

import { it, waitForEvent } from './chatFixture';

function createSquatLog(id, date, loadKg) {
  const sets = [{ exerciseId: 'back-squat', reps: 5, loadKg }];
  return createMutation('workoutLogs', { id, date, title: 'Legs', sets });
}

async function countStatements({ context }, operation) {
  const query = vi.spyOn(context.database.$client, 'query');
  await operation();
  const statements = query.mock.calls.filter(([config]) =>
    /chat_threads|sessions/.test(config.text),
  );
  query.mockRestore();
  return statements.length;
}

describe('message:send', () => {
  it('acknowledges with the stored message', async ({ member, threadId, openSocket }) => {
    const socket = await openSocket(member);

    const response = await socket.emitWithAck('message:send', {
      threadId,
      clientId: 'a',
      text: ' Hi ',
    });

    expect(response).toMatchObject({
      message: { id: expect.any(String), senderId: member.id, text: 'Hi', state: 'sent' },
    });
  });

  it('is emitted to the recipient with her unread count', async ({
    server,
    member,
    coach,
    openSocket,
  }) => {
    const event = waitForEvent(await openSocket(coach), 'message:new');

    await sendTestMessages(server, member, ['Hi']);

    expect(await event).toMatchObject({ message: { text: 'Hi' }, thread: { unreadCoach: 1 } });
  });

  it('stores concurrent resends once', async ({ member, threadId, openSocket }) => {
    const sockets = await Promise.all([member, member, member].map(openSocket));
    const request = { threadId, clientId: 'a', text: 'Hi' };

    const responses = await Promise.all(
      sockets.map((socket) => socket.emitWithAck('message:send', request)),
    );

    expect(responses.map(({ message }) => message.sequence)).toEqual([1, 1, 1]);
    expect((await fetchThread(member)).unreadCoach).toBe(1);
  });

  it('keeps the order of unacknowledged events', async ({ member, threadId, openSocket }) => {
    const socket = await openSocket(member);
    const texts = createMessageTexts(40);

    await Promise.all(
      texts.map((text, index) =>
        socket.emitWithAck('message:send', { threadId, clientId: `${index}`, text }),
      ),
    );

    expect((await fetchMessages(member)).map(({ text }) => text)).toEqual(texts);
  });

  it('runs one statement', async ({ server, member, threadId, openSocket }) => {
    const socket = await openSocket(member);
    const sendMessage = () =>
      socket.emitWithAck('message:send', { threadId, clientId: 'a', text: 'Hi' });

    expect(await countStatements(server, sendMessage)).toBe(1);
  });

  it.for([
    ['blank text', { text: '  ' }, 'validation_failed'],
    ['4,001 characters', { text: 'a'.repeat(4001) }, 'validation_failed'],
    ['a NUL character', { text: 'a\0' }, 'validation_failed'],
    ['a malformed thread id', { threadId: 'x', text: 'Hi' }, 'validation_failed'],
    ['an unknown image', { imagePath: 'unknown.jpg' }, 'invalid_attachment'],
    ['an unknown workout', { workoutLogId: 'unknown' }, 'invalid_attachment'],
  ])('refuses %s', async ([, fields, expectedCode], { member, threadId, openSocket }) => {
    const socket = await openSocket(member);

    const { error } = await socket.emitWithAck('message:send', {
      threadId,
      clientId: 'a',
      ...fields,
    });

    expect(error.code).toBe(expectedCode);
  });

  it('works with a missing or malformed callback', async ({ member, threadId, openSocket }) => {
    const socket = await openSocket(member);

    socket.emit('message:send');
    socket.emit('message:send', { threadId, clientId: 'a', text: 'First' });
    socket.emit('message:send', { threadId, clientId: 'b', text: 'Second' }, 'not a function');
    const { thread } = await socket.emitWithAck('thread:join', { threadId });

    expect(thread.unreadCoach).toBe(2);
  });

  it('refuses events above the rate limit', async ({ server }) => {
    const rateLimits = { ...server.context.configuration.rateLimits, requestsPerMinute: 1 };
    const limitedServer = await startTestServer({ rateLimits });
    onTestFinished(limitedServer.close);
    const socket = await connectSocket(limitedServer, await createTestMember(limitedServer));

    await socket.emitWithAck('message:send', {});
    const { error } = await socket.emitWithAck('message:send', {});

    expect(error.code).toBe('rate_limited');
  });
});

describe('GET /threads/:threadId/messages', () => {
  it('pages backward from the newest message', async ({ server, member, threadId }) => {
    await sendTestMessages(server, member, createMessageTexts(32));
    const url = `/threads/${threadId}/messages`;

    const { nextCursor } = (await member.api.get(url)).data;
    const { data } = await member.api.get(url, { params: { cursor: nextCursor } });

    expect(data.items.map(({ text }) => text)).toEqual(['Message 2', 'Message 1']);
    expect(data.nextCursor).toBeUndefined();
  });

  it('reads the session and the page in one statement', async ({ server, member, threadId }) => {
    await sendTestMessages(server, member, ['Hi']);
    const fetchPage = () => member.api.get(`/threads/${threadId}/messages`);

    expect(await countStatements(server, fetchPage)).toBe(1);
  });

  it.for(['x', '0', '1.5', '99999999999'])(
    'refuses the cursor %s',
    async (cursor, { member, threadId }) => {
      const response = await member.api.get(`/threads/${threadId}/messages?cursor=${cursor}`);

      expect(response.status).toBe(400);
    },
  );
});

describe('a message about a workout', () => {
  it("describes the log's personal best", async ({ server, member, coach }) => {
    await pushMutations(member, [
      createSquatLog('first', '2025-01-06', 60),
      createSquatLog('second', '2025-01-08', 75),
    ]);

    await sendTestMessages(server, coach, [{ workoutLogId: 'second' }]);

    expect((await fetchMessages(member))[0].workout).toEqual({
      date: '2025-01-08',
      title: 'Legs',
      durationMin: 45,
      exerciseId: 'back-squat',
      personalBest: { reps: 5, loadKg: 75 },
    });
  });

  it('loses its summary once the log is deleted', async ({ server, member, coach }) => {
    await pushMutations(member, [createSquatLog('first', '2025-01-06', 60)]);
    await sendTestMessages(server, coach, [{ workoutLogId: 'first' }]);

    await pushMutations(member, [
      createMutation('workoutLogs', { id: 'first', deletedAt: new Date().toISOString() }),
    ]);

    expect(await fetchMessages(coach)).toMatchObject([{ workoutLogId: 'first', workout: null }]);
  });
});
