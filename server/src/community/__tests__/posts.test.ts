import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { it } from '@dev/testing/communityFixture';
import { createTestComment, createTestPost, fetchFeed } from '@dev/testing/testCommunity';
import { uploadTestImage } from '@dev/testing/testImages';

import { runTransaction } from '../../db/database';
import { lockContent } from '../contentRows';
import { posts } from '../tables';

const BLOCKED_STATEMENTS_SQL = `
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

describe('writing a post', () => {
  it.for([
    ['blank text', ' ', 400],
    ['2,000 characters', 'a'.repeat(2000), 200],
    ['2,001 characters', 'a'.repeat(2001), 400],
  ])('applies the length limits to %s', async ([, text, expectedStatus], { member, group }) => {
    const response = await member.api.post(`/groups/${group.id}/posts`, { text });

    expect(response.status).toBe(expectedStatus);
  });

  it('is refused after she leaves the group', async ({ member, group }) => {
    await member.api.delete(`/groups/${group.id}/membership`);

    const { data } = await member.api.post(`/groups/${group.id}/posts`, { text: 'Hello' });

    expect(data.error.code).toBe('membership_required');
  });

  it('stores concurrent requests with one clientId once', async ({ member, group }) => {
    await Promise.all([1, 2, 3].map(() => createTestPost(member, group.id, { clientId: 'retry' })));

    expect(await fetchFeed(member, group.id)).toHaveLength(1);
  });

  it('refuses a progress photo as its image', async ({ member, group }) => {
    const imagePath = await uploadTestImage(member, 'progress');

    const { data } = await member.api.post(`/groups/${group.id}/posts`, { text: 'Hi', imagePath });

    expect(data.error.code).toBe('missing_reference');
  });
});

describe('the feed', () => {
  it('continues without a repeat after a new post', async ({ member, group }) => {
    for (let index = 1; index <= 22; index++)
      await createTestPost(member, group.id, { text: `Post ${index}` });
    const url = `/groups/${group.id}/posts`;
    const { nextCursor } = (await member.api.get(url)).data;
    await createTestPost(member, group.id);

    const { data } = await member.api.get(url, { params: { cursor: nextCursor } });

    expect(data.items.map(({ text }) => text)).toEqual(['Post 2', 'Post 1']);
    expect(data.nextCursor).toBeUndefined();
  });

  it('refuses a malformed cursor', async ({ member, group }) => {
    expect((await member.api.get(`/groups/${group.id}/posts?cursor=1e20`)).status).toBe(400);
  });
});

describe('comments', () => {
  it('are paged oldest first', async ({ member, post }) => {
    for (let index = 1; index <= 52; index++)
      await createTestComment(member, post.id, `Comment ${index}`);
    const url = `/posts/${post.id}/comments`;
    const { nextCursor } = (await member.api.get(url)).data;

    const { data } = await member.api.get(url, { params: { cursor: nextCursor } });

    expect(data.items.map(({ text }) => text)).toEqual(['Comment 51', 'Comment 52']);
  });

  it('are stored once per clientId', async ({ member, group, post }) => {
    const input = { text: 'Well done.', clientId: 'retry' };
    await Promise.all([1, 2].map(() => member.api.post(`/posts/${post.id}/comments`, input)));

    expect(await fetchFeed(member, group.id)).toMatchObject([{ commentCount: 1 }]);
  });
});

describe('deletion', () => {
  it("removes the author's post", async ({ member, author, group, post }) => {
    await createTestComment(member, post.id);

    await author.api.delete(`/posts/${post.id}`);

    expect(await fetchFeed(member, group.id)).toEqual([]);
  });

  it("removes the author's comment", async ({ member, post }) => {
    const comment = await createTestComment(member, post.id);

    await member.api.delete(`/comments/${comment.id}`);

    expect((await member.api.get(`/posts/${post.id}/comments`)).data.items).toEqual([]);
  });

  it('of a comment does not deadlock with that of its post', async ({ server, member, post }) => {
    const { database } = server.context;
    const comment = await createTestComment(member, post.id);
    let commentDeletion;

    await runTransaction(database, async (transaction) => {
      await lockContent(transaction, { type: 'post', id: post.id });
      commentDeletion = member.api.delete(`/comments/${comment.id}`);
      await expect
        .poll(async () => (await database.execute(BLOCKED_STATEMENTS_SQL)).rowCount)
        .toBeGreaterThan(0);
      await transaction.delete(posts).where(eq(posts.id, post.id));
    });

    expect((await commentDeletion).status).toBe(404);
  });

  it("is refused for another member's post", async ({ member, post }) => {
    expect((await member.api.delete(`/posts/${post.id}`)).status).toBe(404);
  });
});
