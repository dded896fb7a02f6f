import { expect } from 'vitest';
import * as z from 'zod';

import { it } from '@dev/testing/serverFixture';

import { compileSerializer } from '../compileSerializer';

it('sets security headers on an error response', async ({ server }) => {
  expect((await server.api.get('/me')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'cache-control': 'no-store',
  });
});

it('sets security headers on an HTML page', async ({ server }) => {
  expect((await server.api.get('/open-chat/member')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'referrer-policy': 'no-referrer',
  });
});

it('strips a field that the response schema does not declare', () => {
  const serializeUser = compileSerializer({ schema: z.object({ name: z.string() }) });

  expect(serializeUser({ name: 'Maya', passwordHash: 'hash' })).toBe('{"name":"Maya"}');
});
