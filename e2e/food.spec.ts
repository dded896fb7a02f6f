import type { Page } from '@playwright/test';

import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { fetchRecords, insertRecords, pushMutations, type TestUser } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { expect, test } from './support/fixtures';
import { searchFoods, swipeRowLeft } from './support/food';
import { choosePhoto } from './support/media';
import { getButton, getField, getText, goOffline, openTab } from './support/phone';

const today = getToday();
const yesterday = addDays(today, -1);

function pushMeals(member: TestUser, meals: object[]) {
  return pushMutations(
    member,
    meals.map((meal) => createMutation('mealEntries', meal)),
  );
}

function pollMeals(member: TestUser, date = today) {
  return expect.poll(async () =>
    (await fetchRecords(member, 'mealEntries')).filter((entry) => entry.date === date),
  );
}

async function pickDate(page: Page, date: string) {
  await getButton(page, 'Choose a date').click();
  await page.getByRole('dialog').locator('input').fill(date);
  await getButton(page, 'Done').click();
}

test('logs a frequent food in two taps from Today', async ({ openPhone, member }) => {
  await pushMeals(member, [{ date: yesterday }]);
  const page = await openPhone(member);
  await getText(page, 'Nothing logged today').waitFor();

  await getButton(page, 'Log food').click();
  await page.getByRole('checkbox', { name: 'Lentil curry' }).click();

  await pollMeals(member).toMatchObject([{ name: 'Lentil curry', kcal: 430 }]);
});

test('reads 1,200 kcal as 1200 and saves once after a double tap', async ({
  openPhone,
  member,
}) => {
  const page = await openPhone(member);
  await getButton(page, 'Log food').click();
  await getButton(page, 'Enter it').click();

  await getField(page, 'Name').fill('Birthday dinner');
  await getField(page, 'Calories').fill('1,200');
  await getButton(page, 'Save').dblclick();

  await pollMeals(member).toMatchObject([{ name: 'Birthday dinner', kcal: 1200 }]);
});

test('yesterday keeps its target after the coach changes it', async ({
  openPhone,
  member,
  coach,
  server,
}) => {
  await insertRecords(server, member.id, [
    createMutation('nutritionTargets', { effectiveFrom: addDays(today, -7), kcal: 2000 }),
  ]);
  const page = await openPhone(member);
  await openTab(page, 'Food');

  await coach.api.patch(`/members/${member.id}/records`, {
    mutations: [createMutation('nutritionTargets', { kcal: 1800 })],
  });
  await getText(page, 'of 1,800 kcal').waitFor();
  await pickDate(page, yesterday);

  await expect(getText(page, 'of 2,000 kcal')).toBeVisible();
});

test('scales a search result by grams', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await getButton(page, 'Log food').click();
  await searchFoods(page, 'avacado');
  await getButton(page, /^Avocado/).click();

  await page.getByRole('radio', { name: 'Grams' }).click();
  await getField(page, 'Amount').fill('50');
  await getButton(page, /^Add (to|a snack)/).click();

  await pollMeals(member).toMatchObject([{ name: 'Avocado', portion: '50 g', kcal: 80 }]);
});

test('offline search says so and finds her own foods', async ({ openPhone, member }) => {
  await pushMeals(member, [{ date: yesterday }]);
  const page = await openPhone(member);
  await getText(page, 'Nothing logged today').waitFor();
  await goOffline(page);

  await getButton(page, 'Log food').click();
  await searchFoods(page, 'cury lentils');

  await expect(getText(page, /^You're offline, so search/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Lentil curry' })).toBeVisible();
});

test('Undo restores an entry deleted by a swipe', async ({ openPhone, member }) => {
  await pushMeals(member, [{ date: today }]);
  const page = await openPhone(member);
  await openTab(page, 'Food');
  await swipeRowLeft(page, 'Lentil curry');
  await getButton(page, 'Delete').click();
  await getText(page, 'Lentil curry').waitFor({ state: 'hidden' });

  await getButton(page, 'Undo').click();

  await expect(getText(page, 'Lentil curry')).toBeVisible();
});

test('copies one slot of an earlier day into another slot', async ({ openPhone, member }) => {
  const date = addDays(today, -20);
  await pushMeals(member, [{ date, slot: 'dinner', name: 'Tofu stir-fry' }, { date }]);
  const page = await openPhone(member);
  await getButton(page, 'Log food').click();
  await getButton(page, 'Copy a day').click();
  await pickDate(page, date);

  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await getButton(page, 'Copy 1 food').click();

  await pollMeals(member).toMatchObject([{ name: 'Tofu stir-fry', slot: 'lunch' }]);
});

test('uploads the photo of a meal', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await getButton(page, 'Log food').click();
  await getButton(page, 'Add photo').click();
  await choosePhoto(page);

  await getField(page, 'Name').fill('Shakshuka');
  await getField(page, 'Calories').fill('410');
  await getButton(page, 'Save').click();

  await pollMeals(member).toMatchObject([{ photoUrl: expect.stringMatching(/^(?!local:)/) }]);
});

test("Today's card opens today after she viewed an earlier day", async ({ openPhone, member }) => {
  await pushMeals(member, [{ date: today }]);
  const page = await openPhone(member);
  await openTab(page, 'Food');
  await pickDate(page, yesterday);
  await openTab(page, 'Today');

  await getButton(page, /^430 kcal/).click();

  await expect(getText(page, 'Lentil curry')).toBeVisible();
});

test('stays on an earlier day after she adds to it', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await openTab(page, 'Food');
  await pickDate(page, yesterday);
  await getButton(page, 'Add to lunch').click();
  await searchFoods(page, 'banana');
  await getButton(page, /^Banana/).click();
  await getButton(page, 'Add to lunch').click();
  await getText(page, 'Just added').waitFor();

  await getButton(page, 'Done').click();

  await expect(getText(page, 'Yesterday')).toBeVisible();
  await expect(getText(page, 'Banana')).toBeVisible();
});
