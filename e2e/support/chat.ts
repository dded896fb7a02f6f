import type { Page } from '@playwright/test';

import { getButton, getField, openTab } from './phone';

export async function sendMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

export async function openClientThread(page: Page, memberName: string) {
  await openTab(page, 'Inbox');
  await getButton(page, new RegExp(`^${memberName}`)).click();
}
