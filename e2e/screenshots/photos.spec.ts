import { drawProgressPhoto } from '@dev/seed/drawProgressPhoto';
import { createTestPhoto } from '@dev/testing/testPhotos';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { choosePhoto, expectImageLoaded } from '../support/media';
import { getButton, goOffline, openTab } from '../support/phone';
import { openProgress } from '../support/progress';

test('progress photos', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await openProgress(page, 'Photos');
  await expectImageLoaded(page, /^Front photo/);
  await captureScreen(page, 'photos/timeline', { includesSmallPhone: true });

  await page.getByRole('radio', { name: 'Compare' }).click();
  await captureScreen(page, 'photos/compare', { includesSmallPhone: true });
  await getButton(page, /^Before/).click();
  await captureScreen(page, 'photos/compare-date');
  await getButton(page, 'Close').click();

  await getButton(page, /^Front photo/)
    .first()
    .click();
  await captureScreen(page, 'photos/detail', { includesSmallPhone: true });

  await getButton(page, 'View photo').click();
  await captureScreen(page, 'photos/viewer');
});

test('a first photo, added offline', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await page.evaluate("globalThis.sorrelDeniedImageSources = ['camera']");
  await openProgress(page, 'Photos');
  await captureScreen(page, 'photos/empty');

  await goOffline(page);
  await getButton(page, 'Add photos').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Add photo: Front').click();
  await captureScreen(page, 'photos/source');

  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'photos/camera-denied');

  await getButton(page, 'Open settings').click();
  await getButton(page, 'Add photo: Front').click();
  await choosePhoto(
    page,
    await drawProgressPhoto('front', { waistRadius: 50, topColor: '#A07D42' }),
  );
  await expectImageLoaded(page, /^Front$/);
  await captureScreen(page, 'photos/add', { includesSmallPhone: true });

  await getButton(page, 'Save').click();
  await captureScreen(page, 'photos/pending', { includesSmallPhone: true });

  await getButton(page, /^Front photo/).click();
  await captureScreen(page, 'photos/detail-offline');

  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'photos/deleted');
});

test('a photo that does not load', async ({ openPhone, server, member }) => {
  await createTestPhoto(member);
  const page = await openPhone(member, {
    preparePage: (newPage) => newPage.route(`${server.url}/media/*`, (route) => route.abort()),
  });
  await openProgress(page, 'Photos');
  await getButton(page, /didn't load/).click();
  await getButton(page, 'View photo').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'photos/viewer-error');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Compare' }).click();
  await captureScreen(page, 'photos/compare-empty');
});

test("a client's shared photos", async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('dana', 'coach'));
  await getButton(page, /Maya Torres/).click();
  await openTab(page, 'Photos');
  await expectImageLoaded(page, /^Front photo/);
  await captureScreen(page, 'photos/client');
});
