import { strFromU8, unzipSync } from 'fflate';
import { describe, expect } from 'vitest';

import { it } from '@dev/testing/communityFixture';
import { createUser } from '@dev/testing/fixtures';
import {
  createTestComment,
  createTestGroup,
  createTestPost,
  fetchFeed,
} from '@dev/testing/testCommunity';

describe('community responses', () => {
  it('describe an author by display name and role only', async ({
    member,
    author,
    group,
    post,
  }) => {
    expect(await fetchFeed(member, group.id)).toEqual([
      {
        id: post.id,
        groupId: group.id,
        authorId: author.id,
        authorName: 'Priya N.',
        authorRole: 'member',
        text: 'First squat today.',
        imagePath: null,
        status: 'visible',
        createdAt: post.createdAt,
        commentCount: 0,
      },
    ]);
  });

  it('contain no last name, email address, birth date or measurement', async ({
    member,
    author,
    coach,
    group,
    post,
  }) => {
    const closedGroup = await createTestGroup(coach, [author], { open: false });
    const comment = await createTestComment(author, post.id);
    await member.api.post(`/comments/${comment.id}/reports`, {});
    await member.api.put(`/blocks/${author.id}`, {});

    const responses = await Promise.all([
      member.api.get('/groups'),
      member.api.get('/blocks'),
      coach.api.get(`/groups/${group.id}/posts`),
      coach.api.get(`/groups/${closedGroup.id}/members`),
      coach.api.get(`/posts/${post.id}/comments`),
      coach.api.get('/moderation'),
    ]);

    const lists = responses.map(({ data }) => data.items);
    expect(lists.every((items) => items.length > 0)).toBe(true);
    expect(JSON.stringify([post, comment, lists])).not.toMatch(
      new RegExp(`Nair|Torres|@|birth|${createUser().birthDate}|height|weight`, 'i'),
    );
  });
});

describe('a block', () => {
  it("hides the blocked member's posts", async ({ member, author, post }) => {
    await member.api.put(`/blocks/${author.id}`, {});

    expect(await fetchFeed(member, post.groupId)).toEqual([]);
  });

  it("hides the blocked member's comments", async ({ member, author, group }) => {
    const post = await createTestPost(member, group.id);
    await createTestComment(author, post.id);

    await member.api.put(`/blocks/${author.id}`, {});

    expect((await member.api.get(`/posts/${post.id}/comments`)).data.items).toEqual([]);
  });

  it("stops the blocked member from commenting on the blocker's post", async ({
    member,
    author,
    post,
  }) => {
    await author.api.put(`/blocks/${member.id}`, {});

    expect((await member.api.post(`/posts/${post.id}/comments`, { text: 'Hi' })).status).toBe(404);
  });

  it('ends when she unblocks', async ({ member, author, post }) => {
    await member.api.put(`/blocks/${author.id}`, {});

    await member.api.delete(`/blocks/${author.id}`);

    expect(await fetchFeed(member, post.groupId)).toHaveLength(1);
  });

  it('of herself is refused', async ({ member }) => {
    expect((await member.api.put(`/blocks/${member.id}`, {})).status).toBe(403);
  });
});

describe('deleting an account', () => {
  it('removes its posts and comments at once', async ({ member, author, post }) => {
    const otherPost = await createTestPost(member, post.groupId);
    await createTestComment(author, otherPost.id);

    await author.api.delete('/account');

    expect(await fetchFeed(member, post.groupId)).toMatchObject([
      { id: otherPost.id, commentCount: 0 },
    ]);
  });
});

describe('GET /account/export', () => {
  it('contains only her own posts, comments and memberships', async ({ member, author, post }) => {
    await createTestPost(member, post.groupId, { text: 'My post' });
    await createTestComment(member, post.id, 'My comment');
    await createTestComment(author, post.id);

    const { data } = await member.api.get('/account/export', { responseType: 'arraybuffer' });

    const readRows = (name) => JSON.parse(strFromU8(unzipSync(data)[`json/${name}.json`]));
    expect(readRows('posts')).toMatchObject([{ text: 'My post' }]);
    expect(readRows('comments')).toMatchObject([{ text: 'My comment' }]);
    expect(readRows('memberships')).toMatchObject([{ groupName: 'New to lifting' }]);
  });
});
