import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { addDays, getWeekRange } from '@core/common/dates';
import type { ServerProvider } from '@core/devices/providers';
import { linkProvider } from '@dev/providers/testLinks';
import { it } from '@dev/testing/serverFixture';
import type { TestServer } from '@dev/testing/testServer';
import { fetchRecords, type TestUser } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { providerGrants } from '../tables';

/** Every local provider has records on this date, and on the Sundays before it. */
const lastSunday = addDays(getWeekRange(getToday()).from, -1);

/** Imports four weeks. The next read covers them again, so its replies hold several Sundays. */
async function importHistory(server: TestServer, member: TestUser, provider: ServerProvider) {
  const link = await linkProvider(server, member, provider);
  await link.syncLink();
  await server.context.database
    .update(providerGrants)
    .set({ lastReadAt: null })
    .where(eq(providerGrants.memberId, member.id));
  return link;
}

describe('records that a provider no longer lists', () => {
  it.for([
    { provider: 'watchA', collection: 'workoutLogs', expectedCount: 3 },
    { provider: 'bandB', collection: 'workoutLogs', expectedCount: 3 },
    { provider: 'bandB', collection: 'mealEntries', expectedCount: 3 },
    { provider: 'bandB', collection: 'measurements', expectedCount: 6 },
    { provider: 'foodApp', collection: 'mealEntries', expectedCount: 54 },
    { provider: 'scaleC', collection: 'measurements', expectedCount: 6 },
  ] as const)(
    'are removed from $collection for $provider',
    async ({ provider, collection, expectedCount }, { server, member }) => {
      const { account, syncLink } = await importHistory(server, member, provider);
      account.deletedDates = [lastSunday];

      await syncLink();

      const dates = (await fetchRecords(member, collection)).map(({ date }) => date);
      expect(dates).not.toContain(lastSunday);
      expect(dates).toHaveLength(expectedCount);
    },
  );

  it('return when they are listed again', async ({ server, member }) => {
    const { account, syncLink } = await importHistory(server, member, 'scaleC');
    account.deletedDates = [lastSunday];
    await syncLink();
    account.deletedDates = [];

    await syncLink();

    expect(await fetchRecords(member, 'measurements')).toHaveLength(8);
  });

  it('stay when another account is connected', async ({ server, member }) => {
    await importHistory(server, member, 'scaleC');
    const { account, syncLink } = await linkProvider(server, member, 'scaleC');
    account.deletedDates = [lastSunday];

    await syncLink();

    expect(await fetchRecords(member, 'measurements')).toHaveLength(8);
  });
});

describe('a FatSecret day that lacks one of its meals', () => {
  it.for([
    ['loses that meal', null, ['Porridge with berries']],
    ['keeps it if an entry is malformed', 'malformedRecord', ['Almonds', 'Porridge with berries']],
  ] as const)('%s', async ([, fault, expectedNames], { server, member }) => {
    const { account, syncLink } = await importHistory(server, member, 'foodApp');
    Object.assign(account, { deletedFoods: ['Almonds'], fault });

    await syncLink();

    const meals = await fetchRecords(member, 'mealEntries');
    const names = meals.filter(({ date }) => date === lastSunday).map(({ name }) => name);
    expect(names.sort()).toEqual(expectedNames);
  });
});

describe("a workout that precedes Polar's oldest upload", () => {
  it('stays, because Polar stops listing it without a deletion', async ({ server, member }) => {
    const { account, syncLink } = await importHistory(server, member, 'watchA');
    account.deletedDates = account.listSundays().slice(0, 1);

    await syncLink();

    expect(await fetchRecords(member, 'workoutLogs')).toHaveLength(4);
  });
});
