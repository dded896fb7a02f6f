import { describe, expect, onTestFinished } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { connectDevice, it as processIt, listLoadedTexts } from '@dev/testing/processFixture';
import { createMessageTexts, fetchMessages, sendTestMessages } from '@dev/testing/testChat';
import { importTestImage } from '@dev/testing/testImages';
import { connectSocket, fetchRecords } from '@dev/testing/testUsers';

import { PURGE_JOB_NAME } from '../accountDeletion/purgeAccounts';
import { lockTables, terminateConnections, waitForBlockedStatements } from './databaseFaults';

const NAMES = createMessageTexts(6);

const it = processIt.extend({
  serverProcess: [
    async ({ startProcess }, provide) => provide(await startProcess()),
    { scope: 'file' },
  ],
});

/** Queues a push, an upload and a chat message for each of `names`. */
async function queueWrites(device, names) {
  const { chat, sync } = device.account;
  for (const name of names) {
    await sync.saveEdits([
      createMutation('workoutLogs', { title: name }),
      createMutation('mealEntries', { name, photoUrl: await importTestImage(device) }),
    ]);
    await chat.sendToCoach(name);
  }
}

/** The timeout covers the longest backoff between two retries of a phone. */
function waitUntilSent(device) {
  return expect.poll(() => device.account.countUnsentItems(), { timeout: 70_000 }).toBe(0);
}

async function fetchImageStatus({ api }, path) {
  const { data } = await api.get(`/media/${path}`);
  return (await api.get(data.url)).status;
}

async function fetchStoredWrites(member) {
  const meals = await fetchRecords(member, 'mealEntries');
  return {
    workoutTitles: (await fetchRecords(member, 'workoutLogs')).map(({ title }) => title).sort(),
    mealNames: meals.map(({ name }) => name).sort(),
    imageStatuses: await Promise.all(
      meals.map(({ photoUrl }) => fetchImageStatus(member, photoUrl)),
    ),
    messageTexts: (await fetchMessages(member)).map(({ text }) => text),
  };
}

const FAULTS = {
  async 'SIGKILL and a restart'({ serverProcess, releaseLock }) {
    await serverProcess.stop('SIGKILL');
    // The blocked chat statement now commits, although its acknowledgement is never sent.
    await releaseLock();
    await serverProcess.start();
  },
  async 'the loss of every database connection'({ server, releaseLock }) {
    await terminateConnections(server);
    await releaseLock();
  },
};

describe('pushes, uploads and messages', { timeout: 120_000 }, () => {
  it.for(Object.keys(FAULTS))(
    'are each stored once after %s',
    async (faultName, { server, serverProcess, member }) => {
      const device = await connectDevice(serverProcess, member);
      await queueWrites(device, NAMES.slice(0, 3));
      await waitUntilSent(device);
      const releaseLock = await lockTables(server, [
        'workout_logs',
        'media_files',
        'chat_messages',
      ]);
      await queueWrites(device, NAMES.slice(3));
      await waitForBlockedStatements(server, 3);

      await FAULTS[faultName]({ server, serverProcess, releaseLock });
      await waitUntilSent(device);

      expect(await fetchStoredWrites(member)).toEqual({
        workoutTitles: NAMES,
        mealNames: NAMES,
        imageStatuses: [200, 200, 200, 200, 200, 200],
        messageTexts: NAMES,
      });
    },
  );
});

describe('a process that loses its database connections', () => {
  it('delivers a message that another process stored meanwhile', async ({
    server,
    serverProcess,
    member,
    coach,
  }) => {
    const device = await connectDevice(serverProcess, member);

    await terminateConnections(server);
    await sendTestMessages(server, coach, ['Hi']);

    await expect.poll(() => listLoadedTexts(device)).toEqual(['Hi']);
  });

  it('closes the socket of a session that ended meanwhile', async ({
    server,
    serverProcess,
    member,
  }) => {
    const socket = await connectSocket(serverProcess, member);

    await terminateConnections(server);
    await member.api.post('/auth/logout', {});

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('keeps serving when it cannot record the end of a job', async ({ server, serverProcess }) => {
    const { database, jobs } = server.context;
    await jobs.offWork(PURGE_JOB_NAME);
    await database.execute(`alter table pgboss.job add constraint drop_connection
      check (name <> '${PURGE_JOB_NAME}' or state <> 'completed'
        or pg_terminate_backend(pg_backend_pid())) not valid`);
    onTestFinished(() =>
      database.execute('alter table pgboss.job drop constraint drop_connection'),
    );

    await jobs.send(PURGE_JOB_NAME, {});
    await expect.poll(() => serverProcess.outputLines.join()).toContain('Unhandled rejection');

    await expect.poll(() => serverProcess.api.get('/health')).toMatchObject({ status: 200 });
  });

  it('returns the lost LISTEN connection to its pool', async ({ server }) => {
    const pool = server.context.database.$client;
    const listenersSql = `pg_stat_activity
      where datname = current_database() and query ilike 'listen%'
        and application_name = current_setting('application_name')`;

    const { rows } = await pool.query(`select pid, pg_terminate_backend(pid) from ${listenersSql}`);
    await expect
      .poll(() => pool.query(`select from ${listenersSql} and pid <> $1`, [rows[0].pid]))
      .toMatchObject({ rowCount: 1 });

    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
  });
});
