import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished } from 'vitest';

import { startDevServer } from '@dev/startDevServer';
import { createMutation } from '@dev/testing/fixtures';
import { connectDevice, listLoadedTexts } from '@dev/testing/processFixture';
import { it } from '@dev/testing/serverFixture';
import {
  createMessageTexts,
  fetchMessages,
  fetchThread,
  sendTestMessages,
} from '@dev/testing/testChat';
import { importTestImage } from '@dev/testing/testImages';
import { createTestCoach } from '@dev/testing/testUsers';
import { assignCoach } from '@server/admin/assignCoach';
import { chatMessages, chatThreads } from '@server/chat/tables';
import { createLogger } from '@server/logger';

function goOffline(device) {
  device.network = 'offline';
  device.account.socket.disconnect();
}

async function goOnline(device) {
  device.network = 'online';
  device.account.socket.connect();
  await device.account.chat.refresh();
}

async function restartOffline(device) {
  goOffline(device);
  await device.restart();
  goOffline(device);
}

function listTexts(messages) {
  return messages.map(({ text }) => text);
}

/** Starts another server on the database of `server`. */
function startReplica({ context: { configuration, mailer } }, port = 0) {
  const host = '127.0.0.1';
  return startDevServer({
    host,
    publicHostname: host,
    port,
    configuration,
    mailer,
    logger: createLogger('silent'),
  });
}

describe('sending', () => {
  it('delivers 200 messages once each and in order through drops and a server restart', async ({
    server,
    member,
    coach,
  }) => {
    let replica = await startReplica(server);
    onTestFinished(() => replica.close());
    const devices = [await connectDevice(replica, member), await connectDevice(replica, coach)];
    const sockets = devices.map(({ account }) => account.socket);
    sockets.forEach(({ io }) => io.reconnectionDelay(10).reconnectionDelayMax(50));
    let emitCount = 0;
    sockets[0].onAnyOutgoing(() => {
      emitCount += 1;
      // Closing after the emit loses the acknowledgement of a stored message.
      if (emitCount % 17 === 0) queueMicrotask(() => sockets[0].io.engine.close());
      if (emitCount % 29 === 0) sockets[1].io.engine.close();
    });
    const texts = createMessageTexts(200);

    for (const text of texts.slice(0, 150)) await devices[0].account.chat.sendToCoach(text);
    await expect.poll(() => emitCount).toBeGreaterThan(60);
    await replica.close();
    for (const text of texts.slice(150)) await devices[0].account.chat.sendToCoach(text);
    replica = await startReplica(server, Number(new URL(replica.url).port));

    for (const device of devices) await expect.poll(() => listLoadedTexts(device)).toEqual(texts);
    expect(listTexts(await fetchMessages(coach))).toEqual(texts);
  });

  it('reaches a recipient on another server', async ({ server, member, coach }) => {
    const replica = await startReplica(server);
    onTestFinished(() => replica.close());
    const device = await connectDevice(replica, coach);

    await sendTestMessages(server, member, ['ü'.repeat(4000)]);

    await expect.poll(() => listLoadedTexts(device)).toEqual(['ü'.repeat(4000)]);
  });

  it('flushes in order after an offline restart', async ({ server, member }) => {
    const device = await connectDevice(server, member);
    goOffline(device);
    for (const text of ['First', 'Second']) await device.account.chat.sendToCoach(text);
    await restartOffline(device);

    await goOnline(device);

    expect(listTexts(await fetchMessages(member))).toEqual(['First', 'Second']);
  });

  it('reconnects after the access token has expired', async ({ server, member }) => {
    const device = await connectDevice(server, member);
    const { configuration } = server.context;
    configuration.accessTokenLifetimeSec *= -1;
    await device.account.tokens.refreshTokens();
    configuration.accessTokenLifetimeSec *= -1;

    device.account.socket.disconnect().connect();
    await device.account.chat.sendToCoach('Hi');

    await expect.poll(() => listLoadedTexts(device)).toEqual(['Hi']);
  });

  it('uploads an image and syncs a workout that were attached offline', async ({
    server,
    member,
    coach,
  }) => {
    const device = await connectDevice(server, member);
    const { chat, sync } = device.account;
    const { id } = await fetchThread(member);
    goOffline(device);
    await sync.saveEdits([createMutation('workoutLogs', { id: 'log' })]);
    chat.drafts.updateDraft(id, { imagePath: await importTestImage(device), workoutLogId: 'log' });
    await chat.sendDraft(id, null);

    await goOnline(device);

    const [{ imagePath, workout }] = await fetchMessages(coach);
    expect(workout.durationMin).toBe(45);
    expect((await coach.api.get(`/media/${imagePath}`)).status).toBe(200);
  });

  it('fails a message that was queued for a former coach', async ({ server, member }) => {
    const device = await connectDevice(server, member);
    goOffline(device);
    await device.account.chat.sendToCoach('Hi');
    await assignCoach(server.context, member.id, (await createTestCoach(server)).id);

    await goOnline(device);

    expect(device.account.chat.queue.listMessages()).toMatchObject([
      { state: 'failed', errorCode: 'thread_read_only' },
    ]);
  });
});

