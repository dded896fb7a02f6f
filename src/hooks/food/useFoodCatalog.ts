import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ListResponse } from '@core/common/api';
import type { Food } from '@core/food/catalog';

import { useAccount } from '../useAccount';

const SEARCH_DEBOUNCE_MS = 150;
const SEARCH_QUERY_KEY = ['foods', 'search'];

/** Keeps the previous results on screen while she types. */
export function useFoodSearch(typedQuery: string): UseQueryResult<Food[]> {
  const { api } = useAccount();
  const [query, setQuery] = useState(typedQuery);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  return useQuery({
    queryKey: [...SEARCH_QUERY_KEY, query],
    queryFn: async ({ signal }) =>
      (await api.get<ListResponse<Food>>('/foods', { params: { query }, signal })).data.items,
    placeholderData: keepPreviousData,
  });
}

/** A food from a cached search result needs no request. */
export function useFood(foodId: number): UseQueryResult<Food> {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: ['foods', foodId],
    queryFn: async () => (await api.get<Food>(`/foods/${foodId}`)).data,
    initialData: () =>
      queryClient
        .getQueriesData<Food[]>({ queryKey: SEARCH_QUERY_KEY })
        .flatMap(([, foods]) => foods ?? [])
        .find((food) => food.id === foodId),
  });
}
