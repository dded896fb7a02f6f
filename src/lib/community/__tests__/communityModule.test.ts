import { describe, expect } from 'vitest';

import { it } from '@dev/testing/communityFixture';
import { createTestGroup, createTestPost, fetchFeed } from '@dev/testing/testCommunity';
import { importTestImage, uploadTestImage } from '@dev/testing/testImages';

import { createContentListQuery, listCachedPosts } from '../communityQueries';

async function readStorage({ account: { storage } }) {
  return JSON.stringify(await storage.readValues(await storage.listKeys('')));
}

async function storeFeed(device, post) {
  const { api, queryClient } = device.account;
  await queryClient.fetchInfiniteQuery(createContentListQuery(api, 'post', post.groupId));
  await expect.poll(() => readStorage(device)).toContain(post.id);
}

describe('the offline copy', () => {
  it('survives a restart and a failed refresh', async ({ device, post }) => {
    await storeFeed(device, post);

    device.network = 'offline';
    await device.restart();
    await device.account.refresh();

    expect(listCachedPosts(device.account.queryClient)).toEqual([post]);
  });

  it.for([
    [
      'hidden',
      ({ coach, post }) => coach.api.put(`/posts/${post.id}/review`, { decision: 'hide' }),
    ],
    ['deleted', ({ author, post }) => author.api.delete(`/posts/${post.id}`)],
    ['blocked', ({ member, author }) => member.api.put(`/blocks/${author.id}`, {})],
  ])(
    'loses a %s post at the next refresh',
    async ([, removePost], { device, member, author, coach, post }) => {
      await storeFeed(device, post);
      await device.restart();

      await removePost({ member, author, coach, post });
      await device.account.refresh();

      await expect.poll(() => readStorage(device)).not.toContain(post.id);
    },
  );

  it("loses a deleted post's image", async ({ device, author, group }) => {
    const imagePath = await uploadTestImage(author, 'post');
    const post = await createTestPost(author, group.id, { imagePath });
    await storeFeed(device, post);
    await device.account.media.resolveImageUri(imagePath, 'full');
    const directory = device.services.openImageDirectory(device.account.userId, 'cache');
    expect(await directory.listFileNames()).toHaveLength(1);

    await author.api.delete(`/posts/${post.id}`);
    await device.account.refresh();

    await expect.poll(() => directory.listFileNames()).toEqual([]);
  });

  it('loses the feed of a closed group from which she was removed', async ({
    device,
    member,
    coach,
  }) => {
    const group = await createTestGroup(coach, [member], { open: false });
    const post = await createTestPost(coach, group.id);
    await storeFeed(device, post);

    await coach.api.delete(`/groups/${group.id}/members/${member.id}`);
    await device.account.refresh();

    await expect.poll(() => readStorage(device)).not.toContain(post.id);
  });
});

describe('a draft', () => {
  it('is published with its image after a failure and a restart', async ({
    device,
    member,
    group,
  }) => {
    const imagePath = await importTestImage(device);
    device.account.community.setDraft(group.id, { text: 'Hello', imagePath, clientId: 'draft' });
    device.network = 'offline';
    await expect(device.account.community.publishDraft('post', group.id)).rejects.toThrow();

    device.network = 'online';
    await device.restart();
    await device.account.community.publishDraft('post', group.id);

    expect(await fetchFeed(member, group.id)).toMatchObject([
      { text: 'Hello', imagePath: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it('is published once after a lost response', async ({ device, member, group }) => {
    const { community } = device.account;
    community.setDraft(group.id, { text: 'Hello', clientId: 'draft' });
    device.network = 'losingResponses';
    await expect(community.publishDraft('post', group.id)).rejects.toThrow();

    device.network = 'online';
    await community.publishDraft('post', group.id);

    expect(await fetchFeed(member, group.id)).toHaveLength(1);
  });
});
