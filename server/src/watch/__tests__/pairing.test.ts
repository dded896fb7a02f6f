import { describe, expect, onTestFinished } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { startTestServer, type TestServer } from '@dev/testing/testServer';
import { createTestMember, type TestUser } from '@dev/testing/testUsers';
import { requestPairingCode } from '@dev/testing/testWatches';

import { watchPairings } from '../tables';

const approveCode = ({ api }: TestUser, userCode: string) =>
  api.post('/auth/device/approve', { userCode });
const pollTokens = ({ api }: TestServer, deviceCode: string) =>
  api.post('/auth/device/token', { deviceCode });
const expireCodes = ({ context }: TestServer) =>
  context.database.update(watchPairings).set({ expiresAt: '2025-01-06T12:00:00.000Z' });

describe('POST /auth/device/code', () => {
  it('returns two groups of four consonants that last ten minutes', async ({ server }) => {
    expect(await requestPairingCode(server)).toMatchObject({
      userCode: expect.stringMatching(/^[B-DF-HJ-NP-TV-XZ]{4}-[B-DF-HJ-NP-TV-XZ]{4}$/),
      expiresInSec: 600,
      intervalSec: 5,
    });
  });

  it('refuses a blank deviceName', async ({ server }) => {
    expect((await server.api.post('/auth/device/code', { deviceName: ' ' })).status).toBe(400);
  });
});

describe('POST /auth/device/approve', () => {
  it.for(['', '-', ' ', ' – '])(
    'accepts lower case with the separator "%s"',
    async (separator, { server, member }) => {
      const { userCode } = await requestPairingCode(server);

      const response = await approveCode(
        member,
        ` ${userCode.toLowerCase().replace('-', separator)} `,
      );

      expect(response.data).toEqual({ deviceName: 'Pixel Watch' });
    },
  );

  it('accepts a repeated approval by the same member', async ({ server, member }) => {
    const { userCode } = await requestPairingCode(server);
    await approveCode(member, userCode);

    expect((await approveCode(member, userCode)).status).toBe(200);
  });

  it('refuses a code that another member approved', async ({ server, member }) => {
    const { userCode } = await requestPairingCode(server);
    await approveCode(await createTestMember(server), userCode);

    expect((await approveCode(member, userCode)).data.error.code).toBe('unknown_user_code');
  });

  it('refuses an expired code', async ({ server, member }) => {
    const { userCode } = await requestPairingCode(server);
    await expireCodes(server);

    expect((await approveCode(member, userCode)).data.error.code).toBe('unknown_user_code');
  });

  it('refuses a coach', async ({ server, coach }) => {
    const { userCode } = await requestPairingCode(server);

    expect((await approveCode(coach, userCode)).status).toBe(403);
  });

  it('refuses even a correct code after too many failed attempts', async () => {
    const server = await startTestServer({
      rateLimits: { requestsPerMinute: 100, attemptsPerAccount: 2, attemptsPerAddress: 100 },
    });
    onTestFinished(server.close);
    const member = await createTestMember(server);
    const { userCode } = await requestPairingCode(server);
    await approveCode(member, 'AAAA-AAAA');
    await approveCode(member, 'EEEE-EEEE');

    expect((await approveCode(member, userCode)).status).toBe(429);
  });
});

describe('POST /auth/device/token', () => {
  it('returns authorization_pending before the approval', async ({ server }) => {
    const { deviceCode } = await requestPairingCode(server);

    expect((await pollTokens(server, deviceCode)).data.error.code).toBe('authorization_pending');
  });

  it('returns slow_down for polls within the interval', async ({ server }) => {
    const { deviceCode } = await requestPairingCode(server);

    await expect
      .poll(async () => (await pollTokens(server, deviceCode)).data.error.code)
      .toBe('slow_down');
  });

  it('returns only the tokens after the approval', async ({ server, member }) => {
    const { deviceCode, userCode } = await requestPairingCode(server);
    await approveCode(member, userCode);

    expect(Object.keys((await pollTokens(server, deviceCode)).data)).toEqual([
      'accessToken',
      'refreshToken',
    ]);
  });

  it('redeems a code once among concurrent requests', async ({ server, member }) => {
    const { deviceCode, userCode } = await requestPairingCode(server);
    await approveCode(member, userCode);

    const responses = await Promise.all([1, 2, 3].map(() => pollTokens(server, deviceCode)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('returns expired_token for an approved code that expired', async ({ server, member }) => {
    const { deviceCode, userCode } = await requestPairingCode(server);
    await approveCode(member, userCode);
    await expireCodes(server);

    expect((await pollTokens(server, deviceCode)).data.error.code).toBe('expired_token');
  });

  it('returns expired_token once the approving session has ended', async ({ server, member }) => {
    const { deviceCode, userCode } = await requestPairingCode(server);
    await approveCode(member, userCode);
    await member.api.post('/auth/logout', {});

    expect((await pollTokens(server, deviceCode)).data.error.code).toBe('expired_token');
  });
});
