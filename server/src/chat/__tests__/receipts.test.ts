import { describe, expect } from 'vitest';

import {
  createMessageTexts,
  fetchMessages,
  fetchThread,
  sendTestMessages,
} from '@dev/testing/testChat';

import { it, waitForEvent } from './chatFixture';

describe('receipts', () => {
  it('set the state of the messages up to their sequence', async ({
    server,
    member,
    coach,
    threadId,
    openSocket,
  }) => {
    await sendTestMessages(server, member, createMessageTexts(3));
    const socket = await openSocket(coach);

    await socket.emitWithAck('message:delivered', { threadId, sequence: 2 });
    await socket.emitWithAck('message:read', { threadId, sequence: 1 });

    expect((await fetchMessages(member)).map(({ state }) => state)).toEqual([
      'read',
      'delivered',
      'sent',
    ]);
  });

  it('never move backward', async ({ server, member, coach, threadId, openSocket }) => {
    await sendTestMessages(server, member, createMessageTexts(2));
    const socket = await openSocket(coach);

    await socket.emitWithAck('message:read', { threadId });
    const { thread } = await socket.emitWithAck('message:read', { threadId, sequence: 1 });

    expect(thread).toMatchObject({ coachReadSequence: 2, unreadCoach: 0 });
  });

  it('do not cover a later message', async ({ server, member, coach, threadId, openSocket }) => {
    await (await openSocket(coach)).emitWithAck('message:read', { threadId, sequence: 50 });

    await sendTestMessages(server, member, ['Hi']);

    expect(await fetchThread(member)).toMatchObject({
      unreadCoach: 1,
      lastMessage: { state: 'sent' },
    });
  });

  it('are emitted to the sender', async ({ server, member, coach, threadId, openSocket }) => {
    await sendTestMessages(server, member, ['Hi']);
    const event = waitForEvent(await openSocket(member), 'message:read');

    await (await openSocket(coach)).emitWithAck('message:read', { threadId });

    expect(await event).toMatchObject({ thread: { coachReadSequence: 1 } });
  });

  it('keep the unread count exact during concurrent sends', async ({
    server,
    member,
    coach,
    threadId,
    openSocket,
  }) => {
    const sockets = [await openSocket(coach), await openSocket(coach)];
    const readThread = (socket) => socket.emitWithAck('message:read', { threadId });
    sockets.forEach((socket) =>
      socket.on('message:new', () => socket.emit('message:read', { threadId })),
    );

    await Promise.all(
      [member, member, coach].map((sender) =>
        sendTestMessages(server, sender, createMessageTexts(30)),
      ),
    );
    await Promise.all(sockets.map(readThread));

    expect(await fetchThread(coach)).toMatchObject({ unreadCoach: 0, unreadMember: 30 });
  });
});
