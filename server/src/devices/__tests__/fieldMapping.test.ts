import { describe, expect } from 'vitest';

import { getIsoWeekday } from '@core/common/dates';
import type { ServerProvider } from '@core/devices/providers';
import { linkProvider } from '@dev/providers/testLinks';
import { it } from '@dev/testing/serverFixture';
import type { TestServer } from '@dev/testing/testServer';
import { fetchRecords, type TestUser } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

async function importFromProvider(server: TestServer, member: TestUser, provider: ServerProvider) {
  const { syncLink } = await linkProvider(server, member, provider);
  await syncLink();
}

describe('field mapping', () => {
  it("converts Polar's local start, ISO duration and sleep seconds", async ({ server, member }) => {
    await importFromProvider(server, member, 'watchA');

    const [log] = await fetchRecords(member, 'workoutLogs');
    expect(log).toMatchObject({
      source: 'import',
      title: 'Trail running',
      startedAt: `${log.date}T06:30:00.000Z`,
      durationMin: 64,
    });
    expect(await fetchRecords(member, 'dailyMetrics')).toContainEqual(
      expect.objectContaining({ date: getToday(), steps: 8612, sleepMin: 442 }),
    );
  });

  it("reads Google's 28 nights from pages of 25", async ({ server, member }) => {
    await importFromProvider(server, member, 'bandB');

    const metrics = await fetchRecords(member, 'dailyMetrics');
    expect(metrics.filter(({ sleepMin }) => sleepMin !== null)).toHaveLength(28);
    expect(metrics).toContainEqual(
      expect.objectContaining({ date: getToday(), steps: 8512, sleepMin: 442 }),
    );
  });

  it("converts Google's grams, and dates a weigh-in by its own UTC offset", async ({
    server,
    member,
  }) => {
    await importFromProvider(server, member, 'bandB');

    const weighIns = (await fetchRecords(member, 'measurements')).filter(
      ({ weightKg }) => weightKg === 66.2,
    );
    expect(weighIns.map(({ date }) => getIsoWeekday(date))).toEqual([7, 7, 7, 7]);
  });

  it("converts Google's nutrition log", async ({ server, member }) => {
    await importFromProvider(server, member, 'bandB');

    const [meal] = await fetchRecords(member, 'mealEntries');
    expect(meal).toMatchObject({
      slot: 'lunch',
      name: 'Lentil soup',
      portion: '1.5 cup',
      kcal: 280,
      proteinG: 15.5,
      carbsG: 40,
      fatG: 0,
    });
  });

  it("converts FatSecret's strings, and its other meal to a snack", async ({ server, member }) => {
    await importFromProvider(server, member, 'foodApp');

    expect(await fetchRecords(member, 'mealEntries')).toContainEqual(
      expect.objectContaining({
        date: getToday(),
        slot: 'snack',
        name: 'Almonds',
        portion: '28 g',
        kcal: 164,
        proteinG: 6,
        carbsG: 6.1,
        fatG: 14.2,
      }),
    );
  });

  it("scales Withings' values and skips a weigh-in that may be another person's", async ({
    server,
    member,
  }) => {
    await importFromProvider(server, member, 'scaleC');

    const values = (await fetchRecords(member, 'measurements')).map(
      ({ weightKg, bodyFatPct }) => weightKg ?? bodyFatPct,
    );
    expect(new Set(values)).toEqual(new Set([65.8, 28]));
  });

  it('keeps the date of a Withings weigh-in after a change of time zone', async ({
    server,
    member,
  }) => {
    const { syncLink } = await linkProvider(server, member, 'scaleC');
    await syncLink();
    await member.api.patch('/me', { timezone: 'Pacific/Honolulu' });

    await syncLink();

    const weighIns = await fetchRecords(member, 'measurements');
    expect(new Set(weighIns.map(({ date }) => getIsoWeekday(date)))).toEqual(new Set([7]));
  });
});
