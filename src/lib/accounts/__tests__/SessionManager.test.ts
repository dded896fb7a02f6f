import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { createTestMember, fetchRecords } from '@dev/testing/testUsers';
import { endSessions } from '@server/accounts/sessions';

async function expireSessionWithUnsentMeal(server, device) {
  await device.account.refresh();
  await endSessions(server.context, { userId: device.account.userId });
  await device.account.sync.saveEdits([createMutation('mealEntries')]);
  await expect.poll(() => device.session.getAccount()).toBeNull();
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

  it('revokes the session on sign-out', async ({ server, device }) => {
    const headers = { Authorization: device.account.tokens.getAuthorizationHeader() };

    await device.session.signOut();

    await expect.poll(async () => (await server.api.get('/me', { headers })).status).toBe(401);
  });
});
