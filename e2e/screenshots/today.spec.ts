import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getButton, getText, goOffline } from '../support/phone';
import { denyNotifications } from '../support/reminders';

test('Today with history', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await getText(page, 'Next reminder').waitFor();
  await captureScreen(page, 'today/top', { includesSmallPhone: true });

  await goOffline(page);
  await captureScreen(page, 'today/bottom-offline', {
    scrollTarget: getText(page, 'Next reminder'),
  });
});

test('Today with a due reminder', async ({ openPhone, member }) => {
  await member.api.patch('/me', {
    measurementReminderTime: '00:00',
    measurementReminderWeekday: new Date().getDay() || 7,
  });
  const page = await openPhone(member, { preparePage: denyNotifications });
  await getButton(page, 'Open').waitFor();
  await captureScreen(page, 'today/notifications-denied');
});

test('Today on a new device', async ({ openPhone, member }) => {
  const heldRequests = [];
  const page = await openPhone(member, {
    preparePage: (page) => page.route('**/records?*', (route) => heldRequests.push(route)),
  });
  await captureScreen(page, 'today/loading');

  await page.route('**/records?*', (route) => route.abort());
  await heldRequests[0].abort();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'today/first-sync-failed');
});

test('a rejected entry', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  const rejection = { id: '', status: 'rejected', error: { code: 'future_date', message: '' } };
  await page.route('**/sync/push', (route) => route.fulfill({ json: { results: [rejection] } }));
  await getButton(page, 'Weigh in').click();
  await page.getByRole('textbox').first().fill('65');
  await getButton(page, 'Save').click();
  await getButton(page, 'Review').waitFor();
  await captureScreen(page, 'today/rejected-entry');

  await getButton(page, 'Review').click();
  await captureScreen(page, 'today/rejected-entry-review');

  await page.unroute('**/sync/push');
  await getButton(page, 'Retry').click();
  await getText(page, 'Nothing needs your attention').waitFor();
  await captureScreen(page, 'today/rejected-entry-resolved');
});
