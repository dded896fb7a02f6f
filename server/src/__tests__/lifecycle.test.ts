import { Agent } from 'node:http';

import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/processFixture';
import { connectSocket } from '@dev/testing/testUsers';

import { lockTables, waitForBlockedStatements } from './databaseFaults';

/** Resolves to the reason once the socket disconnects, which is the first step of a shutdown. */
function waitForDisconnection(socket) {
  return new Promise((resolve) => socket.once('disconnect', resolve));
}

describe('startup', () => {
  it('fails when MEDIA_DIRECTORY is not a writable directory', async ({ startProcess }) => {
    await expect(startProcess({ mediaDirectory: import.meta.filename })).rejects.toThrow(
      'exited with code 1: MEDIA_DIRECTORY must be a writable directory',
    );
  });
});

describe('SIGTERM', () => {
  it('completes a request in flight and exits with code 0', async ({
    server,
    startProcess,
    member,
  }) => {
    const serverProcess = await startProcess();
    const disconnection = waitForDisconnection(await connectSocket(serverProcess, member));
    const releaseLock = await lockTables(server, ['workout_logs']);
    const response = member.api.post(
      `${serverProcess.url}/sync/push`,
      {
        mutations: [createMutation('workoutLogs')],
      },
      { httpAgent: new Agent({ keepAlive: true }) },
    );
    await waitForBlockedStatements(server, 1);

    const exitCode = serverProcess.stop('SIGTERM');
    await disconnection;
    await releaseLock();

    expect((await response).data.results).toMatchObject([{ status: 'applied' }]);
    expect(await exitCode).toBe(0);
  });

  it('delivers an email that is still being sent', async ({ startProcess, smtpServer, member }) => {
    const serverProcess = await startProcess();
    await serverProcess.api.post('/auth/link/request', { email: member.email });

    await serverProcess.stop('SIGTERM');

    expect(smtpServer.recipients).toContain(member.email);
  });
});
