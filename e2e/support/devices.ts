import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { getButton } from './phone';

export async function openConnectedDevices(page: Page) {
  await getButton(page, /^No steps or sleep yet/).click();
}

/** Starts on Connected devices, and passes the screen that explains what is read. */
export async function startConnection(page: Page, sourceName: string) {
  await getButton(page, `Connect ${sourceName}`).click();
  await expect(page.getByText('Your coach will see it')).toBeVisible();
  await getButton(page, `Connect ${sourceName}`).click();
}

export async function answerConsentPage(page: Page, name: 'Allow' | 'Deny') {
  await page.frameLocator('iframe').getByRole('link', { name }).click();
}

export async function goBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await getButton(page, 'Back').click();
}

/** Changes the fake hub, as the member would in the system's settings, and returns to the app. */
export async function changeHub(page: Page, fields: Partial<typeof sorrelHealthHub>) {
  await page.evaluate((fields) => {
    Object.assign(sorrelHealthHub, fields);
    document.dispatchEvent(new Event('visibilitychange'));
  }, fields);
}
