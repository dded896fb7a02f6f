import type { Page } from '@playwright/test';

import { getText } from './phone';

export function getClientRow(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}, ` });
}

/** Opens a client's Overview from the Clients tab. */
export async function openClient(page: Page, name: string) {
  await getClientRow(page, name).click();
  await getText(page, 'Her program').waitFor();
}
