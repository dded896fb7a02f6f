import { createHash } from 'node:crypto';
import { once } from 'node:events';

import { eq } from 'drizzle-orm';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished } from 'vitest';

import { MINUTE_MS } from '@core/common/dates';
import { it } from '@dev/testing/serverFixture';
import { getEmailedLink, startTestServer } from '@dev/testing/testServer';
import { createTestMember } from '@dev/testing/testUsers';

import { createLogger } from '../../logger';
import { createSmtpMailer } from '../../mail/mailer';
import { linkCodes } from '../tables';

async function requestCode(server, { email }, purpose = 'signIn') {
  await server.api.post('/auth/link/request', { email, purpose });
  return getEmailedLink(server, email).searchParams.get('code');
}

async function readLinkCodeRow({ context }, user) {
  const [row] = await context.database
    .select()
    .from(linkCodes)
    .where(eq(linkCodes.userId, user.id));
  return row;
}

async function startServerWithSmtp() {
  const receivedEmails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, acceptEmail) => {
      receivedEmails.push(await simpleParser(stream));
      acceptEmail();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'hello@example.com',
  );
  const server = await startTestServer({ mailer, logger: createLogger('silent') });
  onTestFinished(async () => {
    smtpServer.close();
    await server.close();
  });
  return { server, smtpServer, receivedEmails };
}

describe('POST /auth/link/request', () => {
  it('sends the link over SMTP', async () => {
    const { server, receivedEmails } = await startServerWithSmtp();
    const { email } = await createTestMember(server);

    await server.api.post('/auth/link/request', { email });

    await expect.poll(() => receivedEmails[0]?.text).toContain(`${server.url}/auth/link?code=`);
  });

  it('reports an SMTP outage', async () => {
    const { server, smtpServer } = await startServerWithSmtp();
    smtpServer.onConnect = (_session, refuseConnection) =>
      refuseConnection(new Error('Service unavailable'));

    const response = await server.api.post('/auth/link/request', { email: 'unknown@example.com' });

    expect(response).toMatchObject({ status: 503, data: { error: { code: 'mail_unavailable' } } });
  });

  it('stores the hash of the code only', async ({ server, member }) => {
    const code = await requestCode(server, member);

    const row = await readLinkCodeRow(server, member);

    expect(row.hash).toBe(createHash('sha256').update(code).digest('base64url'));
    expect(JSON.stringify(row)).not.toContain(code);
  });

  it('gives the code a lifetime of 15 minutes', async ({ server, member }) => {
    const startMs = Date.now();
    await requestCode(server, member);

    const expiresAtMs = Date.parse((await readLinkCodeRow(server, member)).expiresAt);

    expect(expiresAtMs).toBeGreaterThanOrEqual(startMs + 15 * MINUTE_MS);
    expect(expiresAtMs).toBeLessThanOrEqual(Date.now() + 15 * MINUTE_MS);
  });

  it('returns the same response for an unknown address', async ({ server }) => {
    expect(
      await server.api.post('/auth/link/request', { email: 'unknown@example.com' }),
    ).toMatchObject({ status: 200, data: {} });
  });
});

describe('GET /auth/link', () => {
  it('leaves the code unused', async ({ server, member }) => {
    const code = await requestCode(server, member);
    await server.api.get('/auth/link', { params: { code } });

    expect((await server.api.post('/auth/link/verify', { code })).data.user.id).toBe(member.id);
  });

  it('escapes the code in the deep link', async ({ server }) => {
    const { data } = await server.api.get('/auth/link', { params: { code: '"><b>' } });

    expect(data).toContain('href="sorrel://open-link?code=%22%3E%3Cb%3E"');
  });
});

describe('POST /auth/link/verify', () => {
  it('accepts a code only once, also concurrently', async ({ server, member }) => {
    const code = await requestCode(server, member);

    const responses = await Promise.all(
      [1, 2].map(() => server.api.post('/auth/link/verify', { code })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('refuses an expired code', async ({ server, member }) => {
    const code = await requestCode(server, member);
    await server.context.database.update(linkCodes).set({ expiresAt: '2025-01-01T00:00:00Z' });

    expect((await server.api.post('/auth/link/verify', { code })).data.error.code).toBe(
      'invalid_link',
    );
  });

  it('ends the other sessions of an unverified address', async ({ server }) => {
    const member = await createTestMember(server, { isEmailVerified: false });

    await server.api.post('/auth/link/verify', { code: await requestCode(server, member) });

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it('removes the password of an unverified address', async ({ server }) => {
    const member = await createTestMember(server, { isEmailVerified: false });

    const { data } = await server.api.post('/auth/link/verify', {
      code: await requestCode(server, member),
    });

    expect(data.user.hasPassword).toBe(false);
  });

  it('keeps the password when the signed-in owner confirms her address', async ({ server }) => {
    const member = await createTestMember(server, { isEmailVerified: false });

    const { data } = await member.api.post('/auth/link/verify', {
      code: await requestCode(server, member),
    });

    expect(data.user).toMatchObject({ hasPassword: true, isEmailVerified: true });
  });

  it('removes a forgotten password', async ({ server, member }) => {
    const { data } = await server.api.post('/auth/link/verify', {
      code: await requestCode(server, member, 'resetPassword'),
    });

    expect(data.user.hasPassword).toBe(false);
  });
});
