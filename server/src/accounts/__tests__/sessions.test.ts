import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { connectSocket } from '@dev/testing/testUsers';

function refreshTokens(server, { refreshToken }) {
  return server.api.post('/auth/refresh', { refreshToken });
}

describe('POST /auth/refresh', () => {
  it('accepts a token again while its successor is unused', async ({ server, member }) => {
    await refreshTokens(server, member);

    expect((await refreshTokens(server, member)).status).toBe(200);
  });

  it('refuses a token once its successor was used', async ({ server, member }) => {
    const { data: successor } = await refreshTokens(server, member);
    await refreshTokens(server, successor);

    expect((await refreshTokens(server, member)).status).toBe(401);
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
});
