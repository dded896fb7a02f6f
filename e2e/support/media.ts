import type { Page } from '@playwright/test';

import { createTestImage } from '@dev/testing/testImages';

import { getButton } from './phone';

/** Picks an image from the library. The image source sheet must be open. */
export async function choosePhoto(page: Page, image?: Buffer) {
  const buffer = image ?? (await createTestImage());
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
