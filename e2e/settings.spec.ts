import { getEmailedLink } from '@dev/testing/testServer';

import { expect, test } from './support/fixtures';
import {
  acceptNextConfirmation,
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openTab,
  pickValue,
  restartApp,
} from './support/phone';

async function openSettings(page, ...rowNames) {
  for (const name of ['Settings', ...rowNames]) await getButton(page, name).click();
}

async function fetchUser(member) {
  return (await member.api.get('/me')).data.user;
}

test('sends a profile edit that was made offline', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await goOffline(page);
  await openSettings(page, 'Edit profile');
  await getField(page, 'Name').fill('Maya Lind');
  await getButton(page, 'Save').click();

  await goOnline(page);

  await expect.poll(() => fetchUser(member)).toMatchObject({ name: 'Maya Lind' });
});

test('leaves an unedited height unconverted in imperial units', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await openSettings(page);
  await openTab(page, 'Imperial');
  await getButton(page, 'Edit profile').click();
  await getField(page, 'Name').fill('Maya Lind');

  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchUser(member))
    .toMatchObject({ name: 'Maya Lind', units: 'imperial', heightCm: 168 });
});

test('keeps typed text when she declines to discard it', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await openSettings(page, 'Edit profile');
  await getField(page, 'Name').fill('Maya Lind');

  page.once('dialog', (dialog) => dialog.dismiss());
  await getButton(page, 'Close').click();

  await expect(getField(page, 'Name')).toHaveValue('Maya Lind');
});

test('keeps the appearance across a restart', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await openSettings(page);
  await openTab(page, 'Dark');

  await restartApp(page);

  await expect(getText(page, /, Maya$/)).toHaveCSS('color', 'rgb(238, 242, 240)');
});

test('derives the reminder time from the workout time', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await openSettings(page, 'Reminders');

  await pickValue(page, 'I usually train at', '12:15');

  await expect(getText(page, '11:45, 30 min before')).toBeVisible();
});

test('warns about unsent items before signing out', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await goOffline(page);
  await openSettings(page);
  await openTab(page, 'Imperial');
  const messages = [];
  page.once('dialog', (dialog) => messages.push(dialog.message()));
  acceptNextConfirmation(page);

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();

  expect(messages).toEqual([expect.stringContaining("1 item hasn't been sent yet")]);
});

test('downloads the export', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  const download = page.waitForEvent('download');

  await openSettings(page, 'Privacy', /^Export my data/);

  expect((await download).suggestedFilename()).toMatch(/^sorrel-.*\.zip$/);
});

test('deletes the account and clears the phone', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  acceptNextConfirmation(page);

  await openSettings(page, 'Delete account', 'Delete my account');
  await getText(page, 'Your account is deleted.').waitFor();

  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('deletes an account on the web, through an emailed link', async ({ page, server, member }) => {
  await page.goto(`${server.url}/account/delete`);
  await getField(page, 'Email').fill(member.email);
  await getButton(page, 'Email me a link').click();
  await getText(page, 'Check your email').waitFor();
  await page.goto(getEmailedLink(server, member.email).href);

  await getButton(page, 'Delete my account').click();
  await getText(page, 'Your account is deleted').waitFor();

  expect((await member.api.get('/me')).status).toBe(401);
});
