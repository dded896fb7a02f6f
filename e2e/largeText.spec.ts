import { emulatePhone, LARGE_TEXT_PHONE, SMALL_PHONE } from './support/emulatePhone';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, goOffline } from './support/phone';

test('a toast stays above a footer that has grown', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Change password').click();
  await getField(page, 'New password').fill('another-password');
  await goOffline(page);
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await emulatePhone(page, LARGE_TEXT_PHONE);

  await getButton(page, 'Forgot it? Email me a link').click();

  const toast = getText(page, /^We can't reach Sorrel/).nth(1);
  const footerError = await page.getByRole('alert').boundingBox();
  await expect
    .poll(() => toast.evaluate((element) => element.getBoundingClientRect().bottom))
    .toBeLessThan(footerError.y);
});

test('Save scrolls to an invalid choice that is out of view', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await getText(page, 'No habits yet').click();
  await getField(page, 'Habit').waitFor();
  await emulatePhone(page, { ...LARGE_TEXT_PHONE, viewport: SMALL_PHONE.viewport });
  for (const weekday of await page.getByRole('checkbox').all()) await weekday.click();
  await getField(page, 'Habit').fill('Read');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('group', { name: 'Days' })).toBeInViewport({ ratio: 1 });
});
