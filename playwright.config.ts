import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

/** The headless shell comes first, because it builds no browser window for each context. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig<object, { isSeeded: boolean }>({
  testDir: 'e2e',
  tsconfig: './tsconfig.json',
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'wear/**'] },
    { name: 'wear', testMatch: 'wear/*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.spec.ts',
      timeout: 400_000,
      use: { isSeeded: true, deviceScaleFactor: 2 },
    },
  ],
});
