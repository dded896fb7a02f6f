import type { Locator, Page } from '@playwright/test';

import type { Credentials } from '@core/accounts/schemas';
import { startTestServer, type TestServer } from '@dev/testing/testServer';
import { createTestAdmin, type TestUser } from '@dev/testing/testUsers';
import { getTestVideoPath } from '@dev/testing/testVideos';

import { expect, test as base } from './fixtures';
import { getField, signIn } from './phone';

export const LAPTOP_VIEWPORT = { width: 1366, height: 820 };

interface ConsoleFixtures {
  admin: TestUser;
  /** A server without accounts, for one test. */
  emptyServer: TestServer;
  /** Opens the console in a new browser, and signs in when given credentials. */
  openConsole: (credentials?: Credentials, server?: TestServer) => Promise<Page>;
}

export const test = base.extend<ConsoleFixtures, { hasOwnServer: boolean }>({
  // The console lists every account and edits the exercise library. An additional worker fixture
  // makes Playwright run its tests in a separate worker, and thus against a separate server.
  hasOwnServer: [true, { scope: 'worker' }],
  admin: async ({ server }, provide) => provide(await createTestAdmin(server)),
  async emptyServer({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  // Builds on `openPhone`, which fails a test on a logged error such as a policy violation.
  openConsole: ({ server, openPhone }, provide) =>
    provide(async (credentials, { url } = server) => {
      const page = await openPhone(null, {
        baseURL: url,
        viewport: LAPTOP_VIEWPORT,
        hasTouch: false,
      });
      await page.goto('/console');
      if (credentials) await signIn(page, credentials);
      return page;
    }),
});

export async function openSection(page: Page, name: string) {
  await page.getByRole('banner').getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

export function getRow(page: Page, text: string) {
  return page.getByRole('row').filter({ hasText: text });
}

export async function clickButton(scope: Page | Locator, name: string) {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function submitDialog(page: Page, submitLabel: string) {
  await clickButton(page.getByRole('dialog'), submitLabel);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function chooseVideo(
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /(Choose|Replace) video/ }).click();
  await (await fileChooser).setFiles(typeof file === 'string' ? getTestVideoPath(file) : file);
}

export async function inviteCoach(page: Page, name: string, email: string) {
  await clickButton(page, 'Add coach');
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email').fill(email);
  await submitDialog(page, 'Send invitation');
}
