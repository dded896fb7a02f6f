import type { Route } from '@playwright/test';

import { addDays, sortByDate } from '@core/common/dates';
import { createPlanItem, createPlanWorkout } from '@dev/testing/planFixtures';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import { createTestMember, fetchRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { expect, test } from './support/fixtures';
import {
  acceptNextConfirmation,
  getButton,
  getField,
  getText,
  goOffline,
  pickValue,
  restartApp,
} from './support/phone';
import { addWorkout, getRadio, openPlan, startPlan } from './support/plans';

test('five taps turn one week into a saved 12-week plan with rising loads', async ({
  openPhone,
  coach,
}) => {
  const page = await openPhone(coach);
  await startPlan(page, 'Twelve weeks');
  await addWorkout(page, 1, ['Back squat']);
  await getButton(page, /^Back squat/).click();
  await getField(page, 'Reps or rep range').fill('8-10');
  await getField(page, 'Load in kg').fill('40');

  await getButton(page, 'Repeat week').click();
  await getRadio(page, '12').click();
  await getRadio(page, '2.5 kg').click();
  await getButton(page, 'Repeat').click();
  await getButton(page, 'Save plan').click();

  await getText(page, 'Plan saved.').waitFor();
  const [{ id }] = (await coach.api.get('/plans')).data.items;
  const { plan } = (await coach.api.get(`/plans/${id}`)).data;
  expect(plan.workouts).toHaveLength(12);
  expect(plan.workouts[11]).toMatchObject({
    week: 12,
    items: [{ targetReps: 8, targetRepsMax: 10, targetLoadKg: 67.5 }],
  });
});

test('a draft written offline survives a restart', async ({ openPhone, coach }) => {
  await saveTestPlan(coach);
  const page = await openPhone(coach);
  await openPlan(page, 'Strong Start');
  await getButton(page, /^Back squat/).click();
  await goOffline(page);
  await getField(page, 'Sets').fill('5');

  await restartApp(page);
  await openPlan(page, 'Strong Start');

  await expect(getText(page, '5 × 8 · 40 kg')).toBeVisible();
});

test('a copied day reaches the client only after saving', async ({ openPhone, coach, member }) => {
  await assignTestPlan(coach, await saveTestPlan(coach), member);
  const page = await openPhone(coach);
  await openPlan(page, 'Strong Start');
  await getButton(page, 'Copy or move day 1').click();
  await page.getByRole('checkbox', { name: 'Day 4' }).click();
  await getButton(page, 'Copy').click();
  await getText(page, '1 client gets these changes only when you save.').waitFor();
  expect(await fetchRecords(member, 'scheduledWorkouts')).toHaveLength(2);

  await getButton(page, 'Save plan').click();

  await getButton(page, 'Assign').waitFor();
  expect(await fetchRecords(member, 'scheduledWorkouts')).toHaveLength(3);
});

test('a draft replaces a newer version once the coach confirms', async ({ openPhone, coach }) => {
  const { id } = await saveTestPlan(coach);
  const page = await openPhone(coach);
  await openPlan(page, 'Strong Start');
  await getField(page, 'Plan name').fill('From this phone');
  await saveTestPlan(coach, { id, title: 'From another phone' });

  acceptNextConfirmation(page);
  await getButton(page, 'Save plan').click();

  await getText(page, 'Plan saved.').waitFor();
  expect((await coach.api.get(`/plans/${id}`)).data.plan.title).toBe('From this phone');
});

test('dragging a handle reorders the exercises', async ({ openPhone, coach }) => {
  const items = [createPlanItem(), createPlanItem({ exerciseId: 'deadlift' })];
  await saveTestPlan(coach, { workouts: [createPlanWorkout({ items })] });
  const page = await openPhone(coach);
  await openPlan(page, 'Strong Start');
  const handles = page.getByTestId('drag-handle');
  const target = (await handles.last().boundingBox())!;

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 10 });
  await page.mouse.up();

  await expect(getText(page, /^(Back squat|Deadlift)$/)).toHaveText(['Deadlift', 'Back squat']);
});

