import { InfiniteQueryObserver } from '@tanstack/react-query';
import { describe, expect } from 'vitest';

import { it } from '@dev/testing/communityFixture';
import { createTestComment } from '@dev/testing/testCommunity';

import { createContentListQuery, fetchRemainingPages, flattenPages } from '../communityQueries';

async function observeFirstPage({ device, author, post }, commentCount) {
  for (let index = 0; index < commentCount; index++) await createTestComment(author, post.id);
  const { api, queryClient } = device.account;
  const options = createContentListQuery(api, 'comment', post.id);
  const observer = new InfiniteQueryObserver(queryClient, { ...options, select: flattenPages });
  await observer.refetch();
  return observer;
}

describe('fetchRemainingPages', () => {
  it('loads all three pages of 101 comments', async ({ device, author, post }) => {
    const observer = await observeFirstPage({ device, author, post }, 101);

    await fetchRemainingPages(observer);

    expect(observer.getCurrentResult().data).toHaveLength(101);
  });

  it('keeps the first page and stops when offline', async ({ device, author, post }) => {
    const observer = await observeFirstPage({ device, author, post }, 51);
    device.network = 'offline';

    await fetchRemainingPages(observer);

    expect(observer.getCurrentResult().data).toHaveLength(50);
  });
});
