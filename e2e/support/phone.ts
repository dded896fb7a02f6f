import { expect, type Page, type Route } from '@playwright/test';

import type { Credentials } from '@core/accounts/schemas';

/** Finds text on the current screen, ignoring the tabs and screens that are mounted behind it. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) field through its picker. */
export async function pickValue(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label}, ` }).click();
  await page.getByRole('dialog').locator('input').fill(value);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
}

export function acceptNextConfirmation(page: Page) {
  page.once('dialog', (dialog) => dialog.accept());
}

export async function signIn(page: Page, { email, password }: Credentials) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Sign in')).toBeHidden();
}

async function serveAppFile(route: Route) {
  await route.fulfill({ response: await route.fetch() });
}

/** Cuts the network. The app's own files stay available, as on a phone, so a reload is a restart. */
export async function goOffline(page: Page) {
  // Chromium treats a page that a route served as public, so it needs this to reach the test server.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${new URL(page.url()).origin}/**`, serveAppFile);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

/** Ends the app's process and launches it again. */
export async function restartApp(page: Page) {
  await page.goto('/');
}
