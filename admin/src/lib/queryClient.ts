import { MutationCache, QueryClient } from '@tanstack/react-query';

import { sessionStore } from './sessionStore';

const REFETCH_INTERVAL_MS = 30_000;

export const queryClient: QueryClient = new QueryClient({
  // With `always`, an offline request fails with a message instead of pausing.
  defaultOptions: {
    queries: { networkMode: 'always', retry: 1, refetchInterval: REFETCH_INTERVAL_MS },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // Awaited, so the lists are current when a dialog closes.
    onSuccess: () => queryClient.invalidateQueries(),
    // A refusal can mean that another admin changed the same row.
    onError: () => void queryClient.invalidateQueries(),
  }),
});

sessionStore.subscribe(() => {
  if (!sessionStore.getSession()) queryClient.clear();
});
