import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { it } from '@dev/testing/communityFixture';
import {
  createTestComment,
  createTestPost,
  fetchFeed,
  reportConcurrently,
} from '@dev/testing/testCommunity';

import { purgeDeletedAccounts } from '../../accountDeletion/purgeAccounts';
import { users } from '../../accounts/tables';

describe("a post's commentCount", () => {
  it('includes concurrent comments', async ({ member, post }) => {
    await Promise.all([1, 2, 3].map(() => createTestComment(member, post.id)));

    expect(await fetchFeed(member, post.groupId)).toMatchObject([{ commentCount: 3 }]);
  });

  it('omits a deleted comment', async ({ member, post }) => {
    const comment = await createTestComment(member, post.id);

    await member.api.delete(`/comments/${comment.id}`);

    expect(await fetchFeed(member, post.groupId)).toMatchObject([{ commentCount: 0 }]);
  });

  it('subtracts a hidden and then deleted comment once', async ({ member, coach, post }) => {
    const comment = await createTestComment(member, post.id);
    await coach.api.put(`/comments/${comment.id}/review`, { decision: 'hide' });

    await member.api.delete(`/comments/${comment.id}`);

    expect(await fetchFeed(member, post.groupId)).toMatchObject([{ commentCount: 0 }]);
  });

  it('includes a restored comment', async ({ server, member, coach, post }) => {
    const comment = await createTestComment(member, post.id);
    await reportConcurrently(server, `/comments/${comment.id}`, 3);

    await coach.api.put(`/comments/${comment.id}/review`, { decision: 'dismiss' });

    expect(await fetchFeed(member, post.groupId)).toMatchObject([{ commentCount: 1 }]);
  });

  it("omits a blocked member's comment for the blocker only", async ({
    member,
    author,
    coach,
    group,
  }) => {
    const post = await createTestPost(member, group.id);
    for (const commenter of [member, author]) await createTestComment(commenter, post.id);

    await member.api.put(`/blocks/${author.id}`, {});

    expect(await fetchFeed(member, group.id)).toMatchObject([{ commentCount: 1 }]);
    expect(await fetchFeed(coach, group.id)).toMatchObject([{ commentCount: 2 }]);
  });

  it("omits a purged account's comments", async ({ server, member, author, post }) => {
    const otherPost = await createTestPost(member, post.groupId);
    await createTestComment(member, otherPost.id);
    for (const { id } of [post, post, otherPost]) await createTestComment(author, id);

    await author.api.delete('/account');
    await purgeDeletedAccounts(server.context);

    expect(await server.context.database.$count(users, eq(users.id, author.id))).toBe(0);
    expect(await fetchFeed(member, post.groupId)).toMatchObject([{ commentCount: 1 }]);
  });
});
