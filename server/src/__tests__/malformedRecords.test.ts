import { describe, expect } from 'vitest';

import { COLLECTION_NAMES } from '@core/sync/collections';
import { canWriteCollection } from '@core/sync/registry';
import { createMutation, createRecord } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { uploadTestImage } from '@dev/testing/testImages';
import { insertRecords, pushMutations } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { EDGE_VALUES, listPaths, replaceValue } from './malformedValues';

const WRITABLE_COLLECTIONS = COLLECTION_NAMES.filter((name) => canWriteCollection('member', name));

const PARENT_MUTATIONS = [
  createMutation('habits', { id: 'habit' }),
  createMutation('planAssignments', { id: 'assignment' }),
  createMutation('scheduledWorkouts', { id: 'workout' }),
];

const EXTRA_FIELDS = {
  workoutLogs: { sets: [{ exerciseId: 'back-squat', reps: 5, loadKg: 60 }] },
  workoutOverrides: { id: 'workout' },
};

/** Returns every field of a valid record. Today's date brings it into the coach's summaries. */
async function createValidFields(collection, member) {
  const { id: _id, ...fields } = createRecord(collection, {
    memberId: member.id,
    date: getToday(),
    storagePath: await uploadTestImage(member, 'progress'),
    ...EXTRA_FIELDS[collection],
  });
  return { ...EXTRA_FIELDS[collection], ...fields };
}

/** Pushes one record for each pair of field and edge value. Returns the distinct statuses. */
async function pushEdgeValues(member, collection) {
  const validFields = await createValidFields(collection, member);
  const statuses = new Set();
  let stampMs = Date.now();
  for (const path of [['id'], ...listPaths(validFields)]) {
    const mutations = EDGE_VALUES.map((value) => {
      const updatedAt = new Date(++stampMs).toISOString();
      const mutation = createMutation(collection, { ...validFields, updatedAt });
      return replaceValue(mutation, ['record', ...path], value);
    });
    for (const { status } of await pushMutations(member, mutations)) statuses.add(status);
  }
  return [...statuses];
}

async function fetchReadStatuses(member, coach) {
  const responses = await Promise.all([
    member.api.get('/sync/pull'),
    member.api.get('/watch/today'),
    member.api.get('/account/export'),
    coach.api.get(`/clients/${member.id}`),
    coach.api.get(`/members/${member.id}/records`),
  ]);
  return responses.map(({ status }) => status);
}

describe('a pushed record with an edge value in one field', () => {
  it.for(WRITABLE_COLLECTIONS)(
    'is rejected alone or stays readable in %s',
    async (collection, { server, member, coach }) => {
      await insertRecords(server, member.id, PARENT_MUTATIONS);

      const statuses = await pushEdgeValues(member, collection);

      expect(statuses).toEqual(expect.arrayContaining(['applied', 'rejected']));
      expect(await fetchReadStatuses(member, coach)).toEqual([200, 200, 200, 200, 200]);
    },
  );
});

it('rejects a timestamp whose year is out of range in UTC', async ({ member }) => {
  const mutation = createMutation('habits', { updatedAt: '1900-01-01T00:00:00+14:00' });

  expect(await pushMutations(member, [mutation])).toMatchObject([{ status: 'rejected' }]);
});
