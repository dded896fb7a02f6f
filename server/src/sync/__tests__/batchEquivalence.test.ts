import fc from 'fast-check';
import { expect } from 'vitest';

import { addDays } from '@core/common/dates';
import { COLLECTION_NAMES } from '@core/sync/collections';
import { deriveChanges } from '@core/sync/deriveChanges';
import { mergeRecord } from '@core/sync/mergeRecord';
import { RecordSet } from '@core/sync/RecordSet';
import { createMutation, TEST_DATE } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { createTestMember } from '@dev/testing/testUsers';

import { applyMutations } from '../applyMutations';
import { runMemberTransaction } from '../memberTransaction';

const TODAY = TEST_DATE;

const id = fc.constantFrom('a', 'b', 'c', 'd');
const date = fc.constantFrom(-9, -8, -7, -6, -1, 0).map((offset) => addDays(TODAY, offset));
const deletedAt = fc.constantFrom(null, null, null, '2025-01-01T00:00:00.000Z');
const weightKg = fc.constantFrom(59, 62);

/** Some estimates are equal, and some differ by less than the minimum improvement. */
const set = fc.record({
  exerciseId: fc.constantFrom('squat', 'squat', 'row'),
  reps: fc.constantFrom(0, 5, 10, 10),
  loadKg: fc.constantFrom(0, 35, 35.005, 35.01, 40, 50),
});
const logEdit = fc.tuple(
  fc.constant('workoutLogs'),
  fc.record({ id, date, deletedAt, sets: fc.array(set, { maxLength: 4 }) }),
);

const importedMeasurement = fc
  .record({
    provider: fc.constantFrom('scaleC', 'healthHub'),
    weightKg,
    isHidden: fc.boolean(),
  })
  .map((fields) => ({
    ...fields,
    id: `${fields.provider}:1`,
    externalId: '1',
    source: 'import',
    date: addDays(TODAY, -1),
  }));
const measurementEdit = fc.tuple(
  fc.constant('measurements'),
  fc.oneof(fc.record({ id, date, deletedAt, weightKg }), importedMeasurement),
);

const stepsEdit = fc.tuple(
  fc.constant('dailyMetrics'),
  fc.record({ id, date, deletedAt, steps: fc.constantFrom(2000, 9000) }),
);

function createMutations(edits) {
  return edits.map(([collection, fields], index) =>
    createMutation(collection, { ...fields, updatedAt: new Date(1.7e12 + index).toISOString() }),
  );
}

/** Applies a mutation as the phone does, with the whole history in memory. */
function applyInMemory(records, memberId, { collection, record }) {
  const stored = records.getIncludingDeleted(collection, record.id);
  const context = { memberId, today: TODAY, maxDate: TODAY };
  const { change } = mergeRecord(collection, stored, record, context);
  records.put(change);
  deriveChanges(records, change, TODAY).forEach((derivedChange) => records.put(derivedChange));
}

function listRecordsById(records) {
  return COLLECTION_NAMES.flatMap((collection) =>
    records.list(collection).toSorted((left, right) => left.id.localeCompare(right.id)),
  );
}

it.for([
  ['workout logs', logEdit, { type: 'workoutsPerWeek', start: 0, target: 2 }],
  ['measurements', measurementEdit, { type: 'weight', start: 70, target: 60 }],
  ['steps', stepsEdit, { type: 'steps', start: 3000, target: 8000 }],
])(
  'gives batches of %s the result of their mutations applied one by one to the whole history',
  async ([, recordEdit, goal], { server }) => {
    const edit = fc.oneof(
      { arbitrary: recordEdit, weight: 6 },
      fc.constant(['goals', { id: 'goal', ...goal }]),
    );
    const editBatches = fc.array(fc.array(edit, { minLength: 1, maxLength: 3 }), {
      minLength: 8,
      maxLength: 8,
    });
    const property = fc.asyncProperty(fc.noBias(editBatches), async (batches) => {
      const member = await createTestMember(server);
      const pendingMutations = createMutations(batches.flat());
      const expectedRecords = new RecordSet();

      for (const batch of batches) {
        const mutations = pendingMutations.splice(0, batch.length);
        mutations.forEach((mutation) => applyInMemory(expectedRecords, member.id, mutation));
        await runMemberTransaction(server.context, member.id, (transaction) =>
          applyMutations({ ...transaction, today: TODAY }, 'member', mutations),
        );

        const { data } = await member.api.get(`/members/${member.id}/records`);
        expect(listRecordsById(new RecordSet(data.items))).toEqual(
          listRecordsById(expectedRecords),
        );
      }
    });

    await fc.assert(property, { seed: 7, numRuns: 15 });
  },
);
