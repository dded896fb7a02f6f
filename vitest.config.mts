import path from 'node:path';

import { defineConfig } from 'vitest/config';

const resolvePath = (relativePath: string): string => path.join(import.meta.dirname, relativePath);

const alias = {
  '@': resolvePath('src'),
  '@core': resolvePath('core/src'),
  '@server': resolvePath('server/src'),
  '@dev': resolvePath('dev'),
};

const TIMEOUTS = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 15_000 } },
};

// Vitest runs `*.test.ts` in Node. Jest runs `*.test.tsx` under the React Native presets.
export default defineConfig({
  resolve: { alias },
  test: {
    projects: [
      {
        resolve: { alias },
        test: {
          ...TIMEOUTS,
          name: 'phone',
          include: ['src/**/__tests__/*.test.ts'],
          setupFiles: 'dev/testing/dateLocale.js',
        },
      },
      {
        resolve: { alias },
        test: {
          ...TIMEOUTS,
          name: 'node',
          include: ['{admin,core,dev,plugins,scripts,server}/**/__tests__/*.test.ts'],
          // Importing the server takes longer than most files' tests. `vi.mock` needs isolation.
          isolate: false,
        },
      },
    ],
    globalSetup: 'dev/testing/templateDatabase.ts',
    // Each worker opens a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
