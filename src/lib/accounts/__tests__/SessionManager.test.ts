import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { getEmailedLink } from '@dev/testing/testServer';
import { createTestMember, fetchRecords } from '@dev/testing/testUsers';
import { deleteAccount } from '@server/accountDeletion/deleteAccount';
import { endSessions } from '@server/accounts/sessions';
import { users } from '@server/accounts/tables';

async function expireSessionWithUnsentMeal(server, device) {
  await device.account.refresh();
  await endSessions(server.context, { userId: device.account.userId });
  await device.account.sync.saveEdits([createMutation('mealEntries')]);
  await expect.poll(() => device.session.getAccount()).toBeNull();
}

async function openEmailedLink(server, device, linkRequest) {
  await device.session.requestLink(linkRequest);
  await device.session.signInWithLink(
    getEmailedLink(server, linkRequest.email).searchParams.get('code'),
  );
}

describe('SessionManager', () => {
  it('opens the cached session offline', async ({ device, member }) => {
    device.network = 'offline';

    await device.restart();
    await device.account.refresh();

    expect(device.account.userId).toBe(member.id);
  });

  it('shares one refresh between requests that get 401 together', async ({ server, device }) => {
    await device.account.refresh();
    server.context.configuration.tokenSecret += '-rotated';

    await Promise.all([1, 2, 3].map(() => device.account.api.get('/me')));

    expect(device.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('sends the outbox of an expired session after the next sign-in', async ({
    server,
    device,
    member,
  }) => {
    await expireSessionWithUnsentMeal(server, device);

    await device.signIn(member);

    expect(await fetchRecords({ ...member, api: device.account.api }, 'mealEntries')).toHaveLength(
      1,
    );
  });

  it('never sends an outbox under another account', async ({ server, device }) => {
    await expireSessionWithUnsentMeal(server, device);
    const otherMember = await createTestMember(server);

    await device.signIn(otherMember);

    expect(await fetchRecords(otherMember, 'mealEntries')).toEqual([]);
  });

  it('clears the stored data on sign-out', async ({ device }) => {
    await device.account.sync.saveEdits([createMutation('mealEntries')]);

    await device.session.signOut();

    expect(await device.services.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('clears the stored data of an account that was deleted elsewhere', async ({
    server,
    device,
    member,
  }) => {
    const { account } = device;
    await deleteAccount(server.context, member.id);

    await account.refresh();

    await expect.poll(() => device.services.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('keeps the outbox when a restored backup lacks her account', async ({
    server,
    device,
    member,
  }) => {
    await device.account.refresh();
    await server.context.database.delete(users).where(eq(users.id, member.id));

    await device.account.sync.saveEdits([createMutation('mealEntries')]);
    await expect.poll(() => device.session.state.getState().expiredEmail).toBe(member.email);

    expect((await device.services.keyValueStore.getAllKeys()).join()).toContain('outbox');
  });

  it('stays signed in after a reset link has ended the previous session', async ({
    server,
    device,
    member,
  }) => {
    await openEmailedLink(server, device, { email: member.email, purpose: 'resetPassword' });

    await device.restart();

    expect((await device.account.api.get('/me')).data.user.hasPassword).toBe(false);
  });

  it('revokes the session that a link replaces', async ({ server, device, member }) => {
    const headers = { Authorization: device.account.tokens.getAuthorizationHeader() };

    await openEmailedLink(server, device, { email: member.email, purpose: 'signIn' });

    await expect.poll(async () => (await server.api.get('/me', { headers })).status).toBe(401);
  });

  it("refuses another account's link", async ({ server, device }) => {
    const { email } = await createTestMember(server);

    await expect(
      openEmailedLink(server, device, { email, purpose: 'signIn' }),
    ).rejects.toMatchObject({
      body: { code: 'link_for_other_account' },
    });
  });

  it('revokes the session on sign-out', async ({ server, device }) => {
    const headers = { Authorization: device.account.tokens.getAuthorizationHeader() };

    await device.session.signOut();

    await expect.poll(async () => (await server.api.get('/me', { headers })).status).toBe(401);
  });
});
