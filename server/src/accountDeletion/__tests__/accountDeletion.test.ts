import { readdir } from 'node:fs/promises';

import { escapeIdentifier } from 'pg';
import { describe, expect, onTestFinished } from 'vitest';

import { seedIfEmpty } from '@dev/seed';
import { it } from '@dev/testing/serverFixture';
import { getEmailedLink, startTestServer } from '@dev/testing/testServer';

import { findUserByEmail } from '../../accounts/users';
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

async function listFilesOf({ context }, { id }) {
  const paths = await readdir(context.configuration.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.includes(id));
}

async function requestDeletionCode(server, { email }) {
  await server.api.post('/account/delete', new URLSearchParams({ email }));
  return getEmailedLink(server, email).searchParams.get('code');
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

  it('frees the email address', async ({ server, member }) => {
    await member.api.delete('/account');

    expect(
      (await server.api.post('/auth/signup', { email: member.email, password: member.password }))
        .status,
    ).toBe(200);
  });

  it('refuses a coach who has a client', async ({ member, coach }) => {
    const { data } = await coach.api.delete('/account');

    expect([data.error.code, (await member.api.get('/me')).data.user.coachId]).toEqual([
      'coach_has_clients',
      coach.id,
    ]);
  });

  it('queues the purge', async ({ server, member }) => {
    await member.api.delete('/account');

    await expect.poll(() => listTablesMentioning(server, member), { interval: 500 }).toEqual([]);
  });
});

describe('purgeDeletedAccounts', () => {
  it('leaves no row and no file of a member who used every feature', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await seedIfEmpty(server);
    const member = await findUserByEmail(server.context.database, 'maya@example.com');
    const listTraces = async () => [
      ...(await listTablesMentioning(server, member)),
      ...(await listFilesOf(server, member)),
    ];
    expect(await listTraces()).toEqual(
      expect.arrayContaining(['workout_logs', 'chat_messages', expect.stringMatching(/\.jpg$/)]),
    );

    await deleteAccount(server.context, member.id);
    await purgeDeletedAccounts(server.context);

    expect(await listTraces()).toEqual([]);
  });
});

describe('the deletion pages', () => {
  it('delete nothing when the link is only opened', async ({ server, member }) => {
    await server.api.get('/account/delete/confirm', {
      params: { code: await requestDeletionCode(server, member) },
    });

    expect((await member.api.get('/me')).status).toBe(200);
  });

  it('issue a code that cannot sign in', async ({ server, member }) => {
    expect(
      (
        await server.api.post('/auth/link/verify', {
          code: await requestDeletionCode(server, member),
        })
      ).status,
    ).toBe(401);
  });

  it('explain an expired link', async ({ server }) => {
    const { data } = await server.api.post(
      '/account/delete/confirm',
      new URLSearchParams({ code: 'expired' }),
    );

    expect(data).toContain('The link has expired or was already used.');
  });
});
