import fc from 'fast-check';
import { expect } from 'vitest';

import { addDays, getUtcDate } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { createTestMember, pushMutations } from '@dev/testing/testUsers';

const id = fc.constantFrom('a', 'b', 'c');
const date = fc
  .integer({ min: -9, max: -1 })
  .map((offset) => addDays(getUtcDate(Date.now()), offset));
const deletedAt = fc.constantFrom(null, null, '2025-01-01T00:00:00.000Z');
const set = fc.record({
  exerciseId: fc.constantFrom('squat', 'row'),
  reps: fc.nat(10),
  loadKg: fc.nat(100),
});
const goal = fc.constantFrom(
  { id: 'weight', type: 'weight', start: 70, target: 60 },
  { id: 'workouts', type: 'workoutsPerWeek', start: 0, target: 2 },
);

const edit = fc.oneof(
  fc.tuple(
    fc.constant('workoutLogs'),
    fc.record({ id, date, deletedAt, sets: fc.array(set, { maxLength: 3 }) }),
  ),
  fc.tuple(
    fc.constant('measurements'),
    fc.record({ id, date, deletedAt, weightKg: fc.integer({ min: 58, max: 63 }) }),
  ),
  fc.tuple(fc.constant('goals'), goal),
);

async function fetchSnapshot(member) {
  const { data } = await member.api.get(`/members/${member.id}/records`);
  return Object.fromEntries(
    data.items.map(({ collection, record }) => [
      `${collection}/${record.id}`,
      { ...record, memberId: null },
    ]),
  );
}

it('gives a batch the same result as its mutations sent one by one', async ({ server }) => {
  const property = fc.asyncProperty(
    fc.array(edit, { minLength: 8, maxLength: 16 }),
    fc.nat(8),
    async (edits, splitIndex) => {
      const mutations = edits.map(([collection, fields], index) =>
        createMutation(collection, {
          ...fields,
          updatedAt: new Date(1.7e12 + index).toISOString(),
        }),
      );
      const [batchedMember, sequentialMember] = [
        await createTestMember(server),
        await createTestMember(server),
      ];

      await pushMutations(batchedMember, mutations.slice(0, splitIndex));
      await pushMutations(batchedMember, mutations.slice(splitIndex));
      for (const mutation of mutations) await pushMutations(sequentialMember, [mutation]);

      expect(await fetchSnapshot(batchedMember)).toEqual(await fetchSnapshot(sequentialMember));
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 25 });
});
