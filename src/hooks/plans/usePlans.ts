import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ListResponse } from '@core/common/api';
import type { PlanDraft } from '@core/plans/draft';
import type { Plan, PlanSummary } from '@core/plans/schemas';

import { PERSISTED_QUERY } from '@/lib/api/queryClient';
import { getPlanQueryKey, PLAN_LIST_QUERY_KEY } from '@/lib/plans/plansModule';

import { useAccount } from '../useAccount';

export interface PlanQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function usePlans(): UseQueryResult<PlanSummary[]> {
  const { api } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: PLAN_LIST_QUERY_KEY,
    queryFn: async () => (await api.get<ListResponse<PlanSummary>>('/plans')).data.items,
  });
}

export function usePlanDrafts(): Record<string, PlanDraft> {
  return useStore(useAccount().plans.drafts.state);
}

/** Reads the saved plan, and the phone's copy until it arrives. `isNew` waits for the first save. */
export function usePlan(planId: string, isNew = false): PlanQuery<Plan> {
  const { plans } = useAccount();
  const { data: cachedPlan } = useQuery({
    queryKey: ['cachedPlans', planId],
    queryFn: () => plans.readCachedPlan(planId),
    gcTime: 0,
  });
  const { data, error, refetch } = useQuery<Plan>({
    queryKey: getPlanQueryKey(planId),
    queryFn: () => plans.fetchPlan(planId),
    enabled: ({ state }) => !isNew || state.data !== undefined,
  });
  return { data: data ?? cachedPlan ?? undefined, error, refetch };
}
