import type { Page } from '@playwright/test';

import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { fetchRecords, pushMutations } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openTab,
  restartApp,
} from './support/phone';
import { assignWorkout, getSetCheckbox, saveWorkout } from './support/training';

const PRESCRIBED_SET = { exerciseId: 'back-squat', reps: 8, loadKg: 40 };

async function waitForSavedClips(page: Page) {
  await getText(page, 'Week 1 · Today').click();
  await expect(getText(page, 'Videos saved')).toBeVisible();
}

test('the first set takes two taps from Today, and each further set one', async ({
  openPhone,
  coach,
  member,
}) => {
  await assignWorkout(coach, member, { items: [{ sets: 2 }, { exerciseId: 'deadlift', sets: 1 }] });
  const page = await openPhone(member);

  for (const target of [
    getButton(page, 'Start'),
    getSetCheckbox(page, 1),
    getSetCheckbox(page, 2),
    getSetCheckbox(page, 1, 'Deadlift'),
  ]) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.tap();
  }

  await expect(page.getByRole('progressbar', { name: 'Workout progress' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
});

test('a workout logged offline from launch survives a restart and syncs once', async ({
  openPhone,
  coach,
  member,
}) => {
  await assignWorkout(coach, member);
  const page = await openPhone(member);
  await waitForSavedClips(page);

  await test.step('logs it offline, with its clip', async () => {
    await goOffline(page);
    await restartApp(page);
    await getButton(page, 'Start').click();
    await expect
      .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.videoWidth))
      .toBeGreaterThan(0);
    for (const setNumber of [1, 2, 3]) await getSetCheckbox(page, setNumber).click();
    await saveWorkout(page);
    await expect(getText(page, 'First workout')).toBeVisible();
  });

  await test.step('keeps it pending until the connection returns', async () => {
    await restartApp(page);
    await expect(getButton(page, /Done today.*Pending/)).toBeVisible();
    await goOnline(page);
    await expect(getText(page, 'Pending')).toBeHidden();
  });

  const logs = await fetchRecords(member, 'workoutLogs');
  expect(logs).toMatchObject([{ sets: [PRESCRIBED_SET, PRESCRIBED_SET, PRESCRIBED_SET] }]);

  await test.step('shows it on a second device', async () => {
    await expect(getButton(await openPhone(member), /Done today.*3 sets/)).toBeVisible();
  });

  await test.step('shows it to the coach', async () => {
    const coachPage = await openPhone(coach);
    await coachPage.goto(`/clients/${member.id}/workout-log/${logs[0].id}?date=${logs[0].date}`);
    await expect(getText(coachPage, '8 × 40 kg')).toHaveCount(3);
  });
});

test('the workout resumes at set 4 after a restart and after going back', async ({
  openPhone,
  coach,
  member,
}) => {
  await assignWorkout(coach, member, { items: [{ sets: 5, restSec: 0 }] });
  const page = await openPhone(member);
  await getButton(page, 'Start').click();
  for (const setNumber of [1, 2, 3]) await getButton(page, `Complete set ${setNumber}`).click();

  for (const leaveLogger of [() => restartApp(page), () => page.goBack()]) {
    await leaveLogger();
    await getButton(page, 'Resume').click();
    await expect(getButton(page, 'Complete set 4')).toBeVisible();
  }
});

test('the cached plan opens and logging works while requests never answer', async ({
  openPhone,
  coach,
  member,
  server,
}) => {
  await assignWorkout(coach, member);
  const page = await openPhone(member);
  await waitForSavedClips(page);
  await page.route(`${server.url}/**`, () => undefined);
  await restartApp(page);

  await openTab(page, 'Plan');
  await getButton(page, /Legs/).click();
  await getButton(page, 'Start workout').click();
  await getSetCheckbox(page, 1).click();
  await saveWorkout(page);
  await getButton(page, 'Done').click();

  await expect(getButton(page, /Done today.*Pending/)).toBeVisible();
});

test('a 45 lb bar in an unplanned workout reads 45 lb on another device', async ({
  openPhone,
  member,
}) => {
  await member.api.patch('/me', { units: 'imperial' });
  const page = await openPhone(member);
  await openTab(page, 'Plan');
  await getButton(page, 'Log a workout').click();
  await getButton(page, 'Add exercise').click();
  await page.getByRole('checkbox', { name: 'Back squat' }).click();
  await getButton(page, 'Add 1 exercise').click();
  await getField(page, 'Back squat, set 1 reps').fill('10');
  await getField(page, 'Back squat, set 1 load').fill('45');
  await getSetCheckbox(page, 1).click();
  await saveWorkout(page);

  const secondPage = await openPhone(member);
  await getButton(secondPage, /Done today/).click();

  await expect(getText(secondPage, '10 × 45 lb')).toBeVisible();
});

test('a workout moved to tomorrow leaves a rest day', async ({ openPhone, coach, member }) => {
  await assignWorkout(coach, member);
  const page = await openPhone(member);
  await getText(page, 'Week 1 · Today').click();

  await getButton(page, 'Move or skip').click();
  await getButton(page, 'Move to another day').click();
  await page.locator('input[type=date]').fill(addDays(getToday(), 1));
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Rest day.*Next: Legs · Tomorrow/)).toBeVisible();
});

test('correcting a log lowers the best and keeps its badge', async ({ openPhone, member }) => {
  await pushMutations(member, [
    createMutation('workoutLogs', { sets: [{ ...PRESCRIBED_SET, reps: 10, loadKg: 60 }] }),
    createMutation('workoutLogs', { date: getToday(), sets: [{ ...PRESCRIBED_SET, loadKg: 75 }] }),
  ]);
  const page = await openPhone(member);

  await getButton(page, /Done today/).click();
  await getButton(page, 'Edit workout').click();
  await getField(page, 'Back squat, set 1 load').fill('57');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /8 × 57 kg.*Personal best/)).toBeVisible();
  await expect.poll(() => fetchRecords(member, 'personalBests')).toMatchObject([{ best1RmKg: 80 }]);
});

test('the celebration opens the chat with the workout attached', async ({
  openPhone,
  coach,
  member,
}) => {
  await assignWorkout(coach, member);
  const page = await openPhone(member);
  await getButton(page, 'Start').click();
  await getSetCheckbox(page, 1).click();
  await saveWorkout(page);

  await getButton(page, 'Tell Dana how it went').click();

  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();
  await expect(getText(page, /Legs/)).toBeVisible();
});
