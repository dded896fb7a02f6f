import { convertZodError } from '@core/common/api';
import type { PlanDraft } from '@core/plans/draft';
import { type DuplicatePlanRequest, type Plan, savePlanRequestSchema } from '@core/plans/schemas';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import { AppError } from '../errors';
import { PlanDraftStore } from './PlanDraftStore';

export const PLAN_LIST_QUERY_KEY = ['plans', 'list'];

/** A plan is read when it is opened. As a persisted query, it would be read at every launch. */
const CACHE_KEY_PREFIX = 'cachedPlans:';

export function getPlanQueryKey(planId: string): string[] {
  return ['plans', 'detail', planId];
}

export class PlansModule implements AccountModule {
  readonly drafts: PlanDraftStore;

  constructor(private readonly context: AccountContext) {
    this.drafts = new PlanDraftStore(context.storage);
  }

  load(): Promise<void> {
    return this.drafts.loadDrafts();
  }

  countUnsentItems(): number {
    return Object.keys(this.drafts.state.getState()).length;
  }

  async readCachedPlan(planId: string): Promise<Plan | null> {
    return (await this.context.storage.readValue<Plan>(CACHE_KEY_PREFIX + planId)) ?? null;
  }

  async fetchPlan(planId: string): Promise<Plan> {
    const { plan } = (await this.context.api.get<{ plan: Plan }>(`/plans/${planId}`)).data;
    await this.cachePlan(plan);
    return plan;
  }

  /** Sends `draft` to the server, which passes it on to the plan's clients. */
  async publishDraft(draft: PlanDraft, { overwritesNewerRevision = false } = {}): Promise<void> {
    const baseRevision = overwritesNewerRevision ? undefined : draft.baseRevision;
    const request = savePlanRequestSchema.safeParse({ ...draft, baseRevision });
    if (!request.success) throw new AppError(convertZodError(request.error));
    const { data } = await this.context.api.put<{ plan: Plan }>(`/plans/${draft.id}`, request.data);
    await this.storeSavedPlan(data.plan);

    // Edits that were made during the request remain a draft of the new revision.
    const latestDraft = this.drafts.getDraft(draft.id) ?? draft;
    if (latestDraft === draft) await this.drafts.discardDraft(draft.id);
    else await this.drafts.saveDraft({ ...latestDraft, baseRevision: data.plan.revision });
  }

  async duplicatePlan(planId: string, copy: DuplicatePlanRequest): Promise<void> {
    const { data } = await this.context.api.post<{ plan: Plan }>(`/plans/${planId}/copies`, copy);
    await this.storeSavedPlan(data.plan);
  }

  async deletePlan({ id, baseRevision }: PlanDraft): Promise<void> {
    const { api, queryClient, storage } = this.context;
    if (baseRevision > 0) {
      await api.delete(`/plans/${id}`);
      await storage.removeValues([CACHE_KEY_PREFIX + id]);
      void queryClient.invalidateQueries({ queryKey: PLAN_LIST_QUERY_KEY });
    }
    await this.drafts.discardDraft(id);
  }

  private cachePlan(plan: Plan): Promise<void> {
    const { storage, reportError } = this.context;
    return storage.writeValue(CACHE_KEY_PREFIX + plan.id, plan).catch(reportError);
  }

  private async storeSavedPlan(plan: Plan): Promise<void> {
    const { queryClient } = this.context;
    queryClient.setQueryData(getPlanQueryKey(plan.id), plan);
    await this.cachePlan(plan);
    await queryClient.invalidateQueries({ queryKey: PLAN_LIST_QUERY_KEY });
  }
}