describe('receiving', () => {
  it('fetches the messages missed while away', async ({ server, member, coach }) => {
    await sendTestMessages(server, coach, ['Before']);
    const device = await connectDevice(server, member);
    goOffline(device);
    await sendTestMessages(server, coach, ['First', 'Second']);

    await goOnline(device);

    expect(listLoadedTexts(device)).toEqual(['Before', 'First', 'Second']);
  });

  it('leaves no gap after more than a page was missed', async ({ server, member, coach }) => {
    await sendTestMessages(server, coach, ['Before']);
    const device = await connectDevice(server, member);
    goOffline(device);
    await sendTestMessages(server, coach, createMessageTexts(40));
    await goOnline(device);

    await device.account.chat.histories
      .openHistory((await fetchThread(member)).id)
      .fetchEarlierPage();

    expect(listLoadedTexts(device)).toEqual(['Before', ...createMessageTexts(40)]);
  });

  it('shows cached messages after an offline restart', async ({ server, member, coach }) => {
    await sendTestMessages(server, coach, ['First', 'Second']);
    const device = await connectDevice(server, member);

    await restartOffline(device);

    await expect.poll(() => listLoadedTexts(device)).toEqual(['First', 'Second']);
  });

  it('counts a new message as unread after a backup is restored', async ({
    server,
    member,
    coach,
  }) => {
    const { database } = server.context;
    const [backup] = await database
      .select()
      .from(chatThreads)
      .where(eq(chatThreads.memberId, member.id));
    await sendTestMessages(server, coach, ['First', 'Second']);
    const device = await connectDevice(server, member);
    goOffline(device);
    device.account.chat.markRead(backup.id, 2);
    await database.delete(chatMessages).where(eq(chatMessages.threadId, backup.id));
    await database.update(chatThreads).set(backup).where(eq(chatThreads.id, backup.id));
    await goOnline(device);

    await sendTestMessages(server, coach, ['After']);

    await expect.poll(() => listLoadedTexts(device)).toEqual(['After']);
    expect(device.account.chat.listUnreadThreads()).toMatchObject([{ unreadCount: 1 }]);
  });

  it("removes a former client's messages from the coach's phone", async ({
    server,
    member,
    coach,
  }) => {
    await sendTestMessages(server, member, ['My knee hurts']);
    const { chat, storage } = (await connectDevice(server, coach)).account;
    chat.drafts.updateDraft((await fetchThread(coach)).id, { text: 'Rest the knee' });
    const readStoredJson = async () =>
      JSON.stringify(await storage.readValues(await storage.listKeys('')));
    expect(await readStoredJson()).toContain('My knee hurts');

    await assignCoach(server.context, member.id, null);

    await expect.poll(readStoredJson).not.toMatch(/My knee hurts|Rest the knee/);
  });
});

describe('unread counts', () => {
  it("invalidate the coach's client list", async ({ server, member, coach }) => {
    const { queryClient } = (await connectDevice(server, coach)).account;
    queryClient.setQueryData(['clients'], []);

    await sendTestMessages(server, member, ['Hi']);

    await expect.poll(() => queryClient.getQueryState(['clients']).isInvalidated).toBe(true);
  });

  it('clear on a second device after an offline read on the first', async ({
    server,
    member,
    coach,
  }) => {
    await sendTestMessages(server, coach, ['First', 'Second']);
    const firstDevice = await connectDevice(server, member);
    const { chat } = (await connectDevice(server, member)).account;
    expect(chat.listUnreadThreads()).toMatchObject([{ senderName: 'Dana Reyes', unreadCount: 2 }]);
    goOffline(firstDevice);
    firstDevice.account.chat.markRead((await fetchThread(member)).id, 2);
    await restartOffline(firstDevice);

    await goOnline(firstDevice);

    await expect.poll(() => chat.listUnreadThreads()).toEqual([]);
  });
});
