import { createMutation } from '@dev/testing/fixtures';
import { createTestMember, insertRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import {
  auditAccessibility,
  captureScreen,
  getSeededLogin,
  saveScreenshot,
} from '../support/captureScreen';
import { test } from '../support/fixtures';
import { SEARCH_URL_PATTERN, searchFoods, swipeRowLeft } from '../support/food';
import { choosePhoto } from '../support/media';
import { getButton, getField, getText, goOffline, openTab } from '../support/phone';

test('food log', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await captureScreen(page, 'food/today-card', { scrollTarget: getText(page, 'Fat') });

  await openTab(page, 'Food');
  await captureScreen(page, 'food/day', { includesSmallPhone: true });

  await getButton(page, /^Flat white/).click();
  await captureScreen(page, 'food/imported-entry');
  await getButton(page, 'Close').click();

  await getButton(page, /^Chicken rice bowl/).click();
  await captureScreen(page, 'food/edit-entry', { includesSmallPhone: true });
  await getButton(page, 'Close').click();

  await swipeRowLeft(page, 'Greek yogurt and oats');
  // A swiped row extends beyond its card by design, so the overflow audit does not apply.
  await saveScreenshot(page, 'food/swipe.dark', 'dark');
  await saveScreenshot(page, 'food/swipe.light', 'light');
  await auditAccessibility(page, 'food/swipe');

  await getButton(page, 'Add to dinner').click();
  await searchFoods(page, 'chiken');
  await getButton(page, /^Chicken breast, cooked/).waitFor();
  await captureScreen(page, 'food/search');

  await getButton(page, /^Chicken breast, cooked/).click();
  await captureScreen(page, 'food/serving', { includesSmallPhone: true });
  await getButton(page, 'Close').click();

  await searchFoods(page, 'xylophone');
  await getText(page, 'No match in our food list').waitFor();
  await captureScreen(page, 'food/search-empty');

  // The remaining changes stay on this phone, so the seeded account is unchanged.
  await goOffline(page);
  await searchFoods(page, 'lentil');
  await captureScreen(page, 'food/search-offline');

  await getButton(page, 'Clear').click();
  await page.getByRole('checkbox', { name: 'Baked salmon' }).click();
  await captureScreen(page, 'food/add', { includesSmallPhone: true });

  await getButton(page, 'Copy a day').click();
  await page.getByRole('checkbox', { name: 'Lunch' }).click();
  await captureScreen(page, 'food/copy', { includesSmallPhone: true });
});

test('food log of a new member', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await openTab(page, 'Food');
  await getButton(page, 'Add to lunch').waitFor();
  await captureScreen(page, 'food/day-empty');

  await getButton(page, 'Add to lunch').click();
  await captureScreen(page, 'food/add-empty');

  await getButton(page, 'Add photo').click();
  await choosePhoto(page);
  await getField(page, 'Calories').fill('9000');
  await getField(page, 'Protein').fill('1.2.3');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'food/entry-invalid');

  await goOffline(page);
  await getField(page, 'Name').fill(
    "Abuela's slow-cooked black bean and sweet potato stew with lime",
  );
  await getField(page, 'Portion').fill('1 large bowl');
  for (const [label, value] of Object.entries({
    Calories: '540',
    Protein: '21',
    Carbs: '84',
    Fat: '13',
  }))
    await getField(page, label).fill(value);
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'food/day-offline-without-target', {
    includesSmallPhone: true,
    scrollTarget: getText(page, 'Pending'),
  });
});

test('search failure, denied camera and an empty day to copy', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await getButton(page, 'Log food').click();
  await page.route(SEARCH_URL_PATTERN, () => undefined);
  await searchFoods(page, 'rice');
  await captureScreen(page, 'food/search-loading');

  await page.route(SEARCH_URL_PATTERN, (route) =>
    route.fulfill({
      status: 500,
      json: { error: { code: 'internal_error', message: 'The search failed' } },
    }),
  );
  await searchFoods(page, 'brown rice');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'food/search-error');

  await getButton(page, 'Clear').click();
  await page.evaluate("globalThis.sorrelDeniedImageSources = ['camera']");
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'food/camera-denied');

  await getButton(page, 'Open settings').click();
  await getButton(page, 'Copy a day').click();
  await captureScreen(page, 'food/copy-empty');

  await page.goto('/edit-meal?entryId=unknown');
  await getText(page, "This food can't be edited").waitFor();
  await captureScreen(page, 'food/entry-not-found');
});

test('food log with calories hidden', async ({ openPhone, server }) => {
  const member = await createTestMember(server, { areCaloriesHidden: true });
  await insertRecords(server, member.id, [
    createMutation('nutritionTargets'),
    createMutation('mealEntries', { date: getToday() }),
  ]);
  const page = await openPhone(member);
  await openTab(page, 'Food');
  await getText(page, 'Lentil curry').waitFor();
  await captureScreen(page, 'food/day-calories-hidden');

  await getButton(page, /^Lentil curry/).click();
  await getButton(page, 'Delete this food').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'food/entry-deleted');
});

test("the coach's food day and targets", async ({ openPhone, server, coach, member }) => {
  await insertRecords(server, member.id, [
    createMutation('nutritionTargets'),
    createMutation('mealEntries', { date: getToday() }),
  ]);
  const page = await openPhone(coach);
  await page.goto(`/clients/${member.id}/edit-targets`);
  await getField(page, 'Daily calories').fill('1,850');
  await captureScreen(page, 'food/coach-targets', { includesSmallPhone: true });
  await getButton(page, 'Save targets').click();
  await getButton(page, 'Save targets').waitFor({ state: 'hidden' });

  await page.goto(`/clients/${member.id}`);
  await openTab(page, 'Logs');
  await getText(page, 'of 1,850 kcal').waitFor();
  await captureScreen(page, 'food/coach-day', { scrollTarget: getText(page, 'Lentil curry') });
});
