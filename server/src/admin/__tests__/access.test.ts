import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';

async function listAdminRoutes(server) {
  const { data } = await server.api.get('/openapi.json');
  return Object.entries(data.paths)
    .filter(([url]) => url.startsWith('/admin/'))
    .flatMap(([url, operations]) => Object.keys(operations).map((method) => ({ method, url })));
}

async function listDistinctStatuses(server, api) {
  const routes = await listAdminRoutes(server);
  const responses = await Promise.all(routes.map((route) => api.request(route)));
  return [...new Set(responses.map(({ status }) => status))];
}

describe('every /admin route', () => {
  it('refuses a request without a token', async ({ server }) => {
    expect(await listDistinctStatuses(server, server.api)).toEqual([401]);
  });

  it('refuses a member', async ({ server, member }) => {
    expect(await listDistinctStatuses(server, member.api)).toEqual([403]);
  });

  it('refuses a coach', async ({ server, coach }) => {
    expect(await listDistinctStatuses(server, coach.api)).toEqual([403]);
  });
});

describe('GET /console/assets/:fileName', () => {
  it('responds with 404 for a missing asset', async ({ server }) => {
    expect((await server.api.get('/console/assets/missing.js')).status).toBe(404);
  });

  it('refuses a path outside the asset directory', async ({ server }) => {
    expect((await server.api.get('/console/assets/..%2F..%2Fpackage.json')).status).toBe(400);
  });
});
