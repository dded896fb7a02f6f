import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  COMMUNITY_RESOURCE,
  type Content,
  type ContentType,
  type Post,
} from '@core/community/schemas';

import {
  createContentListQuery,
  flattenPages,
  listCachedPosts,
} from '@/lib/community/communityQueries';

import { useAccount } from '../useAccount';

/** The pages of a group's posts or of a post's comments, as one array. */
export function useContentList<Item extends Content>(
  type: ContentType,
  parentId: string,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...createContentListQuery<Item>(useAccount().api, type, parentId),
    select: flattenPages<Item>,
  });
}

/** Until the request succeeds, the data is the feed's copy of the post. */
export function usePost(postId: string): Pick<UseQueryResult<Post>, 'data' | 'error' | 'refetch'> {
  const { api, queryClient } = useAccount();
  const url = `/posts/${postId}`;
  const { data, error, refetch } = useQuery({
    queryKey: [COMMUNITY_RESOURCE, url],
    queryFn: async () => (await api.get<{ post: Post }>(url)).data.post,
    gcTime: 0,
  });
  const post = data ?? listCachedPosts(queryClient).find(({ id }) => id === postId);
  return { data: post, error, refetch };
}
