import { describe, expect, vi } from 'vitest';

import { getDraftDetails, listLoggedSets } from '@core/training/draft/convertDraft';
import { toggleActiveSet } from '@core/training/draft/workoutDraft';
import { it as serverTest } from '@dev/testing/serverFixture';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import { fetchRecords } from '@dev/testing/testUsers';

const STARTED_AT_MS = new Date('2025-01-06T23:55').getTime();
const FINISHED_AT_MS = new Date('2025-01-07T00:40').getTime();

const it = serverTest.extend({
  /** The module of `device`, one set into a planned workout. */
  async training({ device, coach, member }, provide) {
    await assignTestPlan(coach, await saveTestPlan(coach), member);
    const { sync, records, training } = device.account;
    await sync.synchronize();
    await training.startWorkout('log', records.visible.list('scheduledWorkouts')[0], STARTED_AT_MS);
    await training.updateDraft((draft) =>
      toggleActiveSet(draft, 0, { units: 'metric', nowMs: STARTED_AT_MS, today: '2025-01-06' }),
    );
    await provide(training);
  },
});

function finishWorkout(training) {
  const draft = training.draftStore.getState();
  return training.finishWorkout(
    getDraftDetails(draft, FINISHED_AT_MS),
    listLoggedSets(draft.exercises, 'metric'),
  );
}

async function findRestNotification({ services }) {
  return (await services.pushGateway.listScheduled()).find(({ id }) => id === 'rest-timer');
}

/** Makes every write to a key that contains `keyPart` fail. */
function failWrites({ services: { keyValueStore } }, keyPart) {
  const { multiSet } = keyValueStore;
  return vi.spyOn(keyValueStore, 'multiSet').mockImplementation(async (entries) => {
    if (entries.some(([key]) => key.includes(keyPart))) throw new Error('The disk is full');
    await multiSet(entries);
  });
}

describe('a workout in progress', () => {
  it('counts as an unsent item', ({ training }) => {
    expect(training.countUnsentItems()).toBe(1);
  });

  it('is marked as started on the server', async ({ training, device, member }) => {
    await device.account.sync.synchronize();

    expect(await fetchRecords(member, 'workoutOverrides')).toMatchObject([
      {
        id: training.draftStore.getState().workoutId,
        startedAt: new Date(STARTED_AT_MS).toISOString(),
      },
    ]);
  });

  it('is no longer marked once it is discarded', async ({ training, device, member }) => {
    await training.discardWorkout();
    await device.account.sync.synchronize();

    expect(await fetchRecords(member, 'workoutOverrides')).toMatchObject([{ startedAt: null }]);
  });
});

describe('the rest notification', () => {
  it('follows an extended timer', async ({ training, device }) => {
    await training.updateDraft((draft) => ({
      ...draft,
      timer: { kind: 'rest', endsAtMs: FINISHED_AT_MS },
    }));

    await expect
      .poll(() => findRestNotification(device))
      .toMatchObject({ fireAtMs: FINISHED_AT_MS, url: '/log-workout' });
  });

  it('is cancelled when the workout is finished', async ({ training, device }) => {
    await expect.poll(() => findRestNotification(device)).toMatchObject({ title: 'Rest is over' });

    await finishWorkout(training);

    await expect.poll(() => findRestNotification(device)).toBeUndefined();
  });
});

describe('finishWorkout', () => {
  it('saves 23:55 to 00:40 as 45 minutes on the start date', async ({
    training,
    device,
    member,
  }) => {
    await finishWorkout(training);
    await device.account.sync.synchronize();

    expect(await fetchRecords(member, 'workoutLogs')).toMatchObject([
      { date: '2025-01-06', durationMin: 45 },
    ]);
  });

  it('saves one log when the first response is lost', async ({ training, device, member }) => {
    device.network = 'losingResponses';
    await finishWorkout(training);
    await device.account.sync.synchronize();

    device.network = 'online';
    await device.account.sync.synchronize();

    expect(await fetchRecords(member, 'workoutLogs')).toHaveLength(1);
  });

  it('keeps the draft when the log cannot be stored', async ({ training, device }) => {
    await device.account.sync.synchronize();
    failWrites(device, 'outbox');

    await expect(finishWorkout(training)).rejects.toThrow('failed');

    expect(training.draftStore.getState()).toMatchObject({ logId: 'log' });
  });

  it('leaves no draft after a restart between the two writes', async ({ training, device }) => {
    const writeSpy = failWrites(device, 'workoutDraft');
    await finishWorkout(training);
    writeSpy.mockRestore();

    await device.restart();

    expect(device.account.training.draftStore.getState()).toBeNull();
  });
});
