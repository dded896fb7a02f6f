import { describe, expect, onTestFinished } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { startTestServer } from '@dev/testing/testServer';

const PASSWORD = 'a-long-password';

describe('POST /auth/signup', () => {
  it('creates a member even when the body names another role', async ({ server }) => {
    const { data } = await server.api.post('/auth/signup', {
      email: 'role@example.com',
      password: PASSWORD,
      role: 'admin',
    });

    expect(data.user.role).toBe('member');
  });

  it('refuses a registered address in another letter case', async ({ server, member }) => {
    const response = await server.api.post('/auth/signup', {
      email: member.email.toUpperCase(),
      password: PASSWORD,
    });

    expect(response).toMatchObject({ status: 409, data: { error: { code: 'email_taken' } } });
  });

  it('names the field of a short password', async ({ server }) => {
    const response = await server.api.post('/auth/signup', {
      email: 'short@example.com',
      password: 'short',
    });

    expect(response).toMatchObject({
      status: 400,
      data: { error: { details: [{ field: 'password' }] } },
    });
  });
});

describe('POST /auth/login', () => {
  it('ignores the letter case and surrounding spaces of the address', async ({
    server,
    member,
  }) => {
    const { data } = await server.api.post('/auth/login', {
      email: ` ${member.email.toUpperCase()} `,
      password: member.password,
    });

    expect(data.user.id).toBe(member.id);
  });

  it('returns the same error for an unknown address and an incorrect password', async ({
    server,
    member,
  }) => {
    const incorrectPasswordResponse = await server.api.post('/auth/login', {
      email: member.email,
      password: 'incorrect',
    });
    const unknownAddressResponse = await server.api.post('/auth/login', {
      email: 'unknown@example.com',
      password: 'incorrect',
    });

    expect(unknownAddressResponse).toMatchObject({
      status: 401,
      data: incorrectPasswordResponse.data,
    });
  });

  it('limits failed attempts per account', async () => {
    const server = await startTestServer({
      rateLimits: { requestsPerMinute: 100, attemptsPerAccount: 1, attemptsPerAddress: 100 },
    });
    onTestFinished(server.close);
    const credentials = { email: 'limited@example.com', password: 'incorrect' };
    await server.api.post('/auth/login', credentials);

    expect((await server.api.post('/auth/login', credentials)).status).toBe(429);
  });
});

describe('PUT /me/password', () => {
  it('requires the current password', async ({ member }) => {
    const { data } = await member.api.put('/me/password', { newPassword: PASSWORD });

    expect(data.error.code).toBe('incorrect_password');
  });

  it('ends the other sessions', async ({ server, member }) => {
    const { data: otherSession } = await server.api.post('/auth/login', {
      email: member.email,
      password: member.password,
    });

    await member.api.put('/me/password', {
      currentPassword: member.password,
      newPassword: PASSWORD,
    });

    expect((await server.api.post('/auth/refresh', otherSession)).status).toBe(401);
  });
});
