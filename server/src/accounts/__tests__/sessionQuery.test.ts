import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { it as communityIt } from '@dev/testing/communityFixture';
import { fetchThread, sendTestMessages } from '@dev/testing/testChat';

import { sessions, users } from '../tables';

const it = communityIt.extend({
  /** The routes with `isSessionCheckDeferred`, each with items that `member` may read. */
  async urls({ server, member, post }, provide) {
    await sendTestMessages(server, member, ['Hi']);
    await provide({
      feed: `/groups/${post.groupId}/posts`,
      chat: `/threads/${(await fetchThread(member)).id}/messages`,
      food: '/foods?query=egg',
    });
  },
});

describe.for(['feed', 'chat', 'food'])('the deferred session check of the %s route', (name) => {
  it('accepts a valid session', async ({ member, urls }) => {
    expect((await member.api.get(urls[name])).data.items.length).toBeGreaterThan(0);
  });

  it('refuses an ended session', async ({ member, urls }) => {
    await member.api.post('/auth/logout', {});

    expect((await member.api.get(urls[name])).status).toBe(401);
  });

  it('refuses a suspended account', async ({ server, member, urls }) => {
    await server.context.database
      .update(users)
      .set({ suspendedAt: new Date().toISOString() })
      .where(eq(users.id, member.id));

    expect((await member.api.get(urls[name])).status).toBe(401);
  });

  it("refuses a watch's session", async ({ server, member, urls }) => {
    await server.context.database
      .update(sessions)
      .set({ watchName: 'Watch' })
      .where(eq(sessions.userId, member.id));

    expect((await member.api.get(urls[name])).status).toBe(403);
  });
});

it('reports an ended session before a validation error', async ({ member }) => {
  await member.api.post('/auth/logout', {});

  expect((await member.api.get('/foods')).data.error.code).toBe('unauthorized');
});
