import { afterEach, describe, expect, it, vi } from 'vitest';

import { signAccessToken, verifyAccessToken } from '../accessTokens';

const CONFIGURATION = { tokenSecret: 'first-secret', accessTokenLifetimeSec: 60 };

async function createVerifiedToken(): Promise<string> {
  const accessToken = await signAccessToken(CONFIGURATION, 'session-1');
  await verifyAccessToken(CONFIGURATION, accessToken);
  return accessToken;
}

afterEach(() => vi.useRealTimers());

describe('verifyAccessToken with a cached token', () => {
  it('returns the session id', async () => {
    expect(await verifyAccessToken(CONFIGURATION, await createVerifiedToken())).toBe('session-1');
  });

  it('refuses it after its lifetime', async () => {
    const accessToken = await createVerifiedToken();

    vi.setSystemTime(Date.now() + 60_000);

    expect(await verifyAccessToken(CONFIGURATION, accessToken)).toBeUndefined();
  });

  it('refuses it under another secret', async () => {
    const accessToken = await createVerifiedToken();

    expect(await verifyAccessToken({ tokenSecret: 'second-secret' }, accessToken)).toBeUndefined();
  });
});

it('refuses a token that is padded beyond 500 characters', async () => {
  const accessToken = await signAccessToken(CONFIGURATION, 'session-1');

  expect(await verifyAccessToken(CONFIGURATION, accessToken.padEnd(501, '='))).toBeUndefined();
});
