import { eq } from 'drizzle-orm';

import { addDays } from '@core/common/dates';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import { users } from '@server/accounts/tables';

import { getToday } from '@/lib/clock';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getButton, getField, getText, goOffline, openTab } from '../support/phone';
import { addWorkout, getRadio, openPlan } from '../support/plans';

const SEEDED_COACH = getSeededLogin('dana', 'coach');

test('plan builder', async ({ openPhone }) => {
  const page = await openPhone(SEEDED_COACH);
  await openPlan(page, 'Strong Start');
  await captureScreen(page, 'plans/builder');

  await page.getByRole('button', { expanded: false }).first().click();
  await getField(page, 'Sets').fill('5');
  await captureScreen(page, 'plans/builder-exercise', { includesSmallPhone: true });

  await getButton(page, 'Repeat week').click();
  await getRadio(page, '12').click();
  await getRadio(page, '2.5 kg').click();
  await captureScreen(page, 'plans/repeat-week', { includesSmallPhone: true });

  await getButton(page, 'Close').click();
  await getButton(page, /^Copy or move/).click();
  await page.getByRole('checkbox', { name: 'Day 6' }).click();
  await captureScreen(page, 'plans/copy-day');

  await getButton(page, 'Close').click();
  await getButton(page, /^Plan length/).click();
  await getRadio(page, '6').click();
  await captureScreen(page, 'plans/shorten');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'plans/list');
});

test('first plan', async ({ openPhone, coach, member }) => {
  const page = await openPhone(coach);
  await page.goto(`/clients/${member.id}/plan`);
  await getText(page, 'No current plan').waitFor();
  await captureScreen(page, 'plans/client-empty');

  await getButton(page, 'Back').click();
  await openTab(page, 'Plans');
  await getText(page, 'Write your first plan').waitFor();
  await captureScreen(page, 'plans/list-empty');

  await getButton(page, 'New plan').click();
  await captureScreen(page, 'plans/builder-empty');

  await getField(page, 'Plan name').fill('Return to lifting after a long winter break');
  await addWorkout(page, 1, ['Romanian deadlift', 'High plank']);
  await getButton(page, /^Romanian deadlift/).click();
  await getButton(page, 'Add a note to this exercise').click();
  await getField(page, 'Note for this exercise').fill('Soft knees, long spine.');
  await getField(page, 'Load in kg').fill('600');
  await goOffline(page);
  await getButton(page, 'Save plan').click();
  await captureScreen(page, 'plans/builder-invalid-offline', { includesSmallPhone: true });
});

test("a client's plan", async ({ openPhone, server }) => {
  const [{ id }] = await server.context.database
    .select()
    .from(users)
    .where(eq(users.email, getSeededLogin('maya').email));
  const page = await openPhone(SEEDED_COACH);
  await page.goto(`/clients/${id}/plan`);
  await getText(page, 'Lower body strength').waitFor();
  await captureScreen(page, 'plans/client', { includesSmallPhone: true });

  await getButton(page, /Lower body strength/).click();
  await getButton(page, /^Goblet squat/).click();
  await captureScreen(page, 'plans/adjust-workout');

  await getButton(page, 'Close').click();
  await getButton(page, 'Assign another plan').click();
  await getText(page, 'Choose a plan').waitFor();
  await captureScreen(page, 'plans/assign-choose');

  await getButton(page, /^Strong at Home/).click();
  await getRadio(page, 'Next Monday').click();
  await captureScreen(page, 'plans/assign', { includesSmallPhone: true });

  await page.getByRole('checkbox', { name: 'Camille' }).click();
  await page.mouse.wheel(0, 120);
  await captureScreen(page, 'plans/assign-clients');
});

test('a plan that starts later', async ({ openPhone, coach, member }) => {
  const nextPlan = await saveTestPlan(coach, { title: 'Strong at Home' });
  await assignTestPlan(coach, await saveTestPlan(coach), member);
  await assignTestPlan(coach, nextPlan, member, addDays(getToday(), 14));
  const page = await openPhone(coach);
  await page.goto(`/clients/${member.id}/plan`);
  await getText(page, 'Before the new plan starts').waitFor();
  await captureScreen(page, 'plans/client-next-plan', { includesSmallPhone: true });
});
