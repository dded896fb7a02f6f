import { createTestAdmin, createTestCoach, createTestMember } from '@dev/testing/testUsers';

import {
  chooseVideo,
  clickButton,
  getRow,
  inviteCoach,
  openSection,
  submitDialog,
  test,
} from './support/console';
import { expectClipToPlay } from './support/exercises';
import { expect } from './support/fixtures';
import { getButton, getField, getText, openTab } from './support/phone';

test("shows a new coach and plays an uploaded video in the member's app", async ({
  server,
  admin,
  openConsole,
  openPhone,
}) => {
  const member = await createTestMember(server, { name: 'Noor Haddad' });
  const phone = await openPhone(member);
  const page = await openConsole(admin);

  await test.step('the admin creates a coach', async () => {
    await openSection(page, 'Coaches');
    await inviteCoach(page, 'Imani Cole', 'imani@example.com');
    await expect(getRow(page, 'Imani Cole')).toContainText('Invited');
    expect(server.sentEmails.at(-1)).toMatchObject({
      to: 'imani@example.com',
      subject: 'Your Sorrel coach account is ready',
    });
  });

  await test.step('the admin assigns the waiting member', async () => {
    await openSection(page, 'Members');
    await expect(getRow(page, 'Noor Haddad')).toContainText('Waiting');
    await clickButton(getRow(page, 'Noor Haddad'), 'Assign coach');
    await page.getByRole('radio', { name: 'Imani Cole' }).check();
    await submitDialog(page, 'Assign');
    await expect(getRow(page, 'Noor Haddad')).toContainText('Imani Cole');
  });

  await test.step('the open app shows the coach', async () => {
    await openTab(phone, 'Chat');
    await expect(getText(phone, 'Imani Cole')).toBeVisible();
  });

  await test.step('the admin uploads a video', async () => {
    await phone.goto('/exercise/bird-dog');
    await openSection(page, 'Exercises');
    await clickButton(page.getByRole('article', { name: 'Bird dog' }), 'Edit');
    await chooseVideo(page, 'h264-aac.mp4');
    await expect(page.getByLabel('Video preview')).toHaveJSProperty('videoWidth', 64);
    await submitDialog(page, 'Save');
  });

  await test.step('the open app plays the video', async () => {
    await expect(phone.locator('video')).toHaveJSProperty('videoWidth', 64);
    await expectClipToPlay(phone);
  });
});

test("adds the first coach from a waiting member's row, and preselects her", async ({
  emptyServer,
  openConsole,
}) => {
  const { name } = await createTestMember(emptyServer);
  const page = await openConsole(await createTestAdmin(emptyServer), emptyServer);

  await inviteCoach(page, 'Imani Cole', 'imani@example.com');
  await clickButton(page, 'Assign coach');
  await submitDialog(page, 'Assign');

  await expect(getRow(page, name)).toContainText('Imani Cole');
});

test('updates the count of waiting members on navigation', async ({ emptyServer, openConsole }) => {
  await createTestMember(emptyServer);
  const page = await openConsole(await createTestAdmin(emptyServer), emptyServer);
  await page.getByRole('link', { name: 'Members 1 waiting' }).waitFor();
  await createTestMember(emptyServer);

  await openSection(page, 'Coaches');

  await expect(page.getByRole('link', { name: 'Members 2 waiting' })).toBeVisible();
});

test('adds a group with the chosen picture', async ({ admin, coach, member, openConsole }) => {
  const page = await openConsole(admin);
  await openSection(page, 'Groups');

  await clickButton(page, 'Add group');
  await getField(page, 'Name').fill('Core club');
  await page.getByRole('radio', { name: 'Plank' }).check();
  await page.getByRole('combobox', { name: 'Coach' }).selectOption(coach.id);
  await submitDialog(page, 'Save');

  expect((await member.api.get('/groups')).data.items).toMatchObject([
    { name: 'Core club', illustration: 'plank' },
  ]);
});

test("moves a coach's clients and deactivates her in one step", async ({
  server,
  admin,
  coach,
  member,
  openConsole,
}) => {
  await createTestCoach(server, { name: 'Ruth Adler' });
  const page = await openConsole(admin);
  await openSection(page, 'Coaches');

  await clickButton(getRow(page, coach.email), 'Deactivate');
  await page.getByRole('radio', { name: 'Ruth Adler' }).check();
  await submitDialog(page, 'Move and deactivate');

  await expect(getRow(page, coach.email)).toContainText('Deactivated');
  await getRow(page, 'Ruth Adler').getByRole('link', { name: '1 client' }).click();
  await expect(page.getByRole('rowheader')).toContainText([member.email]);
});

test('confirms before discarding typed text, and restores the keyboard focus', async ({
  admin,
  openConsole,
}) => {
  const page = await openConsole(admin);
  await openSection(page, 'Coaches');
  await getButton(page, 'Add coach').press('Enter');
  await page.keyboard.type('Imani Cole');

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Keep editing')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getField(page, 'Name')).toHaveValue('Imani Cole');

  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').press('Enter');
  await expect(getButton(page, 'Add coach')).toBeFocused();
});

test("confirms before the browser's Back button discards typed text", async ({
  admin,
  openConsole,
}) => {
  const page = await openConsole(admin);
  await openSection(page, 'Coaches');
  await clickButton(page, 'Add coach');
  await getField(page, 'Name').fill('Imani Cole');

  await page.evaluate(() => history.back());
  await clickButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'Members', level: 1 })).toBeVisible();
});

test('returns to the previous page when the last page becomes empty', async ({
  server,
  admin,
  openConsole,
}) => {
  for (let index = 0; index < 26; index++) await createTestMember(server, { name: 'Paige Turner' });
  const page = await openConsole(admin);
  await page.getByRole('radio', { name: 'Waiting' }).click();
  await clickButton(page, 'Next page');
  await expect(page.getByRole('rowheader')).toHaveCount(1);

  await clickButton(page, 'Suspend');
  await submitDialog(page, 'Suspend');

  await expect(page.getByRole('rowheader')).toHaveCount(25);
});