test('deleting a duplicate leaves the original', async ({ openPhone, coach }) => {
  await saveTestPlan(coach);
  const page = await openPhone(coach);
  await openPlan(page, 'Strong Start');
  await getButton(page, 'More options').click();
  await getButton(page, 'Duplicate plan').click();
  await expect(getField(page, 'Plan name')).toHaveValue('Strong Start (copy)');

  acceptNextConfirmation(page);
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete plan').click();

  await getText(page, 'Coach · 1 plan').waitFor();
  await expect(getText(page, /^Strong Start/)).toHaveText(['Strong Start']);
});

test('one plan is assigned to two clients on a chosen date', async ({
  openPhone,
  server,
  coach,
  member,
}) => {
  const otherMember = await createTestMember(server, { coachId: coach.id, name: 'Jo Olsen' });
  await saveTestPlan(coach);
  const startDate = addDays(getToday(), 10);
  const page = await openPhone(coach);
  await page.goto(`/clients/${member.id}/plan`);

  await getButton(page, 'Assign a plan').click();
  await getButton(page, /^Strong Start/).click();
  await pickValue(page, 'Start date', startDate);
  await page.getByRole('checkbox', { name: 'Jo Olsen' }).click();
  await getButton(page, /^Assign to/).click();

  await getButton(page, 'Cancel plan').waitFor();
  expect(await fetchRecords(member, 'planAssignments')).toMatchObject([{ startDate }]);
  expect(await fetchRecords(otherMember, 'planAssignments')).toMatchObject([{ startDate }]);
});

test('one tap selects every client without a plan', async ({
  openPhone,
  server,
  coach,
  member,
}) => {
  for (const name of ['Jo Olsen', 'Priya Nair'])
    await createTestMember(server, { coachId: coach.id, name });
  await assignTestPlan(coach, await saveTestPlan(coach), member);
  const page = await openPhone(coach);
  await openPlan(page, 'Strong Start');
  await getButton(page, 'Assign').click();

  await getButton(page, 'Select 2 without a plan').click();

  await expect(getButton(page, 'Assign to Jo and Priya')).toBeEnabled();
});

test('an assignment that finishes after she went back leaves the builder open', async ({
  openPhone,
  server,
  coach,
  member,
}) => {
  await saveTestPlan(coach);
  const page = await openPhone(coach);
  const pendingRoutes: Route[] = [];
  await page.route(`${server.url}/plans/*/assignments`, (route) => pendingRoutes.push(route));
  await openPlan(page, 'Strong Start');
  await getButton(page, 'Assign').click();
  await page.getByRole('checkbox', { name: member.name }).click();
  await getButton(page, 'Assign to Maya').click();
  await expect.poll(() => pendingRoutes.length).toBe(1);

  await getButton(page, 'Back').click();
  await pendingRoutes[0].continue();

  await getText(page, 'Plan assigned.').waitFor();
  await expect(getField(page, 'Plan name')).toBeVisible();
});

test("adjusting a client's workout changes that workout only", async ({
  openPhone,
  coach,
  member,
}) => {
  await assignTestPlan(coach, await saveTestPlan(coach), member, addDays(getToday(), 1));
  const page = await openPhone(coach);
  await page.goto(`/clients/${member.id}/plan`);

  await getButton(page, /Legs/).click();
  await getButton(page, /^Back squat/).click();
  await getField(page, 'Load in kg').fill('30');
  await getButton(page, 'Save').click();

  await getText(page, 'Adjusted for her').waitFor();
  const workouts = sortByDate(await fetchRecords(member, 'scheduledWorkouts'));
  expect(workouts.map(({ items }) => items[0].targetLoadKg)).toEqual([30, 40]);
});

test("cancelling a client's plan removes her upcoming workouts", async ({
  openPhone,
  coach,
  member,
}) => {
  await assignTestPlan(coach, await saveTestPlan(coach), member, addDays(getToday(), 1));
  const page = await openPhone(coach);
  await page.goto(`/clients/${member.id}/plan`);

  acceptNextConfirmation(page);
  await getButton(page, 'Cancel plan').click();

  await getText(page, 'No current plan').waitFor();
  expect(await fetchRecords(member, 'scheduledWorkouts')).toEqual([]);
});
