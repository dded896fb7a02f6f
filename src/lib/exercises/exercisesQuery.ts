import type { AxiosInstance } from 'axios';

import type { ListResponse } from '@core/common/api';
import type { Exercise } from '@core/exercises/schemas';

import { PERSISTED_QUERY } from '../api/queryClient';

interface ExercisesQuery {
  queryKey: string[];
  queryFn: () => Promise<Exercise[]>;
}

/** Each account refresh and the server's signal refetch the library, so a mounting row need not. */
const REFETCH_OPTIONS = { refetchOnMount: false, retryOnMount: false };

export function createExercisesQuery(api: AxiosInstance): ExercisesQuery {
  return {
    ...PERSISTED_QUERY,
    ...REFETCH_OPTIONS,
    queryKey: ['exercises'],
    queryFn: async () => (await api.get<ListResponse<Exercise>>('/exercises')).data.items,
  };
}
