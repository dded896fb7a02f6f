import type { Page } from '@playwright/test';

import { getButton, getField, openTab } from './phone';

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export async function openPlan(page: Page, title: string) {
  await openTab(page, 'Plans');
  await getButton(page, new RegExp(`^${title}`)).click();
  await getField(page, 'Plan name').waitFor();
}

export async function startPlan(page: Page, title: string) {
  await openTab(page, 'Plans');
  await getButton(page, 'New plan').click();
  await getField(page, 'Plan name').fill(title);
}

export async function addWorkout(page: Page, day: number, exerciseNames: string[]) {
  await getButton(page, `Day ${day}, rest. Add a workout`).click();
  for (const name of exerciseNames) {
    await page.getByRole('searchbox', { name: 'Search exercises' }).fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
  }
  await getButton(page, /^Add \d+ exercise/).click();
  await page.getByRole('searchbox', { name: 'Search exercises' }).waitFor({ state: 'hidden' });
}
