import { createMutation } from '@dev/testing/fixtures';
import { fetchRecords, pushMutations } from '@dev/testing/testUsers';

import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/phone';
import { assignWorkout, getSetCheckbox, saveWorkout } from '../support/training';

test('5 × 75 kg raises a squat best of 80 kg to 87.5 kg and earns a badge', async ({
  openPhone,
  coach,
  member,
}) => {
  await pushMutations(member, [
    createMutation('workoutLogs', { sets: [{ exerciseId: 'back-squat', reps: 10, loadKg: 60 }] }),
  ]);
  await assignWorkout(coach, member);
  const page = await openPhone(member);

  await getButton(page, 'Start').click();
  await getField(page, 'Back squat, set 1 reps').fill('5');
  await getField(page, 'Back squat, set 1 load').fill('75');
  await getSetCheckbox(page, 1).click();
  await saveWorkout(page);

  await expect(getText(page, 'New personal best')).toBeVisible();
  await expect(getText(page, '87.5')).toBeVisible();
  await expect(getText(page, /That's 7.5 kg up/)).toBeVisible();
  await expect
    .poll(() => fetchRecords(member, 'personalBests'))
    .toMatchObject([{ best1RmKg: 87.5 }]);
  expect(await fetchRecords(member, 'badges')).toContainEqual(
    expect.objectContaining({ kind: 'pb', refId: 'back-squat', valueKg: 87.5 }),
  );

  await getButton(page, 'Done').click();
  await expect(getText(page, 'Done today')).toBeVisible();
});
