import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import type { Credentials } from '@core/accounts/schemas';
import { seedIfEmpty } from '@dev/seed';
import { startTestServer, type TestServer } from '@dev/testing/testServer';
import { createTestCoach, createTestMember, type TestUser } from '@dev/testing/testUsers';

import { signIn } from './phone';
import { startPreviewServer } from './previewServer';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The browser's own reports of failed requests, which offline and refusal tests cause. */
const NETWORK_MESSAGE_PATTERN = /Failed to load resource|WebSocket/;

interface PhoneOptions extends BrowserContextOptions {
  /** Runs before the app loads, for example to install a clock or an init script. */
  preparePage?: (page: Page) => Promise<unknown>;
}

interface TestFixtures {
  coach: TestUser;
  /** A client of `coach`. */
  member: TestUser;
  /** Launches the app on a new device, and signs in when given credentials. */
  openPhone: (credentials?: Credentials | null, options?: PhoneOptions) => Promise<Page>;
}

interface WorkerFixtures {
  isSeeded: boolean;
  server: TestServer;
  previewUrl: string;
}

/**
 * In a browser, the router closes a screen with `history.go(-1)`. It treats a `popstate` that
 * arrives over 100 ms later as the Back button, and closes the screen that was opened meanwhile.
 */
function disableHistoryTraversal(appOrigin: string) {
  if (location.origin === appOrigin) history.go = () => undefined;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { scope: 'worker', option: true }],
  server: [
    async ({ isSeeded }, provide) => {
      const server = await startTestServer();
      if (isSeeded) await seedIfEmpty(server);
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  previewUrl: [
    async ({}, provide) => {
      const preview = await startPreviewServer();
      await provide(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],
  coach: async ({ server }, provide) => provide(await createTestCoach(server)),
  member: async ({ server, coach }, provide) =>
    provide(await createTestMember(server, { coachId: coach.id })),

  async openPhone({ browser, previewUrl, server }, provide) {
    const pages: Page[] = [];
    const consoleErrors: string[] = [];

    await provide(async (credentials, { preparePage, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        viewport: PHONE_VIEWPORT,
        hasTouch: true,
        locale: 'en-GB',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      await context.addInitScript(`globalThis.sorrelApiUrl = ${JSON.stringify(server.url)}`);
      await context.addInitScript(disableHistoryTraversal, previewUrl);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_MESSAGE_PATTERN.test(message.text()))
          consoleErrors.push(message.text());
      });
      await preparePage?.(page);
      await page.goto('/');
      if (credentials) await signIn(page, credentials);
      return page;
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(consoleErrors, 'errors and warnings in the console').toEqual([]);
  },
});

export { expect };
