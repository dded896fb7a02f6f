import { captureScreen } from '../support/captureScreen';
import { CLIP_URL_PATTERN, expectClipToPlay } from '../support/exercises';
import { test } from '../support/fixtures';
import { getButton, getText, openTab } from '../support/phone';

test('exercise screen', async ({ member, openPhone }) => {
  const page = await openPhone(member);
  await page.goto('/exercise/reverse-lunge');
  await expectClipToPlay(page);
  await captureScreen(page, 'exercises/detail', { includesSmallPhone: true });

  await page.route(CLIP_URL_PATTERN, () => undefined);
  await page.goto('/exercise/high-plank', { waitUntil: 'commit' });
  await page.getByLabel('Loading video').waitFor();
  await captureScreen(page, 'exercises/clip-loading');

  await page.route(CLIP_URL_PATTERN, (route) => route.abort());
  await page.goto('/exercise/dumbbell-romanian-deadlift');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'exercises/clip-error', { includesSmallPhone: true });

  await page.goto('/exercise/unknown');
  await getText(page, "We can't find that exercise").waitFor();
  await captureScreen(page, 'exercises/not-found');
});

test('exercise picker', async ({ member, openPhone }) => {
  const page = await openPhone(member);
  await openTab(page, 'Plan');
  await getButton(page, 'Log a workout').click();
  await getButton(page, 'Add exercise').click();
  await page.getByRole('checkbox', { name: 'Barbell hip thrust' }).click();
  await page.getByRole('checkbox', { name: 'Back squat' }).click();
  await captureScreen(page, 'exercises/picker', { includesSmallPhone: true });

  await page.getByRole('searchbox').fill('zumba');
  await captureScreen(page, 'exercises/picker-empty');
});
