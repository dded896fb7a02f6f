import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import type { JsonStorage } from '@/storage/JsonStorage';

import { getErrorBody } from '../errors';

/** Spread into a query's options to keep its last result for offline launches. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity } as const;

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
): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: (key) => storage.readValue<string>(key),
      setItem: (key, value) => storage.writeValue(key, value),
      removeItem: (key) => storage.removeValues([key]),
    },
  });
  const [stopSaving, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  // The library discards a corrupt cache before it rejects, and the queries then refetch.
  await restoration.catch(() => undefined);
  return stopSaving;
}
