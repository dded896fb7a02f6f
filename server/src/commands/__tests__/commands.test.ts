import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import type { TestServer } from '@dev/testing/testServer';

import { SERVER_DIRECTORY } from '../../paths';

function spawnCommand({ context }: TestServer, name: string, ...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--require', 'tsx/cjs', `src/commands/${name}.command.ts`, ...commandArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: context.configuration.databaseUrl },
    },
  );
}

describe('create-admin', () => {
  it('prints a password that signs in as an admin', async ({ server }) => {
    const email = 'first@example.com';
    const { stdout } = await spawnCommand(server, 'createAdmin', email, 'Alex Morgan');
    const password = stdout.trim().split(' ').at(-1);

    const { data } = await server.api.post('/auth/login', { email, password });

    expect(data.user).toMatchObject({ role: 'admin', name: 'Alex Morgan' });
  });

  it('fails for a registered address', async ({ server, member }) => {
    await expect(spawnCommand(server, 'createAdmin', member.email)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('email: is already registered'),
    });
  });
});

describe('reset-sync-epoch', () => {
  it('restarts a pull that has an earlier cursor', async ({ server, member }) => {
    const { cursor } = (await member.api.get('/sync/pull')).data;

    await spawnCommand(server, 'resetSyncEpoch');

    expect((await member.api.get('/sync/pull', { params: { cursor } })).data.isReset).toBe(true);
  });
});
