import { expect, type Page } from '@playwright/test';

import { createTestImage } from '@dev/testing/testImages';

import { getButton } from './phone';

/** Picks an image from the library. The image source sheet must be open. */
export async function choosePhoto(page: Page, image?: Buffer) {
  const buffer = image ?? (await createTestImage());
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Waits until the first image named `name` has been decoded. */
export async function expectImageLoaded(page: Page, name: RegExp) {
  const image = page.getByRole('img', { name }).locator('img').first();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

export async function addProgressPhoto(page: Page, poseLabel: string) {
  await getButton(page, 'Add photos').click();
  await getButton(page, `Add photo: ${poseLabel}`).click();
  await choosePhoto(page);
  await getButton(page, `Remove photo: ${poseLabel}`).waitFor();
  await getButton(page, 'Save').click();
}
