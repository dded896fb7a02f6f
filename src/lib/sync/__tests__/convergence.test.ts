import fc from 'fast-check';
import { expect } from 'vitest';

import { COLLECTION_NAMES } from '@core/sync/collections';
import { RecordSet } from '@core/sync/RecordSet';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { TestDevice } from '@dev/testing/TestDevice';
import { createTestMember } from '@dev/testing/testUsers';

const DEVICE_COUNT = 3;

const id = fc.constantFrom('a', 'b', 'c');
const date = fc.constantFrom('2025-01-31', '2025-02-01');
const deletedAt = fc.constantFrom(null, null, '2025-03-01T00:00:00.000Z');
const sets = fc.nat(100).map((loadKg) => [{ exerciseId: 'back-squat', reps: 5, loadKg }]);
const edit = fc.oneof(
  fc.record({ id, date, deletedAt, sets }).map((fields) => createMutation('workoutLogs', fields)),
  fc
    .record({ id, date, deletedAt, weightKg: fc.integer({ min: 58, max: 63 }) })
    .map((fields) => createMutation('measurements', fields)),
  fc.record({ id, deletedAt }).map((fields) => createMutation('goals', fields)),
);
const step = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  network: fc.constantFrom('online', 'offline', 'losingResponses'),
  action: fc.constantFrom('save', 'save', 'synchronize', 'restart'),
  edit,
});
const scenario = fc.array(step, { minLength: 15, maxLength: 30 });

function createSnapshot(records) {
  return Object.fromEntries(
    COLLECTION_NAMES.flatMap((collection) =>
      records
        .listIncludingDeleted(collection)
        .map((record) => [`${collection}/${record.id}`, record]),
    ),
  );
}

async function runScenario(server, steps) {
  const member = await createTestMember(server);
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => new TestDevice(server.url).signIn(member)),
  );
  const savedChanges = [];

  for (const { deviceIndex, network, action, edit } of steps) {
    const device = devices[deviceIndex];
    device.network = network;
    if (action === 'save') {
      await device.account.records.saveEdits([edit]);
      savedChanges.push(device.account.records.getOutbox().at(-1).change);
    } else {
      if (action === 'restart') await device.restart();
      await device.account.sync.synchronize();
    }
  }

  for (const device of [...devices, ...devices]) {
    device.network = 'online';
    await device.account.sync.synchronize();
  }
  devices.forEach((device) => device.close());
  return {
    devices,
    savedChanges,
    serverRecords: new RecordSet((await member.api.get('/sync/pull')).data.changes),
  };
}

it('converges every device with the server', async ({ server }) => {
  const property = fc.asyncProperty(scenario, async (steps) => {
    const { devices, serverRecords } = await runScenario(server, steps);

    for (const device of devices)
      expect(createSnapshot(device.account.records.visible)).toEqual(createSnapshot(serverRecords));
  });

  await fc.assert(property, { seed: 11, numRuns: 15 });
});

it('keeps every saved write unless a later write replaced it', async ({ server }) => {
  const property = fc.asyncProperty(scenario, async (steps) => {
    const { savedChanges, serverRecords } = await runScenario(server, steps);

    const lostChanges = savedChanges.filter(
      ({ collection, record }) =>
        (serverRecords.getIncludingDeleted(collection, record.id)?.updatedAt ?? '') <
        record.updatedAt,
    );
    expect(lostChanges).toEqual([]);
  });

  await fc.assert(property, { seed: 12, numRuns: 10 });
});
