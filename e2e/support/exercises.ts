import { expect, type Page } from '@playwright/test';

export const CLIP_URL_PATTERN = '**/exercise-files/**/*.mp4';

export async function expectClipToPlay(page: Page) {
  const video = page.locator('video').filter({ visible: true });
  await expect
    .poll(() => video.evaluate(({ currentTime }: HTMLVideoElement) => currentTime))
    .toBeGreaterThan(0);
}
