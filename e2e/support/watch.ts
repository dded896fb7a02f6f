import type { Page } from '@playwright/test';

import { openConnectedDevices } from './devices';
import { getButton, getField } from './phone';

export async function openWatchSettings(page: Page) {
  await openConnectedDevices(page);
  await getButton(page, /^Sorrel on your watch/).click();
}

export async function enterWatchCode(page: Page, userCode: string) {
  await getField(page, 'Code on your watch').fill(userCode);
  await getButton(page, 'Pair watch').click();
}
