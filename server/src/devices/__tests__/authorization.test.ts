import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished } from 'vitest';

import { SERVER_PROVIDERS } from '@core/devices/providers';
import { allowAccess, linkProvider } from '@dev/providers/testLinks';
import { it } from '@dev/testing/serverFixture';
import type { TestServer } from '@dev/testing/testServer';
import { createTestMember, fetchRecords, type TestUser } from '@dev/testing/testUsers';

import { users } from '../../accounts/tables';
import type { ProviderConfiguration } from '../configuration';
import { providerAuthorizations, providerGrants } from '../tables';

function listGrants({ context }: TestServer, member: TestUser) {
  return context.database
    .select()
    .from(providerGrants)
    .where(eq(providerGrants.memberId, member.id));
}

function overrideClients(
  { providers: { configuration } }: TestServer,
  clients: ProviderConfiguration['clients'],
) {
  const originalClients = configuration.clients;
  configuration.clients = clients;
  onTestFinished(() => void (configuration.clients = originalClients));
}

describe('connecting a provider', () => {
  it.for(SERVER_PROVIDERS)(
    'exchanges the code of %s once',
    async (provider, { server, member }) => {
      const { ticket, account } = await allowAccess(server, member, provider);

      const responses = await Promise.all(
        [1, 2].map(() => member.api.post(`/devices/${provider}/link`, { ticket })),
      );

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
      expect(account.exchangeCount).toBe(1);
    },
  );

  it("links nothing when a member consents through another member's link", async ({
    server,
    member,
  }) => {
    const sender = await createTestMember(server);
    const { ticket, account } = await allowAccess(server, sender, 'scaleC');

    const { data } = await member.api.post('/devices/scaleC/link', { ticket });

    expect(data.error.code).toBe('invalid_ticket');
    expect(account.exchangeCount).toBe(0);
    expect(await fetchRecords(sender, 'deviceLinks')).toEqual([]);
  });

  it('refuses an expired authorization', async ({ server, member }) => {
    const { ticket } = await allowAccess(server, member, 'watchA');
    await server.context.database
      .update(providerAuthorizations)
      .set({ expiresAt: '2025-01-01T00:00:00Z' });

    expect((await member.api.post('/devices/watchA/link', { ticket })).status).toBe(400);
  });

  it("refuses another provider's ticket", async ({ server, member }) => {
    await allowAccess(server, member, 'scaleC');
    const { ticket } = await allowAccess(server, member, 'watchA');

    expect((await member.api.post('/devices/scaleC/link', { ticket })).status).toBe(400);
  });

  it('refuses a malformed ticket', async ({ member }) => {
    expect((await member.api.post('/devices/watchA/link', { ticket: 'text' })).status).toBe(400);
  });

  it('accepts a Polar user who is already registered', async ({ server, member }) => {
    const { ticket, account } = await allowAccess(server, member, 'watchA');
    account.isRegistered = true;

    expect((await member.api.post('/devices/watchA/link', { ticket })).status).toBe(200);
  });

  it('explains a Google account that has no health profile', async ({ server, member }) => {
    const { ticket, account } = await allowAccess(server, member, 'bandB');
    account.fault = 'incomplete';

    const { data } = await member.api.post('/devices/bandB/link', { ticket });

    expect(data.error.code).toBe('provider_account_incomplete');
    expect(await listGrants(server, member)).toEqual([]);
  });

  it('lists and skips the types of a declined scope', async ({ server, member }) => {
    const { ticket, account } = await allowAccess(server, member, 'bandB');
    account.declinedScopes = ['health_metrics_and_measurements.readonly'];

    await member.api.post('/devices/bandB/link', { ticket });
    await member.api.post('/devices/bandB/sync', {});

    await expect.poll(() => fetchRecords(member, 'dailyMetrics')).toHaveLength(28);
    expect(await fetchRecords(member, 'measurements')).toEqual([]);
    expect(await fetchRecords(member, 'deviceLinks')).toMatchObject([
      { skippedTypes: ['weight', 'bodyFat'] },
    ]);
  });

  it('stores the tokens encrypted', async ({ server, member }) => {
    const { account } = await linkProvider(server, member, 'scaleC');

    const [{ encryptedTokens }] = await listGrants(server, member);

    const decodedText = encryptedTokens
      .split('.')
      .map((part) => Buffer.from(part, 'base64url'))
      .join();
    expect(decodedText).toContain('A256GCM');
    expect(encryptedTokens + decodedText).not.toContain(account.id);
  });

  it("answers a provider's check of the callback URL", async ({ server }) => {
    expect((await server.api.head('/devices/scaleC/callback', { maxRedirects: 0 })).status).toBe(
      200,
    );
  });
});

