import axios, { AxiosError } from 'axios';
import { describe, expect, it, vi } from 'vitest';

import { TokenManager } from '../TokenManager';

const SESSION = { userId: 'member', accessToken: 'access', refreshToken: 'refresh' };

/** Every request fails with `status`, or without a response if it is null. */
function createFailingClient(status: number | null) {
  return axios.create({
    adapter: async (config) => {
      throw new AxiosError(`status ${status}`, undefined, config, null, status && { status });
    },
  });
}

describe('a refresh after a 401', () => {
  it.each([
    ['keeps the session after a network failure', null, 0],
    ['keeps the session after a server error', 503, 0],
    ['ends the session when the refresh token is refused', 401, 1],
  ])('%s', async (_title, refreshStatus, expectedExpiryCount) => {
    const callbacks = { onRotated: vi.fn(), onExpired: vi.fn() };
    const tokens = new TokenManager(createFailingClient(refreshStatus), SESSION, callbacks);

    const request = tokens.authorizeClient(createFailingClient(401)).get('/me');

    await expect(request).rejects.toThrow(`status ${refreshStatus}`);
    expect(callbacks.onExpired).toHaveBeenCalledTimes(expectedExpiryCount);
  });
});
