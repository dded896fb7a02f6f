import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { getEmailedLink } from '@dev/testing/testServer';

async function requestResetLink(server, { email }) {
  await server.api.post('/auth/link/request', { email, purpose: 'resetPassword' });
  return getEmailedLink(server, email);
}

describe('a password reset link', () => {
  it('opens the console for an admin', async ({ server, admin }) => {
    expect((await requestResetLink(server, admin)).pathname).toBe('/console/reset-password');
  });

  it('opens the app for a coach', async ({ server, coach }) => {
    expect((await requestResetLink(server, coach)).pathname).toBe('/auth/link');
  });
});