describe('ending a link', () => {
  it.for(['watchA', 'bandB', 'scaleC'] as const)(
    'revokes the grant at %s',
    async (provider, { server, member }) => {
      const { account } = await linkProvider(server, member, provider);

      await member.api.delete(`/devices/${provider}/link`);

      expect(account.isRevoked).toBe(true);
    },
  );

  it('deletes the tokens and keeps the imports, also during an outage', async ({
    server,
    member,
  }) => {
    const { account, syncLink } = await linkProvider(server, member, 'watchA');
    await syncLink();
    account.fault = 'outage';

    await member.api.delete('/devices/watchA/link');

    expect(await syncLink()).toMatchObject({ status: 'revoked' });
    expect(await listGrants(server, member)).toEqual([]);
    expect(await fetchRecords(member, 'workoutLogs')).toHaveLength(4);
  });

  it('stays disconnected when a running read ends afterwards', async ({ server, member }) => {
    const { syncLink } = await linkProvider(server, member, 'foodApp');

    await Promise.all([syncLink(), member.api.delete('/devices/foodApp/link')]);

    expect(await fetchRecords(member, 'deviceLinks')).toMatchObject([{ status: 'revoked' }]);
  });

  it('expires a link whose tokens cannot be decrypted', async ({ server, member }) => {
    const { syncLink } = await linkProvider(server, member, 'watchA');
    await server.context.database
      .update(providerGrants)
      .set({ encryptedTokens: 'invalid' })
      .where(eq(providerGrants.memberId, member.id));

    expect(await syncLink()).toMatchObject({ status: 'expired' });
  });

  it('revokes the grant of a deleted account', async ({ server, member }) => {
    const { account } = await linkProvider(server, member, 'scaleC');

    await member.api.delete('/account');

    await expect.poll(() => account.isRevoked).toBe(true);
  });

  it('purges a deleted account during an outage', async ({ server, member }) => {
    const { account } = await linkProvider(server, member, 'watchA');
    account.fault = 'outage';

    await member.api.delete('/account');

    await expect.poll(() => server.context.database.$count(users, eq(users.id, member.id))).toBe(0);
  });

  it.for(['bandB', 'foodApp', 'scaleC'] as const)(
    "does not expire %s for the operator's wrong secret",
    async (provider, { server, member }) => {
      const { account, syncLink } = await linkProvider(server, member, provider);
      account.isAccessTokenExpired = true;
      overrideClients(server, {
        [provider]: { ...server.providers.configuration.clients[provider], clientSecret: 'wrong' },
      });

      expect(await syncLink()).toMatchObject({ status: 'connected', hasSyncFailed: true });
    },
  );
});

describe('provider configuration', () => {
  it('offers only the configured providers', async ({ server, member }) => {
    overrideClients(server, { scaleC: server.providers.configuration.clients.scaleC });

    expect((await member.api.get('/devices/providers')).data).toEqual({ items: ['scaleC'] });
  });

  it('refuses to authorize an unconfigured provider', async ({ server, member }) => {
    overrideClients(server, {});

    expect((await member.api.post('/devices/watchA/authorization', {})).status).toBe(404);
  });
});
