import { describe, expect, vi } from 'vitest';

import { createMutation, TEST_DATE } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { fetchRecords, insertRecords, pushMutations } from '@dev/testing/testUsers';

import { authenticateToken } from '../../accounts/principal';
import { applyMutations } from '../applyMutations';
import { runMemberTransaction } from '../memberTransaction';
import { pushOptimistically } from '../pushMutations';

const EARLIER_TIMESTAMP = '2025-01-06T10:00:00.000Z';
const LATER_TIMESTAMP = '2025-01-06T11:00:00.000Z';

function createWeighIn(weightKg, updatedAt) {
  return createMutation('measurements', { id: 'weigh-in', weightKg, updatedAt });
}

describe('POST /sync/push', () => {
  it('keeps the record with the latest updatedAt', async ({ member }) => {
    await pushMutations(member, [createWeighIn(65, LATER_TIMESTAMP)]);

    expect(await pushMutations(member, [createWeighIn(70, EARLIER_TIMESTAMP)])).toMatchObject([
      { status: 'superseded', record: { weightKg: 65 } },
    ]);
  });

  it('keeps the stored record on a tie', async ({ member }) => {
    await pushMutations(member, [
      createWeighIn(65, LATER_TIMESTAMP),
      createWeighIn(70, '2025-01-06T12:00:00+01:00'),
    ]);

    expect(await fetchRecords(member, 'measurements')).toMatchObject([{ weightKg: 65 }]);
  });

  it('keeps an omitted field and clears a null field', async ({ member }) => {
    await pushMutations(member, [
      createMutation('measurements', {
        id: 'a',
        waistCm: 80,
        hipsCm: 100,
        updatedAt: EARLIER_TIMESTAMP,
      }),
    ]);

    await pushMutations(member, [
      { collection: 'measurements', record: { id: 'a', hipsCm: null, updatedAt: LATER_TIMESTAMP } },
    ]);

    expect(await fetchRecords(member, 'measurements')).toMatchObject([
      { waistCm: 80, hipsCm: null },
    ]);
  });

  it.for([
    ['a weight out of range', createMutation('measurements', { weightKg: 400 }), 'weightKg'],
    ['a future date', createMutation('measurements', { date: '2999-01-01' }), 'date'],
    ['a date that does not exist', createMutation('measurements', { date: '2025-02-30' }), 'date'],
    [
      'a stamp from the future',
      createMutation('measurements', { updatedAt: '2999-01-01T00:00:00Z' }),
      'updatedAt',
    ],
    ['a malformed stamp', createMutation('measurements', { updatedAt: 'today' }), 'updatedAt'],
    ['an id with NUL', createMutation('measurements', { id: 'a\0' }), 'id'],
    ['an unpaired surrogate', createMutation('habits', { title: '\ud83d' }), 'title'],
    [
      'a goal whose target is its start',
      createMutation('goals', { start: 70, target: 70 }),
      'target',
    ],
    ['a set that is null', createMutation('workoutLogs', { sets: [null] }), 'sets.0'],
    [
      'an exercise id with NUL',
      createMutation('workoutLogs', { sets: [{ exerciseId: 'a\0', reps: 5, loadKg: 20 }] }),
      'sets.0.exerciseId',
    ],
    ['a check of an unknown habit', createMutation('habitChecks'), 'habitId'],
    ['a photo that was never uploaded', createMutation('progressPhotos'), 'storagePath'],
    ['a badge', createMutation('badges'), 'collection'],
    ['an unknown collection', { collection: 'constructor', record: {} }, 'collection'],
  ])('rejects %s alone and names the field', async ([, mutation, field], { member }) => {
    const results = await pushMutations(member, [
      createMutation('mealEntries'),
      mutation,
      createMutation('mealEntries'),
    ]);

    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', error: { details: [{ field }] } },
      { status: 'applied' },
    ]);
  });

  it('keeps the latest of concurrent edits to one record', async ({ member }) => {
    const edits = [69, 68, 67, 66, 65, 64].map((weightKg) =>
      createWeighIn(weightKg, new Date(Date.parse(LATER_TIMESTAMP) + weightKg).toISOString()),
    );

    await Promise.all(edits.map((edit) => pushMutations(member, [edit])));

    expect(await fetchRecords(member, 'measurements')).toMatchObject([{ weightKg: 69 }]);
  });

  it('takes the next version when another write follows the session check', async ({
    server,
    member,
  }) => {
    const principal = await authenticateToken(server.context, member.accessToken);
    await pushMutations(member, [createMutation('mealEntries')]);
    const { cursor } = (await member.api.get('/sync/pull')).data;

    await pushOptimistically(server.context, principal, [createWeighIn(65, LATER_TIMESTAMP)]);

    const { changes } = (await member.api.get('/sync/pull', { params: { cursor } })).data;
    expect(changes).toMatchObject([{ record: { id: 'weigh-in' } }]);
  });

  it('refuses a batch with more than 20,000 invalid fields', async ({ member }) => {
    const mutation = createMutation('workoutLogs', { sets: Array(600).fill({}) });

    expect(
      await member.api.post('/sync/push', { mutations: Array(12).fill(mutation) }),
    ).toMatchObject({
      status: 400,
      data: { error: { message: 'mutations: must have at most 20000 invalid fields in all' } },
    });
  });

  it('refuses more than 500 mutations', async ({ member }) => {
    const mutations = Array.from({ length: 501 }, () => createMutation('measurements'));

    expect((await member.api.post('/sync/push', { mutations })).status).toBe(400);
  });

  it('achieves a goal by the weigh-in before a hidden import and its duplicate', async ({
    member,
  }) => {
    const importFields = { source: 'import', externalId: '1', date: '2025-01-07', weightKg: 80 };
    await pushMutations(member, [
      createWeighIn(60, EARLIER_TIMESTAMP),
      createMutation('measurements', {
        ...importFields,
        id: 'scaleC:1',
        provider: 'scaleC',
        isHidden: true,
      }),
      createMutation('measurements', { ...importFields, id: 'healthHub:1', provider: 'healthHub' }),
    ]);

    await pushMutations(member, [createMutation('goals', { start: 70, target: 60 })]);

    expect(await fetchRecords(member, 'goals')).toMatchObject([{ achievedOn: '2025-01-06' }]);
  });

  it.for([
    ['a meal', createMutation('mealEntries')],
    ["today's weigh-in", createMutation('measurements')],
    [
      'the log of a scheduled workout',
      createMutation('workoutLogs', {
        workoutId: 'workout',
        sets: [{ exerciseId: 'back-squat', reps: 5, loadKg: 40 }],
      }),
    ],
  ])('stores %s with one read and one write', async ([, mutation], { server, member }) => {
    await insertRecords(server, member.id, [
      createMutation('planAssignments', { id: 'assignment' }),
      createMutation('scheduledWorkouts', { id: 'workout' }),
      createMutation('goals', { type: 'weight', start: 70, target: 60 }),
      createMutation('goals', { type: 'workoutsPerWeek', start: 0, target: 3 }),
    ]);

    const statementCount = await runMemberTransaction(
      server.context,
      member.id,
      async (transaction) => {
        using querySpy = vi.spyOn(transaction.database.$client, 'query');
        await applyMutations({ ...transaction, today: TEST_DATE }, 'member', [mutation]);
        return querySpy.mock.calls.length;
      },
    );

    expect(statementCount).toBe(2);
  });

  it("does not achieve a goal by today's weigh-in when a later one exists", async ({
    server,
    member,
  }) => {
    await pushMutations(member, [
      createMutation('goals', { start: 70, target: 60 }),
      createMutation('measurements', { date: '2025-01-08', weightKg: 65 }),
    ]);

    await runMemberTransaction(server.context, member.id, (transaction) =>
      applyMutations({ ...transaction, today: '2025-01-06' }, 'member', [
        createWeighIn(60, LATER_TIMESTAMP),
      ]),
    );

    expect(await fetchRecords(member, 'goals')).toMatchObject([{ status: 'active' }]);
  });

  it("achieves a goal without changing the goal's updatedAt", async ({ member }) => {
    await pushMutations(member, [
      createMutation('goals', { start: 70, target: 60, updatedAt: EARLIER_TIMESTAMP }),
    ]);

    await pushMutations(member, [createWeighIn(60, LATER_TIMESTAMP)]);

    expect(await fetchRecords(member, 'goals')).toMatchObject([
      { status: 'achieved', updatedAt: EARLIER_TIMESTAMP },
    ]);
  });
});
