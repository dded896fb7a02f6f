import type { InfiniteData, InfiniteQueryObserverResult, QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { ListResponse } from '@core/common/api';
import {
  COMMUNITY_RESOURCE,
  type ContentType,
  type Group,
  type Post,
} from '@core/community/schemas';

import { PERSISTED_QUERY } from '../api/queryClient';

type Cursor = string | undefined;

interface ContentListQuery<Item> {
  queryKey: string[];
  queryFn: (context: { pageParam: Cursor }) => Promise<ListResponse<Item>>;
  initialPageParam: Cursor;
  getNextPageParam: (lastPage: ListResponse<Item>) => Cursor;
  staleTime: number;
}

interface ListQuery<Item> {
  queryKey: string[];
  queryFn: () => Promise<Item[]>;
  staleTime: number;
}

/** Creates the query of a list without paging, which refetches whenever a screen opens it. */
export function createListQuery<Item>(api: AxiosInstance, url: string): ListQuery<Item> {
  return {
    queryKey: [COMMUNITY_RESOURCE, url],
    queryFn: async () => (await api.get<ListResponse<Item>>(url)).data.items,
    staleTime: 0,
  };
}

export function createGroupsQuery(api: AxiosInstance): ListQuery<Group> {
  return { ...PERSISTED_QUERY, ...createListQuery<Group>(api, '/groups') };
}

/** `parentId` is the group of the posts, or the post of the comments. */
export function getContentListUrl(type: ContentType, parentId: string): string {
  return type === 'post' ? `/groups/${parentId}/posts` : `/posts/${parentId}/comments`;
}

/** Returns the prefix of the query keys of all lists of `type`. The `parentId` follows it. */
export function getContentListKey(type: ContentType): string[] {
  return [COMMUNITY_RESOURCE, `${type}List`];
}

export function createContentListQuery<Item>(
  api: AxiosInstance,
  type: ContentType,
  parentId: string,
): ContentListQuery<Item> {
  const url = getContentListUrl(type, parentId);
  return {
    ...PERSISTED_QUERY,
    queryKey: [...getContentListKey(type), parentId],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<ListResponse<Item>>(url, { params: { cursor } })).data,
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
  };
}

export function flattenPages<Item>({ pages }: InfiniteData<ListResponse<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Stops at the last page or at the first failure. */
export async function fetchRemainingPages(
  query: Pick<InfiniteQueryObserverResult, 'fetchNextPage'>,
): Promise<void> {
  const { hasNextPage, isError } = await query.fetchNextPage({ cancelRefetch: false });
  if (hasNextPage && !isError) await fetchRemainingPages(query);
}

/** Lists the posts of every cached feed. */
export function listCachedPosts(queryClient: QueryClient): Post[] {
  return queryClient
    .getQueriesData<InfiniteData<ListResponse<Post>>>({ queryKey: getContentListKey('post') })
    .flatMap(([, feed]) => (feed ? flattenPages(feed) : []));
}
