import fc from 'fast-check';
import { expect } from 'vitest';

import { addDays } from '@core/common/dates';
import { deriveChanges } from '@core/sync/deriveChanges';
import { RecordSet } from '@core/sync/RecordSet';
import { createMutation, TEST_DATE } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { createTestMember, fetchRecords, pushMutations } from '@dev/testing/testUsers';

function createChecks(dayOffsets: number[]) {
  return dayOffsets.map((offset) =>
    createMutation('habitChecks', { date: addDays(TEST_DATE, offset) }),
  );
}

function listOffsets(count: number, stepDays = 1) {
  return Array.from({ length: count }, (_, index) => index * stepDays);
}

async function pushBatches(member, habitFields, batches) {
  await pushMutations(member, [createMutation('habits', { id: 'habit', ...habitFields })]);
  for (const batch of batches) await pushMutations(member, batch);
  return (await fetchRecords(member, 'badges')).map(({ kind }) => kind).sort();
}

it('awards the badge on the hundredth consecutive check', async ({ member }) => {
  const batches = [createChecks(listOffsets(99)), createChecks([99])];

  expect(await pushBatches(member, {}, batches)).toEqual(['streak100', 'streak30', 'streak7']);
});

it('awards the badge when a check joins two stored streaks', async ({ member }) => {
  const batches = [createChecks([0, 1, 3, 4, 5, 6]), createChecks([2])];

  expect(await pushBatches(member, {}, batches)).toEqual(['streak7']);
});

it('awards the badge on the seventh check of a weekly habit', async ({ member }) => {
  const batches = [createChecks(listOffsets(6, 7)), createChecks([42])];

  expect(await pushBatches(member, { schedule: [1] }, batches)).toEqual(['streak7']);
});

it('awards the badge across a pause in the same batch', async ({ member }) => {
  const pause = { startDate: addDays(TEST_DATE, 6), endDate: addDays(TEST_DATE, 19) };
  const batches = [
    createChecks(listOffsets(6)),
    [createMutation('pauses', pause), ...createChecks([20])],
  ];

  expect(await pushBatches(member, {}, batches)).toEqual(['streak7']);
});

it('awards the same badges as derivation from the whole history', async ({ server }) => {
  const check = fc.record({
    date: fc.noBias(fc.nat(8)).map((offset) => addDays(TEST_DATE, offset)),
    done: fc.noBias(fc.nat(9)).map((value) => value > 0),
  });
  const checkBatches = fc.array(fc.array(check, { minLength: 1, maxLength: 4 }), {
    minLength: 10,
    maxLength: 10,
  });
  const property = fc.asyncProperty(checkBatches, async (batches) => {
    const member = await createTestMember(server);
    const [habit] = await pushMutations(member, [createMutation('habits', { id: 'habit' })]);
    const expectedRecords = new RecordSet([{ collection: 'habits', record: habit.record }]);
    let updatedAtMs = 1.7e12;

    for (const batch of batches) {
      const mutations = batch.map((fields) =>
        createMutation('habitChecks', {
          ...fields,
          updatedAt: new Date(updatedAtMs++).toISOString(),
        }),
      );
      for (const { record } of await pushMutations(member, mutations)) {
        const change = { collection: 'habitChecks', record };
        expectedRecords.put(change);
        deriveChanges(expectedRecords, change, TEST_DATE).forEach((badge) =>
          expectedRecords.put(badge),
        );
      }
    }

    expect(await fetchRecords(member, 'badges')).toEqual(expectedRecords.list('badges'));
  });

  await fc.assert(property, { seed: 7, numRuns: 12 });
});
