import { createTestPhoto } from '@dev/testing/testPhotos';
import { fetchRecords } from '@dev/testing/testUsers';

import { expect, test } from './support/fixtures';
import { addProgressPhoto, expectImageLoaded } from './support/media';
import { getButton, getText, goOffline, goOnline, restartApp } from './support/phone';
import { openProgress } from './support/progress';

test('a photo added offline survives a restart and uploads on reconnection', async ({
  openPhone,
  member,
}) => {
  const page = await openPhone(member);
  await openProgress(page, 'Photos');
  await getText(page, 'No photos yet').waitFor();
  await goOffline(page);
  await addProgressPhoto(page, 'Side');
  await expect(getText(page, 'Pending')).toBeVisible();

  await restartApp(page);
  await openProgress(page, 'Photos');
  await expectImageLoaded(page, /^Side photo/);
  await goOnline(page);

  await expect(getText(page, 'Private')).toBeVisible();
  expect(await fetchRecords(member, 'progressPhotos')).toMatchObject([
    { pose: 'side', sharedWithCoach: false },
  ]);
});

test('Undo restores a deleted shared photo as private', async ({ openPhone, member, coach }) => {
  await createTestPhoto(member, { sharedWithCoach: true });
  const page = await openPhone(member);
  await openProgress(page, 'Photos');
  await getButton(page, /^Front photo/).click();

  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Undo').click();

  await expect(getText(page, 'Private')).toBeVisible();
  await expectImageLoaded(page, /^Front photo/);
  expect(await fetchRecords(coach, 'progressPhotos', member.id)).toEqual([]);
});
