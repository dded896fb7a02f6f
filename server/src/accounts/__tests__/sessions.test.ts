import { createHash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { describe, expect, onTestFinished } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket, createTestMember } from '@dev/testing/testUsers';

import { endSessions } from '../sessions';
import { refreshTokens } from '../tables';

function requestRefresh(server, { refreshToken }) {
  return server.api.post('/auth/refresh', { refreshToken });
}

describe('POST /auth/refresh', () => {
  it('accepts a token again while its successor is unused', async ({ server, member }) => {
    await requestRefresh(server, member);

    expect((await requestRefresh(server, member)).status).toBe(200);
  });

  it('stores the hash of the new token only', async ({ server, member }) => {
    const { refreshToken } = (await requestRefresh(server, member)).data;

    const storedText = JSON.stringify(await server.context.database.select().from(refreshTokens));

    expect(storedText).toContain(createHash('sha256').update(refreshToken).digest('base64url'));
    expect(storedText).not.toContain(refreshToken);
  });

  it('refuses a token once its successor was used', async ({ server, member }) => {
    const { data: successor } = await requestRefresh(server, member);
    await requestRefresh(server, successor);

    expect((await requestRefresh(server, member)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the access token', async ({ member }) => {
    await member.api.post('/auth/logout', {});

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it("closes the session's socket", async ({ server, member }) => {
    const socket = await connectSocket(server, member);

    await member.api.post('/auth/logout', {});

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('the socket handshake', () => {
  it('refuses an invalid token', async ({ server }) => {
    await expect(connectSocket(server, { accessToken: 'invalid' })).rejects.toThrow('unauthorized');
  });

  it('closes the socket of a session that ends after its token is checked', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const member = await createTestMember(server);
    server.context.sockets.use(async (_socket, next) => {
      await endSessions(server.context, { userId: member.id });
      // The adapter publishes a disconnection before it applies it.
      await setTimeout(200);
      next();
    });

    const socket = await connectSocket(server, member);

    await expect.poll(() => socket.connected).toBe(false);
  });
});
