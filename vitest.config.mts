import path from 'node:path';

import { defineConfig } from 'vitest/config';

const resolvePath = (relativePath: string): string => path.join(import.meta.dirname, relativePath);

// Vitest runs `*.test.ts` in Node. Jest runs `*.test.tsx` under the React Native presets.
export default defineConfig({
  resolve: {
    alias: {
      '@': resolvePath('src'),
      '@core': resolvePath('core/src'),
      '@server': resolvePath('server/src'),
      '@dev': resolvePath('dev'),
    },
  },
  test: {
    include: ['{admin,core,dev,plugins,scripts,server,src}/**/__tests__/*.test.ts'],
    // Each worker opens a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
