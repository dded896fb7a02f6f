import { describe, expect, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '@dev/database';
import { createMutation } from '@dev/testing/fixtures';
import { connectDevice, it as processIt, listLoadedTexts } from '@dev/testing/processFixture';
import { fetchThread, sendTestMessages } from '@dev/testing/testChat';
import { connectSocket } from '@dev/testing/testUsers';

const it = processIt.extend({
  processes: [
    async ({ startProcess }, provide) =>
      provide(await Promise.all([startProcess(), startProcess()])),
    { scope: 'file' },
  ],
});

describe('two server processes on one database', () => {
  it('deliver a chat message', async ({ processes, member, coach }) => {
    const coachDevice = await connectDevice(processes[1], coach);

    await sendTestMessages(processes[0], member, ['Hi']);

    await expect.poll(() => listLoadedTexts(coachDevice)).toEqual(['Hi']);
  });

  it("signal a push to the member's other phone", async ({ processes, member }) => {
    const { account } = await connectDevice(processes[1], member);
    const mutations = [createMutation('measurements', { weightKg: 64 })];

    await member.api.post(`${processes[0].url}/sync/push`, { mutations });

    await expect
      .poll(() => account.records.visible.list('measurements'))
      .toMatchObject([{ weightKg: 64 }]);
  });

  it('close the socket of an ended session', async ({ processes, member }) => {
    const socket = await connectSocket(processes[1], member);

    await member.api.post(`${processes[0].url}/auth/logout`, {});

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("remove the thread from a former coach's phone", async ({
    processes,
    admin,
    member,
    coach,
  }) => {
    const { account } = await connectDevice(processes[1], coach);
    await expect.poll(() => account.chat.threads.listThreads()).toHaveLength(1);

    await admin.api.put(`${processes[0].url}/admin/members/${member.id}/coach`, { coachId: null });

    await expect.poll(() => account.chat.threads.listThreads()).toEqual([]);
  });

  it('share the limit of 10 sign-in attempts', async ({ processes, member }) => {
    const statuses = [];

    for (let attemptIndex = 0; attemptIndex < 12; attemptIndex++) {
      const credentials = { email: member.email, password: 'incorrect' };
      statuses.push(
        (await processes[attemptIndex % 2].api.post('/auth/login', credentials)).status,
      );
    }

    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });

  it('send one email for an unread message', async ({
    processes,
    server,
    smtpServer,
    member,
    coach,
  }) => {
    const { database, jobs } = server.context;
    await sendTestMessages(processes[0], coach, ['Hi']);
    await database.$client.query(
      "update chat_messages set sent_at = now() - interval '2 hours' where thread_id = $1",
      [(await fetchThread(member)).id],
    );

    await jobs.insert(Array(6).fill({ name: 'send-unread-emails' }));
    await expect
      .poll(() => jobs.getQueueSize('send-unread-emails', { before: 'completed' }))
      .toBe(0);

    const recipients = [...smtpServer.recipients, ...server.sentEmails.map(({ to }) => to)];
    expect(recipients).toEqual([member.email]);
  });

  it('start at the same time on an empty database', async ({ startProcess }) => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    const started = await Promise.all([
      startProcess({ databaseUrl }),
      startProcess({ databaseUrl }),
    ]);

    const responses = await Promise.all(started.map(({ api }) => api.get('/health')));
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });
});
