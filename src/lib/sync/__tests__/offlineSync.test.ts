import { sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';

import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { fetchRecords, pushMutations } from '@dev/testing/testUsers';

import { getToday } from '../../clock';

const SQUAT_LOG = createMutation('workoutLogs', {
  sets: [{ exerciseId: 'back-squat', reps: 5, loadKg: 75 }],
});
const LOG_OF_UNKNOWN_WORKOUT = createMutation('workoutLogs', {
  id: 'orphan',
  workoutId: 'unknown',
});

async function saveAndSynchronize(device, ...edits) {
  await device.account.sync.saveEdits(edits);
  await device.account.sync.synchronize();
}

describe('a save while offline', () => {
  it('survives a restart with its personal best', async ({ device }) => {
    device.network = 'offline';
    await device.account.sync.saveEdits([SQUAT_LOG]);

    await device.restart();

    expect(device.account.records.visible.list('personalBests')).toMatchObject([
      { best1RmKg: 87.5 },
    ]);
  });

  it('reaches the server once when the first response is lost', async ({ device, member }) => {
    device.network = 'losingResponses';
    await saveAndSynchronize(device, SQUAT_LOG);

    device.network = 'online';
    await device.account.sync.synchronize();

    expect(await fetchRecords(member, 'workoutLogs')).toHaveLength(1);
  });

  it('includes profile edits', async ({ device, member }) => {
    device.network = 'offline';
    await device.account.profile.queueUpdate({ units: 'imperial' });
    await device.restart();

    device.network = 'online';
    await device.account.sync.synchronize();

    expect((await member.api.get('/me')).data.user.units).toBe('imperial');
  });
});

describe('a save', () => {
  it("is refused for a date after the device's today", async ({ device }) => {
    const meal = createMutation('mealEntries', { date: addDays(getToday(), 1) });

    await expect(device.account.sync.saveEdits([meal])).rejects.toMatchObject({
      body: { code: 'future_date' },
    });
  });

  it("is pushed after the device's time zone when the server has another", async ({ device }) => {
    await device.account.refresh();
    await device.account.profile.sendUpdate({ timezone: 'Antarctica/Troll' });
    device.requests.length = 0;

    await saveAndSynchronize(device, createMutation('mealEntries'));

    expect(device.requests.filter((request) => !request.startsWith('GET'))).toEqual([
      'PATCH /me',
      'POST /sync/push',
    ]);
  });
});

describe('a rejected entry', () => {
  it('stays in the outbox with its reason, and blocks no other entry', async ({ device }) => {
    await saveAndSynchronize(device, LOG_OF_UNKNOWN_WORKOUT, createMutation('mealEntries'));

    expect(device.account.records.getOutbox()).toMatchObject([
      { error: { code: 'missing_reference' } },
    ]);
  });

  it('is replaced by its correction', async ({ device }) => {
    await saveAndSynchronize(device, LOG_OF_UNKNOWN_WORKOUT);

    await saveAndSynchronize(device, {
      collection: 'workoutLogs',
      record: { id: 'orphan', workoutId: null },
    });

    expect(device.account.records.getOutbox()).toEqual([]);
  });

  it('is replaced by its correction after two rejected saves', async ({ device }) => {
    await saveAndSynchronize(device, LOG_OF_UNKNOWN_WORKOUT, LOG_OF_UNKNOWN_WORKOUT);

    await saveAndSynchronize(device, {
      collection: 'workoutLogs',
      record: { id: 'orphan', workoutId: null },
    });

    expect(device.account.records.getOutbox()).toEqual([]);
  });

  it('does not hide a later personal best', async ({ device }) => {
    const sets = [{ exerciseId: 'back-squat', reps: 5, loadKg: 60 }];
    await saveAndSynchronize(device, createMutation('workoutLogs', { workoutId: 'unknown', sets }));

    await saveAndSynchronize(device, SQUAT_LOG);

    expect(device.account.records.visible.list('personalBests')).toMatchObject([
      { best1RmKg: 87.5 },
    ]);
  });

  it('loses its badge when it is discarded', async ({ device }) => {
    await saveAndSynchronize(device, LOG_OF_UNKNOWN_WORKOUT);

    await device.account.sync.discardEntry(device.account.records.getOutbox()[0]);

    expect(device.account.records.visible.list('badges')).toEqual([]);
  });
});

describe('a clock that is an hour ahead', () => {
  it('has its entry stamped again and accepted', async ({ device, member }) => {
    await device.account.refresh();
    device.account.connection.setState({ clockOffsetMs: 3_600_000 });

    await saveAndSynchronize(device, createMutation('measurements'));

    expect(await fetchRecords(member, 'measurements')).toHaveLength(1);
  });
});

describe("a fault in the phone's storage", () => {
  it('does not show a failed write as saved', async ({ device }) => {
    vi.spyOn(device.services.keyValueStore, 'multiSet').mockRejectedValue(new Error('disk full'));

    await expect(device.account.sync.saveEdits([SQUAT_LOG])).rejects.toThrow(
      'Writing 1 values failed',
    );

    expect(device.account.records.visible.list('workoutLogs')).toEqual([]);
  });

  it('fetches a corrupt month again and keeps the outbox', async ({ device, member }) => {
    await saveAndSynchronize(device, createMutation('mealEntries', { name: 'Confirmed' }));
    device.network = 'offline';
    await saveAndSynchronize(device, createMutation('mealEntries', { name: 'Pending' }));
    await device.services.keyValueStore.multiSet([
      [`sorrel:v1:${member.id}:records:mealEntries:2025-01`, '[{"id'],
    ]);

    device.network = 'online';
    await device.restart();
    await device.account.sync.synchronize();

    expect(
      device.account.records.visible
        .list('mealEntries')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Confirmed', 'Pending']);
  });
});

describe('a restored backup', () => {
  it('receives the records that only the phone still has', async ({ server, device, member }) => {
    await saveAndSynchronize(device, createMutation('measurements', { weightKg: 64 }));
    await server.context.database.execute(
      sql`delete from measurements where member_id = ${member.id}`,
    );
    await server.context.database.execute(
      sql`update users set sync_epoch = gen_random_uuid() where id = ${member.id}`,
    );

    await device.account.sync.synchronize();

    expect(await fetchRecords(member, 'measurements')).toMatchObject([{ weightKg: 64 }]);
  });

  it('receives a queued check of a habit that it lacks', async ({ server, device, member }) => {
    await saveAndSynchronize(device, createMutation('habits', { id: 'habit' }));
    device.network = 'offline';
    await saveAndSynchronize(device, createMutation('habitChecks'));
    await server.context.database.execute(sql`delete from habits where member_id = ${member.id}`);
    await server.context.database.execute(
      sql`update users set sync_epoch = gen_random_uuid() where id = ${member.id}`,
    );

    device.network = 'online';
    await device.account.sync.synchronize();

    expect(await fetchRecords(member, 'habitChecks')).toHaveLength(1);
  });
});

describe('a repeated import', () => {
  it('stays hidden when another device hid it', async ({ device, member }) => {
    const importFields = {
      id: 'healthHub:1',
      source: 'import',
      provider: 'healthHub',
      externalId: '1',
    };
    await pushMutations(member, [
      createMutation('mealEntries', {
        ...importFields,
        isHidden: true,
        updatedAt: '2025-01-06T12:00:00Z',
      }),
    ]);

    await saveAndSynchronize(device, createMutation('mealEntries', { ...importFields, kcal: 500 }));

    expect(await fetchRecords(member, 'mealEntries')).toMatchObject([
      { kcal: 500, isHidden: true },
    ]);
  });
});
