import type { Page } from '@playwright/test';

export function denyNotifications(page: Page) {
  return page.addInitScript("globalThis.sorrelNotificationPermission = 'denied'");
}
