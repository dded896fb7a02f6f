import { expect } from 'vitest';

import { addDays } from '@core/common/dates';
import { createMutation, TEST_DATE } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { fetchRecords, pushMutations } from '@dev/testing/testUsers';

const CREATED_AT = '2025-02-01T10:00:00.000Z';
const EDITED_AT = '2025-02-01T11:00:00.000Z';

function createSets(loadKg) {
  return [{ exerciseId: 'back-squat', reps: 10, loadKg }];
}

/** Pushes `log-0`, `log-1` and so on, on consecutive days. */
function pushLogs(member, loadsKg) {
  const mutations = loadsKg.map((loadKg, index) =>
    createMutation('workoutLogs', {
      id: `log-${index}`,
      date: addDays(TEST_DATE, index),
      sets: createSets(loadKg),
      updatedAt: CREATED_AT,
    }),
  );
  return pushMutations(member, mutations);
}

function pushLogPatch(member, patch) {
  const record = { updatedAt: EDITED_AT, ...patch };
  return pushMutations(member, [{ collection: 'workoutLogs', record }]);
}

it('restores the previous best when its successor is deleted', async ({ member }) => {
  await pushLogs(member, [45, 60, 30, 75]);

  await pushLogPatch(member, { id: 'log-3', deletedAt: EDITED_AT });

  expect(await fetchRecords(member, 'personalBests')).toMatchObject([
    { best1RmKg: 80, workoutLogId: 'log-1' },
  ]);
});

it('keeps the badge of a deleted log', async ({ member }) => {
  await pushLogs(member, [60, 75]);

  await pushLogPatch(member, { id: 'log-1', deletedAt: EDITED_AT });

  expect(await fetchRecords(member, 'badges')).toContainEqual(
    expect.objectContaining({ id: 'pb:log-1:back-squat', valueKg: 100 }),
  );
});

it('restores the previous best when a correction removes the exercise', async ({ member }) => {
  await pushLogs(member, [60, 75]);

  await pushLogPatch(member, { id: 'log-1', sets: [] });

  expect(await fetchRecords(member, 'personalBests')).toMatchObject([{ workoutLogId: 'log-0' }]);
});

it('restores the earliest of estimates that are under 0.01 kg apart', async ({ member }) => {
  await pushLogs(member, [60, 60.005, 75]);

  await pushLogPatch(member, { id: 'log-2', sets: createSets(20) });

  expect(await fetchRecords(member, 'personalBests')).toMatchObject([{ workoutLogId: 'log-0' }]);
});

it('does not restore a set that was corrected while it held no best', async ({ member }) => {
  await pushLogs(member, [45, 60, 75]);
  await pushLogPatch(member, { id: 'log-1', sets: createSets(30) });

  await pushLogPatch(member, { id: 'log-2', deletedAt: EDITED_AT });

  expect(await fetchRecords(member, 'personalBests')).toMatchObject([{ workoutLogId: 'log-0' }]);
});

it('restores the log that was moved before an equal one', async ({ member }) => {
  await pushLogs(member, [60, 60, 75]);
  await pushLogPatch(member, { id: 'log-1', date: addDays(TEST_DATE, -1) });

  await pushLogPatch(member, { id: 'log-2', deletedAt: EDITED_AT });

  expect(await fetchRecords(member, 'personalBests')).toMatchObject([{ workoutLogId: 'log-1' }]);
});

it('removes the best with its only log', async ({ member }) => {
  await pushLogs(member, [60]);

  await pushLogPatch(member, { id: 'log-0', deletedAt: EDITED_AT });

  expect(await fetchRecords(member, 'personalBests')).toEqual([]);
});
