import type { QueryClient } from '@tanstack/react-query';

import { COMMUNITY_RESOURCE, CONTENT_TYPES, type ContentType } from '@core/community/schemas';

import type { AccountContext } from '../accounts/AccountContext';
import { getErrorBody } from '../errors';
import {
  createContentListQuery,
  createGroupsQuery,
  getContentListKey,
  listCachedPosts,
} from './communityQueries';

/** Each retained list costs one request per refresh. */
const MAX_LIST_COUNTS: Record<ContentType, number> = { post: 8, comment: 3 };

/** Replaces the most recently read lists with their first page, and removes the older ones. */
async function refreshInactiveLists(
  { api, queryClient }: AccountContext,
  type: ContentType,
): Promise<void> {
  const cache = queryClient.getQueryCache();
  const queries = cache
    .findAll({ queryKey: getContentListKey(type), type: 'inactive' })
    .filter(({ state }) => state.data !== undefined)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  await Promise.all(
    queries.map(async (query, index) => {
      if (index >= MAX_LIST_COUNTS[type]) return cache.remove(query);
      // A request in flight may predate the change that caused this refresh.
      await query.cancel({ silent: true });
      const options = createContentListQuery(api, type, String(query.queryKey.at(-1)));
      await queryClient.prefetchInfiniteQuery({ ...options, pages: 1 });
    }),
  );
}

async function refreshCachedGroups({ api, queryClient }: AccountContext): Promise<void> {
  const options = createGroupsQuery(api);
  const query = queryClient.getQueryCache().find({ queryKey: options.queryKey, type: 'inactive' });
  if (query) await queryClient.prefetchQuery(options);
}

/** Refetches the persisted queries that no screen shows, so that removed content leaves storage. */
export async function refreshOfflineCopy(context: AccountContext): Promise<void> {
  await Promise.all([
    refreshCachedGroups(context),
    ...CONTENT_TYPES.map((type) => refreshInactiveLists(context, type)),
  ]);
}

/** Removes each stored list that fails with `not_found`. Returns a function that stops this. */
export function evictInaccessibleData(queryClient: QueryClient): () => void {
  const cache = queryClient.getQueryCache();
  return cache.subscribe(({ type, query }) => {
    const { data, error } = query.state;
    const isStored = query.meta?.isPersisted && data !== undefined;
    if (type !== 'updated' || query.queryKey[0] !== COMMUNITY_RESOURCE || !isStored) return;
    if (error && getErrorBody(error).code === 'not_found') cache.remove(query);
  });
}

function collectImagePaths(queryClient: QueryClient): Set<string> {
  return new Set(listCachedPosts(queryClient).flatMap(({ imagePath }) => imagePath ?? []));
}

/** Reports each image whose post leaves the cached feeds. Returns a function that unsubscribes. */
export function subscribeToRemovedImages(
  queryClient: QueryClient,
  onRemoved: (path: string) => void,
): () => void {
  let previousPaths = collectImagePaths(queryClient);
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.queryKey[0] !== COMMUNITY_RESOURCE || !['updated', 'removed'].includes(type)) return;
    const paths = collectImagePaths(queryClient);
    for (const path of previousPaths) if (!paths.has(path)) onRemoved(path);
    previousPaths = paths;
  });
}
