import type { Page } from '@playwright/test';

import { chooseVideo, clickButton, openSection, submitDialog, test } from './support/console';
import { expect } from './support/fixtures';
import { getField } from './support/phone';

let page: Page;

test.beforeEach(async ({ admin, openConsole }) => {
  page = await openConsole(admin);
  await openSection(page, 'Exercises');
});

async function fillNewExercise(name: string) {
  await clickButton(page, 'Add exercise');
  await getField(page, 'Name').fill(name);
  await chooseVideo(page, 'h264-aac.mp4');
  await page.getByAltText('Thumbnail preview').waitFor();
}

test("takes a missing thumbnail from the video's first frame", async () => {
  await fillNewExercise('Sled row');

  await expect(page.getByAltText('Thumbnail preview')).toHaveJSProperty('naturalWidth', 64);
});

test("replaces a thumbnail with the video's current frame", async () => {
  await clickButton(page.getByRole('article', { name: 'Band curl' }), 'Edit');
  await chooseVideo(page, 'h264-aac.mp4');
  await expect(page.getByLabel('Video preview')).toHaveJSProperty('videoWidth', 64);

  await clickButton(page, 'Use video frame');

  await expect(page.getByAltText('Thumbnail preview')).toHaveJSProperty('naturalWidth', 64);
});

test('filters the library to a new exercise', async () => {
  await fillNewExercise('Sled push');

  await submitDialog(page, 'Save');

  await expect(page.getByRole('article')).toHaveAccessibleName('Sled push');
});

test('omits blank cues', async () => {
  await fillNewExercise('Sled drag');
  await getField(page, 'Cue 2').fill('Drive through the floor');

  await submitDialog(page, 'Save');

  await clickButton(page.getByRole('article', { name: 'Sled drag' }), 'Edit');
  await expect(getField(page, 'Cue 1')).toHaveValue('Drive through the floor');
});

test('refuses a video that some phones cannot play', async () => {
  await clickButton(page, 'Add exercise');

  await chooseVideo(page, 'hevc.mp4');

  await expect(page.getByRole('alert')).toContainText("This video isn't H.264");
});

test('refuses a dropped video over 50 MB', async () => {
  await clickButton(page, 'Add exercise');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([new ArrayBuffer(51 * 1024 * 1024)], 'large.mp4'));
    return transfer;
  });

  await page.getByRole('group', { name: 'Video' }).dispatchEvent('drop', { dataTransfer });

  await expect(page.getByRole('alert')).toHaveText(
    'This file is 51 MB. A video can be up to 50 MB.',
  );
});

test('archives and restores an exercise', async () => {
  await clickButton(page.getByRole('article', { name: 'Back squat' }), 'Archive');
  await submitDialog(page, 'Archive');

  await page.getByRole('radio', { name: 'Archived' }).check();
  await clickButton(page.getByRole('article', { name: 'Back squat' }), 'Restore');

  await expect(page.getByRole('status')).toHaveText('Back squat is back in the library.');
  await expect(page.getByRole('heading', { name: 'Nothing is archived' })).toBeVisible();
});
