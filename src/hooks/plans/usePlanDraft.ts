import { useStore } from 'zustand';

import { createDraftFromPlan, createEmptyDraft, type PlanDraft } from '@core/plans/draft';

import { useAccount } from '../useAccount';
import { type PlanQuery, usePlan } from './usePlans';

/** Returns the stored draft, or else a draft that equals the saved plan and is not stored yet. */
export function usePlanDraft(planId: string, isNew: boolean): PlanQuery<PlanDraft> {
  const storedDraft = useStore(useAccount().plans.drafts.state, (drafts) => drafts[planId]);
  const query = usePlan(planId, isNew);
  if (storedDraft) return { ...query, data: storedDraft, error: null };
  if (query.data) return { ...query, data: createDraftFromPlan(query.data) };
  return { ...query, data: isNew ? createEmptyDraft(planId) : undefined };
}
