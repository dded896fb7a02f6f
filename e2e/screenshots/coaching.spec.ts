import { createMutation } from '@dev/testing/fixtures';
import { createTestMember, pushMutations } from '@dev/testing/testUsers';
import { assignCoach } from '@server/admin/assignCoach';

import { getToday } from '@/lib/clock';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { getClientRow, openClient } from '../support/coaching';
import { test } from '../support/fixtures';
import { getButton, getText, goOffline, openTab } from '../support/phone';

const COACH_LOGIN = getSeededLogin('dana', 'coach');

test('client list', async ({ openPhone }) => {
  const page = await openPhone(COACH_LOGIN);
  await getClientRow(page, 'Aisha Khan').waitFor();
  await captureScreen(page, 'coaching/clients', { includesSmallPhone: true });

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'coaching/clients-on-track');

  await page.getByRole('searchbox').fill('nobody');
  await captureScreen(page, 'coaching/clients-no-match');

  await page.getByRole('searchbox').fill('sade');
  await openClient(page, 'Sade Okoro');
  await captureScreen(page, 'coaching/overview-new-client');

  await getButton(page, 'Assign').click();
  await getButton(page, /^Strong at Home/).click();
  await getText(page, /^Injuries: /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'coaching/assign-with-intake');

  await page.goto('/clients');
  await page.getByRole('searchbox').fill('aisha');
  await openClient(page, 'Aisha Khan');
  await captureScreen(page, 'coaching/overview-attention', { includesSmallPhone: true });

  await getButton(page, 'View').click();
  await getButton(page, 'Reply').waitFor();
  await captureScreen(page, 'coaching/workout-log');
});

test('client detail', async ({ openPhone }) => {
  const page = await openPhone(COACH_LOGIN);
  await page.getByRole('searchbox').fill('maya');
  await openClient(page, 'Maya Torres');
  await captureScreen(page, 'coaching/overview', { includesSmallPhone: true });

  await captureScreen(page, 'coaching/overview-activity', {
    scrollTarget: getText(page, 'Latest workout'),
  });

  await captureScreen(page, 'coaching/overview-program', {
    scrollTarget: getText(page, 'Her program'),
  });

  for (const [title, noun] of [
    ['Habits', 'habit'],
    ['Goals', 'goal'],
  ]) {
    await getButton(page, new RegExp(`^${title}`)).click();
    await captureScreen(page, `coaching/${noun}s`);
    await getButton(page, `Add ${noun}`).click();
    await getButton(page, 'Save').waitFor();
    await captureScreen(page, `coaching/add-${noun}`);
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
  }

  for (const tab of ['Logs', 'Body', 'Photos']) {
    await openTab(page, tab);
    await captureScreen(page, `coaching/${tab.toLowerCase()}`);
  }

  await goOffline(page);
  await openTab(page, 'Body');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'coaching/offline');
});

test('a client with a long name', async ({ openPhone, server, coach }) => {
  const name = 'Małgorzata Featherstonehaugh-Villalobos';
  const member = await createTestMember(server, { name, coachId: coach.id });
  const page = await openPhone(coach);
  await page.goto(`/clients/${member.id}/check-ins`);
  await getText(page, 'No check-ins yet').waitFor();
  await captureScreen(page, 'coaching/check-ins-empty');

  const note = 'A busy week at work, and two short nights.';
  await pushMutations(member, [
    createMutation('checkIns', { date: getToday(), note }),
    createMutation('pauses', { startDate: getToday() }),
  ]);
  await getText(page, note).waitFor();
  await captureScreen(page, 'coaching/check-ins', { includesSmallPhone: true });

  await page.goto(`/clients/${member.id}/workout-log/deleted`);
  await getText(page, 'This workout is gone').waitFor();
  await captureScreen(page, 'coaching/workout-log-missing');

  await getButton(page, 'Back').click();
  await getClientRow(page, name).waitFor();
  await captureScreen(page, 'coaching/clients-long-name', { includesSmallPhone: true });

  await openClient(page, name);
  await captureScreen(page, 'coaching/overview-paused', { includesSmallPhone: true });

  await assignCoach(server.context, member.id, null);
  await getText(page, 'No longer your client').waitFor();
  await captureScreen(page, 'coaching/former-client');
});

test('no clients', async ({ openPhone, coach }) => {
  const page = await openPhone(coach);
  await getText(page, 'No clients yet').waitFor();
  await captureScreen(page, 'coaching/clients-empty');
});
