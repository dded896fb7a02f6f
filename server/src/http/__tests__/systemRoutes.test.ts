import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';

describe('GET /privacy-policy', () => {
  it("redirects an anonymous caller to the operator's policy", async ({ server }) => {
    const { status, headers } = await server.api.get('/privacy-policy', { maxRedirects: 0 });

    expect([status, headers.location]).toEqual([302, 'https://example.com/privacy']);
  });
});
