import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it as serverIt } from '@dev/testing/serverFixture';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket } from '@dev/testing/testUsers';

const MEBIBYTE = 1024 * 1024;

const it = serverIt.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        trustedProxyCount: 1,
        rateLimits: { requestsPerMinute: 10, attemptsPerAccount: 10, attemptsPerAddress: 3 },
      });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
});

/** Returns the result of the last of `callCount` sequential calls. */
async function repeatCall(callCount, call) {
  for (let callIndex = 1; callIndex < callCount; callIndex++) await call(callIndex);
  return call(callCount);
}

function createProxyOptions(forwardedFor) {
  return { headers: { 'x-forwarded-for': forwardedFor } };
}

describe('size limits', () => {
  it.for([
    ['/auth/login', 4 * MEBIBYTE],
    ['/admin/exercise-files/thumbnail', 10 * MEBIBYTE],
    ['/admin/exercise-files/video', 50 * MEBIBYTE],
  ])(
    'refuse a body for %s over %i bytes before it is sent',
    async ([path, maxBytes], { server, admin }) => {
      const headers = {
        authorization: `Bearer ${admin.accessToken}`,
        'content-type': 'application/json',
        'content-length': maxBytes + 1,
      };
      const pendingRequest = request(server.url + path, { method: 'POST', headers });

      pendingRequest.flushHeaders();

      const [response] = await once(pendingRequest, 'response');
      expect(response.resume().statusCode).toBe(413);
    },
  );

  it('refuse a push of 501 mutations', async ({ member }) => {
    const mutations = Array(501).fill(createMutation('habits'));

    expect((await member.api.post('/sync/push', { mutations })).status).toBe(400);
  });

  it('refuse a path parameter of 401 characters', async ({ member }) => {
    expect((await member.api.get(`/media/${'x'.repeat(401)}`)).status).toBe(414);
  });

  it('refuse a URL over 16 KiB', async ({ member }) => {
    expect((await member.api.get(`/foods?query=${'x'.repeat(16 * 1024)}`)).status).toBe(431);
  });

  it('close a socket that sends an event over 64 KiB', async ({ server, member }) => {
    const socket = await connectSocket(server, member);

    const acknowledgement = socket.emitWithAck('message:send', { text: 'x'.repeat(64 * 1024) });

    await expect(acknowledgement).rejects.toThrow('socket has been disconnected');
  });
});

describe('rate limits', () => {
  it('ignore the addresses that a client adds to X-Forwarded-For', async ({ server }) => {
    const response = await repeatCall(11, (index) =>
      server.api.get('/operator', createProxyOptions(`198.51.100.${index}, 192.0.2.1`)),
    );

    expect(response).toMatchObject({ status: 429, data: { error: { code: 'rate_limited' } } });
  });

  it('count the clients behind a trusted proxy separately', async ({ server }) => {
    const response = await repeatCall(11, (index) =>
      server.api.get('/operator', createProxyOptions(`203.0.113.${index}`)),
    );

    expect(response.status).toBe(200);
  });

  it('count the sign-in attempts of one address across accounts', async ({ server }) => {
    const response = await repeatCall(4, (index) => {
      const credentials = { email: `${index}@example.com`, password: 'incorrect' };
      return server.api.post('/auth/login', credentials, createProxyOptions('192.0.2.2'));
    });

    expect(response.status).toBe(429);
  });

  it('exempt the health check', async ({ server }) => {
    const response = await repeatCall(11, () => server.api.get('/health'));

    expect(response.status).toBe(200);
  });
});
