import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { getEmailedLink } from '@dev/testing/testServer';

async function requestDeletionCode(server, { email }) {
  await server.api.post('/account/delete', new URLSearchParams({ email }));
  return getEmailedLink(server, email).searchParams.get('code');
}

describe('the deletion pages', () => {
  it('delete nothing when the link is only opened', async ({ server, member }) => {
    await server.api.get('/account/delete/confirm', {
      params: { code: await requestDeletionCode(server, member) },
    });

    expect((await member.api.get('/me')).status).toBe(200);
  });

  it('issue a code that cannot sign in', async ({ server, member }) => {
    const code = await requestDeletionCode(server, member);

    expect((await server.api.post('/auth/link/verify', { code })).status).toBe(401);
  });

  it('explain an expired link', async ({ server }) => {
    const { data } = await server.api.post(
      '/account/delete/confirm',
      new URLSearchParams({ code: 'expired' }),
    );

    expect(data).toContain('The link has expired or was already used.');
  });
});
