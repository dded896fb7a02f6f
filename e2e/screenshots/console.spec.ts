import type { Page } from '@playwright/test';

import { createTestAdmin, createTestCoach, createTestMember } from '@dev/testing/testUsers';
import { coachReports } from '@server/community/tables';

import { auditAccessibility, getSeededLogin, saveScreenshot } from '../support/captureScreen';
import {
  chooseVideo,
  clickButton,
  getRow,
  LAPTOP_VIEWPORT,
  openSection,
  submitDialog,
  test,
} from '../support/console';
import { expect } from '../support/fixtures';
import { getButton, getField, signIn } from '../support/phone';

const NARROW_VIEWPORT = { width: 360, height: 780 };
const ADMIN_LOGIN = getSeededLogin('admin', 'admin');

const VARIANTS = [
  { suffix: 'small', viewport: NARROW_VIEWPORT, colorScheme: 'light' },
  { suffix: 'dark', viewport: LAPTOP_VIEWPORT, colorScheme: 'dark' },
  { suffix: 'light', viewport: LAPTOP_VIEWPORT, colorScheme: 'light' },
] as const;

test.use({ deviceScaleFactor: 1 });

/** Saves each variant, and checks it for accessibility violations and horizontal overflow. */
async function captureConsole(page: Page, name: string) {
  for (const { suffix, viewport, colorScheme } of VARIANTS) {
    const fileName = `console-${name}.${suffix}`;
    await page.setViewportSize(viewport);
    await saveScreenshot(page, fileName, colorScheme);
    const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(contentWidth, `width of ${fileName}`).toBe(viewport.width);
    await auditAccessibility(page, fileName);
  }
}

test('sign-in and account', async ({ openConsole }) => {
  const page = await openConsole();
  await captureConsole(page, 'sign-in');

  await signIn(page, ADMIN_LOGIN);
  await openSection(page, 'Account');
  await captureConsole(page, 'account');
  await clickButton(page, 'Change password');
  await clickButton(page, 'Save');
  await captureConsole(page, 'password-invalid');

  await page.goto('/console/unknown');
  await captureConsole(page, 'not-found');

  await page.goto('/console/forgot-password');
  await captureConsole(page, 'forgot-password');

  await page.goto('/console/reset-password#expired');
  await getField(page, 'New password').fill('replacement-password');
  await getField(page, 'New password again').fill('replacement-password');
  await clickButton(page, 'Save and sign in');
  await expect(page.getByRole('alert')).toContainText('This link has expired');
  await captureConsole(page, 'reset-password-expired');
});

test('an empty server', async ({ emptyServer, openConsole }) => {
  const page = await openConsole(await createTestAdmin(emptyServer), emptyServer);
  for (const section of ['Members', 'Coaches', 'Groups', 'Reports']) {
    await openSection(page, section);
    await page.getByRole('heading', { name: /^No / }).waitFor();
    await captureConsole(page, `${section.toLowerCase()}-empty`);
  }
});

test('members and coaches', async ({ server, openConsole }) => {
  const { name } = await createTestMember(server, {
    name: 'Alexandria Featherstonehaugh-Cholmondeley',
    email: 'alexandria.featherstonehaugh-cholmondeley@example.com',
  });
  const page = await openConsole(ADMIN_LOGIN);
  await clickButton(getRow(page, name), 'Suspend');
  await captureConsole(page, 'suspend');
  await submitDialog(page, 'Suspend');

  await openSection(page, 'Coaches');
  await clickButton(page, 'Add coach');
  await getField(page, 'Email').fill('imani@');
  await clickButton(page, 'Send invitation');
  await captureConsole(page, 'coach-invalid');
  await getField(page, 'Name').fill('Imani Cole');
  await getField(page, 'Email').fill('imani.cole@example.com');
  await submitDialog(page, 'Send invitation');
  await captureConsole(page, 'coaches');

  await clickButton(getRow(page, 'dana@example.com'), 'Deactivate');
  await captureConsole(page, 'deactivate');
  await clickButton(page, 'Cancel');

  await openSection(page, 'Members');
  await captureConsole(page, 'members');
  await getButton(page, 'Assign coach').first().click();
  await page.getByRole('radio', { name: 'Imani Cole' }).check();
  await captureConsole(page, 'assign');
});

test('loading, error and empty states', async ({ openConsole }) => {
  const page = await openConsole(ADMIN_LOGIN);
  await page.getByRole('searchbox').fill('Zzyzx');
  await expect(getButton(page, 'Show all')).toBeVisible();
  await captureConsole(page, 'members-no-match');

  await page.route('**/admin/groups', () => undefined);
  await openSection(page, 'Groups');
  await captureConsole(page, 'loading');

  await page.context().setOffline(true);
  await openSection(page, 'Reports');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureConsole(page, 'error');
});

test('exercises', async ({ openConsole }) => {
  const page = await openConsole(ADMIN_LOGIN);
  await openSection(page, 'Exercises');
  await expect(page.getByRole('article', { name: 'Back squat' })).toBeVisible();
  await captureConsole(page, 'exercises');

  await clickButton(page.getByRole('article', { name: 'Back squat' }), 'Edit');
  await expect(getButton(page, 'Use video frame')).toBeEnabled();
  await captureConsole(page, 'exercise-edit');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Add exercise');
  await chooseVideo(page, 'hevc.mp4');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'exercise-refused');
  await chooseVideo(page, 'h264-aac.mp4');
  await page.getByAltText('Thumbnail preview').waitFor();
  await captureConsole(page, 'exercise-uploaded');

  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });
  await chooseVideo(page, {
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.alloc(2_000_000),
  });
  await expect(page.getByRole('progressbar', { name: /Uploading [1-9]/ })).toBeVisible();
  await captureConsole(page, 'exercise-uploading');
});

test('groups and reports', async ({ server, openConsole }) => {
  const coach = await createTestCoach(server, {
    name: 'Carla Webb',
    email: 'carla.webb@example.com',
  });
  const member = await createTestMember(server, {
    name: 'Tess Malone',
    email: 'tess.malone@example.com',
    coachId: coach.id,
  });
  await server.context.database.insert(coachReports).values({
    reporterId: member.id,
    coachId: coach.id,
    reason:
      "I told her twice that lunges hurt my knee, and they're still in my plan. I haven't had a reply in nine days.",
  });
  const page = await openConsole(ADMIN_LOGIN);
  await openSection(page, 'Reports');
  await expect(page.getByRole('article', { name: 'Carla Webb' })).toBeVisible();
  await captureConsole(page, 'reports');
  await clickButton(page.getByRole('article', { name: 'Carla Webb' }), 'Mark resolved');
  await expect(page.getByRole('article', { name: 'Carla Webb' })).toBeHidden();

  await openSection(page, 'Groups');
  await clickButton(page, 'Add group');
  await getField(page, 'Name').fill('Lunchtime lifters');
  await getField(page, /^Description/).fill('Short sessions that fit between two meetings.');
  await page.getByRole('combobox', { name: 'Coach' }).selectOption({ label: 'Carla Webb' });
  await captureConsole(page, 'group-add');
  await submitDialog(page, 'Save');
  await captureConsole(page, 'groups');
  await clickButton(getRow(page, 'Lunchtime lifters'), 'Delete');
  await captureConsole(page, 'group-delete');
  await submitDialog(page, 'Delete');
});
