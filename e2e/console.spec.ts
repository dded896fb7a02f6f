import { createTestCoach, createTestMember } from '@dev/testing/testUsers';

import {
  chooseVideo,
  clickButton,
  getRow,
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
    await clickButton(page, 'Add coach');
    await getField(page, 'Name').fill('Imani Cole');
    await getField(page, 'Email').fill('imani@example.com');
    await submitDialog(page, 'Send invitation');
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

test('adds an exercise after refusing unplayable and oversized videos', async ({
  admin,
  openConsole,
}) => {
  const page = await openConsole(admin);
  await openSection(page, 'Exercises');
  await clickButton(page, 'Add exercise');
  await getField(page, 'Name').fill('Sled push');
  await getField(page, 'Cue 2').fill('Drive through the floor');

  await chooseVideo(page, 'hevc.mp4');
  await expect(page.getByRole('alert')).toContainText("This video isn't H.264");

  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([new ArrayBuffer(51 * 1024 * 1024)], 'large.mp4'));
    return transfer;
  });
  await page.getByRole('group', { name: 'Video' }).dispatchEvent('drop', { dataTransfer });
  await expect(page.getByRole('alert')).toHaveText(
    'This file is 51 MB. A video can be up to 50 MB.',
  );

  await chooseVideo(page, 'h264-aac.mp4');
  await clickButton(page, 'Use video frame');
  await expect(page.getByAltText('Thumbnail preview')).toHaveJSProperty('naturalWidth', 64);
  await submitDialog(page, 'Save');

  await clickButton(page.getByRole('article', { name: 'Sled push' }), 'Edit');
  await expect(getField(page, 'Cue 1')).toHaveValue('Drive through the floor');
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

test('archives and restores an exercise', async ({ admin, openConsole }) => {
  const page = await openConsole(admin);
  await openSection(page, 'Exercises');
  await clickButton(page.getByRole('article', { name: 'Back squat' }), 'Archive');
  await submitDialog(page, 'Archive');

  await page.getByRole('radio', { name: 'Archived' }).check();
  await clickButton(page.getByRole('article', { name: 'Back squat' }), 'Restore');

  await expect(page.getByRole('status')).toHaveText('Back squat is back in the library.');
  await expect(page.getByRole('heading', { name: 'Nothing is archived' })).toBeVisible();
});
