import { expect } from 'vitest';
import * as z from 'zod';

import { it } from '@dev/testing/serverFixture';

import { compileSerializer } from '../compileSerializer';

it('sets security headers on an error response', async ({ server }) => {
  expect((await server.api.get('/me')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
});

it('strips a field that the response schema does not declare', () => {
  const serializeUser = compileSerializer({ schema: z.object({ name: z.string() }) });

  expect(serializeUser({ name: 'Maya', passwordHash: 'hash' })).toBe('{"name":"Maya"}');
});
