import { readdir } from 'node:fs/promises';

import { escapeIdentifier } from 'pg';
import { describe, expect, onTestFinished } from 'vitest';

import { seedIfEmpty } from '@dev/seed';
import { it } from '@dev/testing/serverFixture';
import { sendTestMessages } from '@dev/testing/testChat';
import { createTestGroup, createTestPost } from '@dev/testing/testCommunity';
import { uploadTestImage } from '@dev/testing/testImages';
import { startTestServer } from '@dev/testing/testServer';

import { findUserByEmail } from '../../accounts/users';
import { assignCoach } from '../../admin/assignCoach';
import { deleteAccount } from '../deleteAccount';
import { purgeDeletedAccounts } from '../purgeAccounts';

async function listTablesMentioning({ context }, { id, email }) {
  const pool = context.database.$client;
  const { rows: tables } = await pool.query(
    `select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const table = `${escapeIdentifier(schemaname)}.${escapeIdentifier(tablename)}`;
    const { rowCount } = await pool.query(
      `select from ${table} as entry where entry::text like any($1) limit 1`,
      [[`%${id}%`, `%${email}%`]],
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function listTablesAndFiles(server, user) {
  const paths = await readdir(server.context.configuration.mediaDirectory, { recursive: true });
  return [
    ...(await listTablesMentioning(server, user)),
    ...paths.filter((path) => path.includes(user.id)),
  ];
}

async function startSeededServer() {
  const server = await startTestServer();
  onTestFinished(server.close);
  await seedIfEmpty(server);
  return server;
}

async function deleteAndPurgeAccount({ context }, { id }) {
  await deleteAccount(context, id);
  await purgeDeletedAccounts(context);
}

describe('DELETE /account', () => {
  it('ends the session', async ({ member }) => {
    await member.api.delete('/account');

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it.for(['/clients', '/threads'])(
    "removes her from the coach's %s at once",
    async (url, { member, coach }) => {
      await member.api.delete('/account');

      expect((await coach.api.get(url)).data.items).toEqual([]);
    },
  );

  it('frees the email address', async ({ server, member: { api, email, password } }) => {
    await api.delete('/account');

    expect((await server.api.post('/auth/signup', { email, password })).status).toBe(200);
  });

  it('refuses a coach who has a client', async ({ member, coach }) => {
    const { data } = await coach.api.delete('/account');

    expect([data.error.code, (await member.api.get('/me')).data.user.coachId]).toEqual([
      'coach_has_clients',
      coach.id,
    ]);
  });

  it('refuses a coach while a report about her is open', async ({ server, member, coach }) => {
    await member.api.post('/coach-reports', { reason: 'No replies' });
    await assignCoach(server.context, member.id, null);

    expect((await coach.api.delete('/account')).data.error?.code).toBe('deletion_needs_admin');
  });

  it('queues the purge', async ({ server, member }) => {
    await member.api.delete('/account');

    await expect.poll(() => listTablesMentioning(server, member), { interval: 500 }).toEqual([]);
  });
});

describe('purgeDeletedAccounts', () => {
  it('leaves no row and no file of a member who used every feature', async () => {
    const server = await startSeededServer();
    const member = await findUserByEmail(server.context.database, 'maya@example.com');
    expect(await listTablesAndFiles(server, member)).toEqual(
      expect.arrayContaining(['workout_logs', 'chat_messages', expect.stringMatching(/\.jpg$/)]),
    );

    await deleteAndPurgeAccount(server, member);

    expect(await listTablesAndFiles(server, member)).toEqual([]);
  });

  it('leaves no row and no file of a former coach', async ({ server, coach, member }) => {
    const group = await createTestGroup(coach, [member]);
    await createTestPost(coach, group.id, { imagePath: await uploadTestImage(coach, 'post') });
    await sendTestMessages(server, coach, [{ imagePath: await uploadTestImage(coach, 'chat') }]);
    await assignCoach(server.context, member.id, null);

    await deleteAndPurgeAccount(server, coach);

    expect(await listTablesAndFiles(server, coach)).toEqual([]);
  });

  it('removes her archived jobs', async ({ server, member }) => {
    const { database, jobs } = server.context;
    const jobId = await jobs.send('sync-provider', { memberId: member.id }, { startAfter: 3600 });
    await database.$client.query(
      `update pgboss.job set state = 'completed', completed_on = '2025-01-01' where id = $1`,
      [jobId],
    );
    await jobs.maintain();
    expect(await listTablesMentioning(server, member)).toContain('archive');

    await deleteAndPurgeAccount(server, member);

    expect(await listTablesMentioning(server, member)).toEqual([]);
  });
});
