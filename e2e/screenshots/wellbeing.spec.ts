import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { createTestMember, pushMutations } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { openClient } from '../support/coaching';
import { test } from '../support/fixtures';
import { getButton, getText, goOffline } from '../support/phone';

test('intake', async ({ openPhone, server }) => {
  const page = await openPhone(await createTestMember(server));
  await getButton(page, 'Tell your coach about you').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'wellbeing/intake-invalid');

  await page.getByRole('radio', { name: 'Some experience' }).click();
  for (const name of ['Dumbbell', 'Mon', 'Thu']) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'wellbeing/intake', { includesSmallPhone: true });

  await page.getByRole('radio', { name: 'Pregnant' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit your answers').click();
  await captureScreen(page, 'wellbeing/intake-pregnant', {
    scrollTarget: getButton(page, 'Clear stage'),
  });
});

test('check-in and pause', async ({ openPhone, member }) => {
  await pushMutations(member, [
    createMutation('pauses', { startDate: '2024-12-23', endDate: '2025-01-02', reason: 'other' }),
  ]);
  const page = await openPhone(member);
  await captureScreen(page, 'wellbeing/today', {
    scrollTarget: getButton(page, /^Weekly check-in/),
  });

  await getButton(page, /^Weekly check-in/).click();
  for (const name of ['Energy 4', 'Sleep 3', 'Stress 2'])
    await page.getByRole('radio', { name }).click();
  await getButton(page, 'Send to coach').click();
  await captureScreen(page, 'wellbeing/check-in', {
    scrollTarget: page.getByRole('alert'),
    includesSmallPhone: true,
  });

  await page.getByRole('radio', { name: 'Soreness 1' }).click();
  await getButton(page, 'Send to coach').click();
  await getButton(page, 'Settings').click();
  await getButton(page, /pause/i).click();
  await captureScreen(page, 'wellbeing/pause-none');

  await getButton(page, 'Take a pause').click();
  await captureScreen(page, 'wellbeing/pause-form');

  await getButton(page, 'Save').click();
  await getButton(page, 'Resume today').waitFor();
  await captureScreen(page, 'wellbeing/pause', { includesSmallPhone: true });

  await page.goto('/today');
  await getButton(page, 'Resume').waitFor();
  await captureScreen(page, 'wellbeing/today-paused');

  await page.goto('/cycle');
  await getButton(page, 'Turn on cycle log').waitFor();
  await captureScreen(page, 'wellbeing/cycle-off');
});

test('cycle log and coach access', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await getButton(page, /^Cycle log/).click();
  await captureScreen(page, 'wellbeing/cycle', { includesSmallPhone: true });

  await getButton(page, 'Only you can see this').click();
  await captureScreen(page, 'wellbeing/coach-access', { includesSmallPhone: true });

  await goOffline(page);
  await getText(page, 'Connect to change what you share.').waitFor();
  await captureScreen(page, 'wellbeing/coach-access-offline');
});

test('check-in trend', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('dana', 'coach'));
  await page.getByRole('searchbox').fill('maya');
  await openClient(page, 'Maya Torres');
  await getButton(page, 'Trend').click();
  await page.getByRole('img', { name: 'Energy, oldest first' }).waitFor();
  await captureScreen(page, 'wellbeing/check-in-trend', { includesSmallPhone: true });
});

test("a client's intake and shared cycle log", async ({ openPhone, coach, member }) => {
  await member.api.patch('/me', { isCycleLogEnabled: true, isCycleSharedWithCoach: true });
  await pushMutations(member, [
    createMutation('intakes', { lifeStage: 'perimenopause', injuries: 'Left knee, on stairs' }),
    createMutation('cycleEntries', {
      date: addDays(getToday(), -1),
      symptoms: ['cramps', 'breastTenderness'],
    }),
  ]);
  const page = await openPhone(coach);
  await openClient(page, member.name);
  await captureScreen(page, 'wellbeing/client', {
    scrollTarget: getText(page, 'Period day'),
    includesSmallPhone: true,
  });

  await page.goto(`/clients/${member.id}/check-ins`);
  await getText(page, 'No check-ins yet').waitFor();
  await captureScreen(page, 'wellbeing/check-ins-empty');
});
