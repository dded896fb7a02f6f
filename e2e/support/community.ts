import type { Page } from '@playwright/test';

import { getButton } from './phone';

export async function openGroup(page: Page, name: string) {
  await getButton(page, 'Community').click();
  await page.getByRole('button', { name }).click();
}

export async function choosePostAction(page: Page, authorName: string, actionLabel: string) {
  await getButton(page, `Options for the post by ${authorName}`).click();
  await getButton(page, actionLabel).click();
}

export async function openBlockedMembers(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Privacy/)
    .first()
    .click();
  await getButton(page, /^Blocked/).click();
}
