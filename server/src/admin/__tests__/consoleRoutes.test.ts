import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';

describe('GET /console/assets/:fileName', () => {
  it('responds with 404 for a missing asset', async ({ server }) => {
    expect((await server.api.get('/console/assets/missing.js')).status).toBe(404);
  });

  it('refuses a path outside the asset directory', async ({ server }) => {
    expect((await server.api.get('/console/assets/..%2F..%2Fpackage.json')).status).toBe(400);
  });
});
