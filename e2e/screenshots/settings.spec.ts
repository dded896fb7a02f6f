import { createTestMember } from '@dev/testing/testUsers';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/phone';
import { denyNotifications } from '../support/reminders';

test("a member's settings", async ({ openPhone, server }) => {
  const member = await createTestMember(server, {
    name: 'Alexandria Montgomery-Okonkwo',
    email: 'alexandria@example.com',
    isEmailVerified: false,
    measurementReminderTime: '08:00',
    isWeightHidden: true,
  });
  const page = await openPhone(member, { preparePage: denyNotifications });
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings/index', { includesSmallPhone: true });

  for (const [rowName, fileName] of [
    ['Edit profile', 'profile'],
    ['Privacy', 'privacy'],
    ['Delete account', 'delete-account'],
  ]) {
    await getButton(page, rowName).click();
    await captureScreen(page, `settings/${fileName}`);
    await getButton(page, /^(Back|Close)$/).click();
  }

  await captureScreen(page, 'settings/bottom', { scrollTarget: getButton(page, 'Sign out') });

  await getButton(page, 'Reminders').click();
  await captureScreen(page, 'settings/reminders', { includesSmallPhone: true });
  await captureScreen(page, 'settings/reminders-bottom', {
    includesSmallPhone: true,
    scrollTarget: getText(page, 'Email me about unread messages'),
  });
  await getButton(page, /^Measurement time/).click();
  await captureScreen(page, 'settings/time-picker');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('wrong-password');
  await getField(page, 'New password').fill('another-password');
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'settings/password-refused');

  await getButton(page, 'Forgot it? Email me a link').click();
  await getText(page, /^Check your email/).waitFor();
  await captureScreen(page, 'settings/toast');
});

test("a coach's settings", async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('dana', 'coach'));
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings/coach');
});

test("the server's pages", async ({ page, server }) => {
  await page.goto(`${server.url}/account/delete`);
  await captureScreen(page, 'pages/delete-account');
  await page.goto(`${server.url}/auth/link?code=example`);
  await captureScreen(page, 'pages/open-link');
});
