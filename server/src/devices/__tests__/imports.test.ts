import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { MINUTE_MS } from '@core/common/dates';
import { linkProvider } from '@dev/providers/testLinks';
import { it } from '@dev/testing/serverFixture';
import type { TestServer } from '@dev/testing/testServer';
import { fetchRecords, insertRecords, type TestUser } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { POLL_JOB_NAME } from '../syncJobs';
import { providerGrants } from '../tables';

async function fetchImports(member: TestUser) {
  const { data } = await member.api.get(`/members/${member.id}/records`);
  return data.items.filter(({ collection }) => collection !== 'deviceLinks');
}

async function getBackoffMin({ context }: TestServer, member: TestUser) {
  const [grant] = await context.database
    .select()
    .from(providerGrants)
    .where(eq(providerGrants.memberId, member.id));
  return Math.ceil((Date.parse(grant.lockedUntil) - Date.now()) / MINUTE_MS);
}

async function endBackoff({ context }: TestServer, member: TestUser) {
  await context.database
    .update(providerGrants)
    .set({ lockedUntil: null })
    .where(eq(providerGrants.memberId, member.id));
}

describe.each([
  { provider: 'watchA', recordCount: 32, faults: ['rateLimit', 'outage', 'incomplete'] },
  { provider: 'bandB', recordCount: 44, faults: ['rateLimit', 'outage', 'incomplete'] },
  { provider: 'foodApp', recordCount: 56, faults: ['rateLimit', 'outage', 'errorBody'] },
  { provider: 'scaleC', recordCount: 8, faults: ['rateLimit', 'outage', 'errorBody'] },
] as const)('importing from $provider', ({ provider, recordCount, faults }) => {
  it('brings every page of the last four weeks', async ({ server, member }) => {
    const { syncLink } = await linkProvider(server, member, provider);

    expect(await syncLink()).toMatchObject({
      status: 'connected',
      hasSyncFailed: false,
      lastSyncAt: expect.any(String),
    });
    expect(await fetchImports(member)).toHaveLength(recordCount);
  });

  it('changes nothing when repeated', async ({ server, member }) => {
    const { syncLink } = await linkProvider(server, member, provider);
    await syncLink();
    const firstImports = await fetchImports(member);

    expect(await syncLink()).toMatchObject({ hasSyncFailed: false });
    expect(new Set(await fetchImports(member))).toEqual(new Set(firstImports));
  });

  it('keeps earlier imports after an empty reply', async ({ server, member }) => {
    const { account, syncLink } = await linkProvider(server, member, provider);
    await syncLink();
    account.fault = 'empty';

    expect(await syncLink()).toMatchObject({ status: 'connected', hasSyncFailed: false });
    expect(await fetchImports(member)).toHaveLength(recordCount);
  });

  it('skips a malformed record and stores the rest', async ({ server, member }) => {
    const { account, syncLink } = await linkProvider(server, member, provider);
    account.fault = 'malformedRecord';

    await syncLink();

    expect(await fetchImports(member)).toHaveLength(recordCount);
  });

  it.for(faults)('stays connected after the fault %s', async (fault, { server, member }) => {
    const { account, syncLink } = await linkProvider(server, member, provider);
    const { lastSyncAt } = await syncLink();
    account.fault = fault;

    expect(await syncLink()).toMatchObject({
      status: 'connected',
      hasSyncFailed: true,
      lastSyncAt,
    });
    expect(await fetchImports(member)).toHaveLength(recordCount);
  });

  it('expires the link of a revoked grant and keeps its imports', async ({ server, member }) => {
    const { account, syncLink } = await linkProvider(server, member, provider);
    await syncLink();
    account.isRevoked = true;

    expect(await syncLink()).toMatchObject({ status: 'expired' });
    expect(await fetchImports(member)).toHaveLength(recordCount);
  });
});

describe('a diary that is read again', () => {
  it('updates a hidden meal and leaves it hidden', async ({ server, member }) => {
    const { syncLink } = await linkProvider(server, member, 'foodApp');
    await syncLink();
    const { id } = (await fetchRecords(member, 'mealEntries')).find(
      ({ date, name }) => date === getToday() && name === 'Almonds',
    );
    await insertRecords(server, member.id, [
      { collection: 'mealEntries', record: { id, isHidden: true, kcal: 1 } },
    ]);

    await syncLink();

    expect(await fetchRecords(member, 'mealEntries')).toContainEqual(
      expect.objectContaining({ id, isHidden: true, kcal: 164 }),
    );
  });
});

describe('scheduling', () => {
  it.for(['bandB', 'scaleC'] as const)(
    'refreshes the token of %s once for concurrent reads',
    async (provider, { server, member }) => {
      const { account, syncLink } = await linkProvider(server, member, provider);

      for (const expectedRefreshCount of [1, 2]) {
        account.isAccessTokenExpired = true;
        await Promise.all([syncLink(), syncLink(), syncLink()]);
        expect(account.refreshCount).toBe(expectedRefreshCount);
      }
      expect(await syncLink()).toMatchObject({ status: 'connected', hasSyncFailed: false });
    },
  );

  it('doubles the backoff after each failure', async ({ server, member }) => {
    const { account, syncLink } = await linkProvider(server, member, 'scaleC');
    account.fault = 'rateLimit';

    for (const expectedBackoffMin of [1, 2, 4]) {
      await endBackoff(server, member);
      await syncLink();
      expect(await getBackoffMin(server, member)).toBe(expectedBackoffMin);
    }
  });

  it("waits for the reset of Polar's exhausted window", async ({ server, member }) => {
    const { account, syncLink } = await linkProvider(server, member, 'watchA');
    account.fault = 'rateLimit';

    await syncLink();

    expect(await getBackoffMin(server, member)).toBe(14);
  });

  it('reads again only after the backoff', async ({ server, member }) => {
    const { account, syncLink } = await linkProvider(server, member, 'watchA');
    account.fault = 'rateLimit';
    await syncLink();
    account.fault = null;

    expect(await syncLink()).toMatchObject({ hasSyncFailed: true });
    await endBackoff(server, member);
    expect(await syncLink()).toMatchObject({ hasSyncFailed: false });
  });

  it('splits a long gap into the 28-day ranges that Polar accepts', async ({ server, member }) => {
    const { syncLink } = await linkProvider(server, member, 'watchA');
    await server.context.database
      .update(providerGrants)
      .set({ lastReadAt: '2025-01-01T00:00:00Z' })
      .where(eq(providerGrants.memberId, member.id));

    await syncLink();

    const metrics = await fetchRecords(member, 'dailyMetrics');
    expect(metrics.filter(({ steps }) => steps !== null)).toHaveLength(28);
  });

  it('imports through the periodic job', async ({ server, member }) => {
    await linkProvider(server, member, 'scaleC');

    await server.context.jobs.send(POLL_JOB_NAME, {});

    await expect.poll(() => fetchImports(member)).toHaveLength(8);
  });
});
