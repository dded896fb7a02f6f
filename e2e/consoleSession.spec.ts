import type { Page } from '@playwright/test';

import { getEmailedLink } from '@dev/testing/testServer';
import { endSessions } from '@server/accounts/sessions';

import { clickButton, openSection, submitDialog, test } from './support/console';
import { expect } from './support/fixtures';
import { getButton, getField, signIn } from './support/phone';

async function invalidateAccessToken(page: Page) {
  await page.evaluate((key) => {
    const session = JSON.parse(localStorage.getItem(key)!);
    localStorage.setItem(key, JSON.stringify({ ...session, accessToken: 'expired' }));
  }, 'sorrel.console.session');
}

test("refuses a coach's sign-in", async ({ coach, openConsole }) => {
  const page = await openConsole();

  await getField(page, 'Email').fill(coach.email);
  await getField(page, 'Password').fill(coach.password);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('The console is for admins.');
});

async function fillPasswordDialog(page: Page, currentPassword: string) {
  await openSection(page, 'Account');
  await clickButton(page, 'Change password');
  await getField(page, 'Current password').fill(currentPassword);
  await getField(page, 'New password').fill('replacement-password');
  await getField(page, 'New password again').fill('replacement-password');
}

for (const [currentPassword, expectedMessage] of [
  ['', 'This is required.'],
  ['incorrect-password', "That isn't your current password."],
]) {
  test(`refuses "${currentPassword}" as the current password`, async ({ admin, openConsole }) => {
    const page = await openConsole(admin);
    await fillPasswordDialog(page, currentPassword);

    await clickButton(page, 'Save');

    await expect(getField(page, 'Current password')).toHaveAccessibleDescription(expectedMessage);
  });
}

test('signs in with a changed password after signing out', async ({ admin, openConsole }) => {
  const page = await openConsole(admin);
  await fillPasswordDialog(page, admin.password);
  await submitDialog(page, 'Save');

  await clickButton(page, 'Sign out');
  await signIn(page, { email: admin.email, password: 'replacement-password' });

  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
});

test('resets a forgotten password through an emailed link', async ({
  server,
  admin,
  openConsole,
}) => {
  const page = await openConsole();
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByRole('heading', { name: 'Reset your password' }).waitFor();
  await getField(page, 'Email').fill(admin.email);
  await clickButton(page, 'Email me a link');
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();

  await page.goto(getEmailedLink(server, admin.email).href);
  await getField(page, 'New password').fill('replacement-password');
  await getField(page, 'New password again').fill('replacement-password');
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: 'Members', level: 1 })).toBeVisible();
  const credentials = { email: admin.email, password: 'replacement-password' };
  expect((await server.api.post('/auth/login', credentials)).status).toBe(200);
});

test('shares one token refresh between concurrent requests', async ({
  admin,
  member,
  openConsole,
}) => {
  const page = await openConsole(admin);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await invalidateAccessToken(page);
  await page.reload();
  await page.getByRole('searchbox').fill(member.email);

  await expect(page.getByText(member.email)).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('keeps the session when a token refresh fails on the network', async ({
  admin,
  openConsole,
}) => {
  const page = await openConsole(admin);
  await openSection(page, 'Exercises');
  await page.route('**/auth/refresh', (route) => route.abort());
  await invalidateAccessToken(page);
  await page.reload();
  await expect(page.getByText("We can't reach Sorrel.")).toBeVisible();

  await page.unrouteAll();
  await clickButton(page, 'Retry');

  await expect(page.getByRole('article', { name: 'Back squat' })).toBeVisible();
});

test('shows the sign-in page after the session is revoked', async ({
  server,
  admin,
  openConsole,
}) => {
  const page = await openConsole(admin);

  await endSessions(server.context, { userId: admin.id });
  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
