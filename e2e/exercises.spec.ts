import type { Page } from '@playwright/test';

import { createScheduleMutations } from '@dev/testing/exerciseFixtures';
import { insertRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { CLIP_URL_PATTERN, expectClipToPlay } from './support/exercises';
import { expect, test } from './support/fixtures';
import { getButton, getText, goOffline, openTab, restartApp } from './support/phone';

function countCachedFiles(page: Page) {
  return page.evaluate(async () => (await (await caches.open('exercise-clips')).keys()).length);
}

test("loads a scheduled exercise's files with the network off from launch", async ({
  server,
  member,
  openPhone,
}) => {
  const page = await openPhone(member);
  await insertRecords(server, member.id, createScheduleMutations('goblet-squat', getToday()));
  await expect.poll(() => countCachedFiles(page)).toBe(2);
  await goOffline(page);

  await test.step('shows the thumbnail', async () => {
    await restartApp(page);
    await openTab(page, 'Plan');
    await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', 432);
  });

  await test.step('plays the clip', async () => {
    await page.goto('/exercise/goblet-squat');
    await expectClipToPlay(page);
  });
});

test('plays a clip on Retry after its request failed', async ({ coach, openPhone }) => {
  const page = await openPhone(coach);
  await page.route(CLIP_URL_PATTERN, (route) => route.abort());
  await page.goto('/exercise/deadlift');
  await expect(getText(page, "The video didn't load.")).toBeVisible();
  await page.unroute(CLIP_URL_PATTERN);

  await getButton(page, 'Retry').click();

  await expectClipToPlay(page);
});

test('shows a clip in full screen', async ({ member, openPhone }) => {
  const page = await openPhone(member);
  await page.goto('/exercise/push-up');

  await getButton(page, 'Full screen').click();

  await expect(page.locator('video:fullscreen')).toBeVisible();
});
