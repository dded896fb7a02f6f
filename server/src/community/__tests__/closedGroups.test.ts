import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { it as communityIt } from '@dev/testing/communityFixture';
import { createTestGroup, createTestPost } from '@dev/testing/testCommunity';
import { uploadTestImage } from '@dev/testing/testImages';
import { createTestCoach, createTestMember } from '@dev/testing/testUsers';

import { users } from '../../accounts/tables';

const it = communityIt.extend({
  group: async ({ coach, member, author }, provide) =>
    provide(await createTestGroup(coach, [member, author], { open: false })),
  async post({ author, group }, provide) {
    const imagePath = await uploadTestImage(author, 'post');
    await provide(await createTestPost(author, group.id, { imagePath }));
  },
});

/** Returns the statuses of reading the feed, the post, its comments and its image. */
function fetchReadStatuses({ api }, post) {
  const urls = [
    `/groups/${post.groupId}/posts`,
    `/posts/${post.id}`,
    `/posts/${post.id}/comments`,
    `/media/${post.imagePath}`,
  ];
  return Promise.all(urls.map(async (url) => (await api.get(url)).status));
}

async function fetchIds({ api }, url) {
  return (await api.get(url)).data.items.map(({ id }) => id);
}

describe("a closed group's content", () => {
  it('is readable by its member', async ({ member, post }) => {
    expect(await fetchReadStatuses(member, post)).toEqual([200, 200, 200, 200]);
  });

  it('is readable by its coach without a membership', async ({ coach, group, post }) => {
    await coach.api.delete(`/groups/${group.id}/membership`);

    expect(await fetchReadStatuses(coach, post)).toEqual([200, 200, 200, 200]);
  });

  it.for([
    ['member', createTestMember],
    ['coach', createTestCoach],
  ])('is not readable by another %s', async ([, createUser], { server, post }) => {
    expect(await fetchReadStatuses(await createUser(server), post)).toEqual([404, 404, 404, 404]);
  });

  it('is not readable by a removed member', async ({ coach, member, group, post }) => {
    const { url } = (await member.api.get(`/media/${post.imagePath}`)).data;

    await coach.api.delete(`/groups/${group.id}/members/${member.id}`);

    expect(await fetchReadStatuses(member, post)).toEqual([404, 404, 404, 404]);
    expect((await fetch(url)).status).toBe(404);
  });

  it("is excluded from another coach's queue", async ({ server, member, post }) => {
    await member.api.post(`/posts/${post.id}/reports`, {});

    expect(await fetchIds(await createTestCoach(server), '/moderation')).not.toContain(post.id);
  });

  it("is listed in another coach's queue once its coach is deactivated", async ({
    server,
    coach,
    member,
    post,
  }) => {
    await member.api.post(`/posts/${post.id}/reports`, {});

    await server.context.database
      .update(users)
      .set({ suspendedAt: new Date().toISOString() })
      .where(eq(users.id, coach.id));

    expect(await fetchIds(await createTestCoach(server), '/moderation')).toContain(post.id);
  });

  it('cannot be reported by a non-member', async ({ server, post }) => {
    const { api } = await createTestMember(server);

    expect((await api.post(`/posts/${post.id}/reports`, {})).status).toBe(404);
  });
});

describe('a closed group', () => {
  it("is not in another member's directory", async ({ server, group }) => {
    expect(await fetchIds(await createTestMember(server), '/groups')).not.toContain(group.id);
  });

  it('cannot be joined by a non-member', async ({ server, group }) => {
    const { api } = await createTestMember(server);

    expect((await api.put(`/groups/${group.id}/membership`, {})).status).toBe(404);
  });

  it("refuses a member who is not the coach's client", async ({ server, coach, group }) => {
    const { id } = await createTestMember(server);

    expect((await coach.api.put(`/groups/${group.id}/members/${id}`, {})).status).toBe(404);
  });

  it('refuses a post from an added client until she accepts the rules', async ({
    server,
    coach,
    group,
  }) => {
    const client = await createTestMember(server, { coachId: coach.id });
    await coach.api.put(`/groups/${group.id}/members/${client.id}`, {});

    const { data } = await client.api.post(`/groups/${group.id}/posts`, { text: 'Hello' });

    expect(data.error.code).toBe('membership_required');
  });
});
