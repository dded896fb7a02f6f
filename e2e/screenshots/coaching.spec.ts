import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { getClientRow, openClient } from '../support/coaching';
import { test } from '../support/fixtures';
import { getButton, getText, goOffline, openTab } from '../support/phone';

const COACH_LOGIN = getSeededLogin('dana', 'coach');

function scrollToText(page, text) {
  return getText(page, text).evaluate((element) => element.scrollIntoView());
}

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

  await scrollToText(page, 'Latest workout');
  await captureScreen(page, 'coaching/overview-activity');

  await scrollToText(page, 'Her program');
  await captureScreen(page, 'coaching/overview-program');

  for (const title of ['Habits', 'Goals']) {
    await getButton(page, new RegExp(`^${title}`)).click();
    await captureScreen(page, `coaching/${title.toLowerCase()}`);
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

test('no clients', async ({ openPhone, coach }) => {
  const page = await openPhone(coach);
  await getText(page, 'No clients yet').waitFor();
  await captureScreen(page, 'coaching/clients-empty');
});
