import { describe, expect } from 'vitest';

import { COLLECTION_NAMES } from '@core/sync/collections';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import {
  connectSocket,
  createTestMember,
  pushMutations,
  type TestUser,
} from '@dev/testing/testUsers';
import { pairTestWatch } from '@dev/testing/testWatches';

type Operations = Record<string, { security?: { accessToken: string[] }[] }>;

const listWatches = async ({ api }: TestUser) => (await api.get('/watches')).data.items;

describe("a watch's token", () => {
  it('is accepted by two routes only', async ({ server }) => {
    const { paths } = (await server.api.get('/openapi.json')).data;

    const watchPaths = Object.entries<Operations>(paths)
      .filter(([, operations]) =>
        Object.values(operations).some(({ security }) =>
          security?.[0]?.accessToken.includes('watch'),
        ),
      )
      .map(([path]) => path);

    expect(watchPaths.sort()).toEqual(['/sync/push', '/watch/today']);
  });

  it.for([
    ['GET', '/threads'],
    ['POST', '/media'],
    ['GET', '/media/photo.jpg'],
    ['GET', '/sync/pull'],
    ['GET', '/members/:memberId/records'],
    ['GET', '/me'],
    ['GET', '/account/export'],
    ['DELETE', '/account'],
    ['POST', '/auth/device/approve'],
  ] as const)('is refused for %s %s', async ([method, path], { server, member }) => {
    const watch = await pairTestWatch(server, member);

    const response = await watch.api.request({ method, url: path.replace(':memberId', member.id) });

    expect(response.status).toBe(403);
  });

  it('is refused by the socket', async ({ server, member }) => {
    await expect(connectSocket(server, await pairTestWatch(server, member))).rejects.toThrow(
      'forbidden',
    );
  });

  it('writes only workout logs, habit checks and daily metrics', async ({ server, member }) => {
    const mutations = COLLECTION_NAMES.map((name) => createMutation(name, { source: 'watch' }));

    const results = await pushMutations(await pairTestWatch(server, member), mutations);

    expect(
      COLLECTION_NAMES.filter((_, index) => results[index]?.error?.code !== 'forbidden'),
    ).toEqual(['workoutLogs', 'habitChecks', 'dailyMetrics']);
  });

  it('cannot overwrite a log from the phone', async ({ server, member }) => {
    await pushMutations(member, [createMutation('workoutLogs', { id: 'log' })]);

    const results = await pushMutations(await pairTestWatch(server, member), [
      createMutation('workoutLogs', { id: 'log', source: 'watch' }),
    ]);

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'forbidden' } }]);
  });

  it('is refreshed without the profile', async ({ server, member }) => {
    const { refreshToken } = await pairTestWatch(server, member);

    const response = await server.api.post('/auth/refresh', { refreshToken });

    expect(Object.keys(response.data)).toEqual(['accessToken', 'refreshToken']);
  });
});

describe('/watches', () => {
  it("lists the member's watches without her phone", async ({ server, member }) => {
    await pairTestWatch(server, member, 'Apple Watch');
    await pairTestWatch(server, await createTestMember(server), 'Galaxy Watch');

    expect(await listWatches(member)).toMatchObject([{ name: 'Apple Watch' }]);
  });

  it('revokes both tokens of a removed watch', async ({ server, member }) => {
    const { api, refreshToken } = await pairTestWatch(server, member);
    const [{ id }] = await listWatches(member);

    await member.api.delete(`/watches/${id}`);

    expect((await api.get('/watch/today')).status).toBe(401);
    expect((await server.api.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it("does not remove another member's watch", async ({ server, member }) => {
    const watch = await pairTestWatch(server, member);
    const [{ id }] = await listWatches(member);
    const otherMember = await createTestMember(server);

    expect((await otherMember.api.delete(`/watches/${id}`)).status).toBe(404);
    expect((await watch.api.get('/watch/today')).status).toBe(200);
  });
});
