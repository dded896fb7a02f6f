import { type DehydratedState, hydrate, QueryClient } from '@tanstack/react-query';

import type { JsonStorage } from '@/storage/JsonStorage';

import { getErrorBody } from '../errors';

/** Spread into a query's options to keep its last result for offline launches. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity } as const;

const KEY_PREFIX = 'query:';

type StoredQuery = DehydratedState['queries'][number];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline request fails at once, where the default would pause it behind a skeleton.
        networkMode: 'always',
        staleTime: 30_000,
        retry: (failureCount, error) =>
          failureCount < 1 && getErrorBody(error).code === 'internal_error',
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Restores the queries marked with `PERSISTED_QUERY`. Returns a function that stops saving them. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: JsonStorage,
  onError: (error: unknown) => void,
): Promise<() => void> {
  const storedQueries = await storage.readValues<StoredQuery>(await storage.listKeys(KEY_PREFIX));
  const queries = storedQueries.filter((query) => query !== undefined);
  hydrate(
    queryClient,
    { queries, mutations: [] },
    { defaultOptions: { queries: PERSISTED_QUERY } },
  );

  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (!meta?.isPersisted) return;
    const storageKey = KEY_PREFIX + queryHash;
    if (event.type === 'removed') storage.removeValues([storageKey]).catch(onError);
    if (event.type === 'updated' && ['success', 'setState'].includes(event.action.type)) {
      storage.writeValue(storageKey, { meta, queryHash, queryKey, state }).catch(onError);
    }
  });
}
