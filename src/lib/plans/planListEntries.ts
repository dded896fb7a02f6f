import type { PlanDraft } from '@core/plans/draft';
import type { PlanSummary } from '@core/plans/schemas';

export interface PlanListEntry extends Omit<PlanSummary, 'createdAt' | 'updatedAt'> {
  hasDraft?: boolean;
}

/** Lists each plan once. Plans with a draft come first and show the draft's content. */
export function mergeDraftsIntoPlans(
  plans: readonly PlanSummary[],
  draftsById: Record<string, PlanDraft>,
): PlanListEntry[] {
  const draftEntries = Object.values(draftsById).map(
    ({ id, title, weeks, workouts, baseRevision }): PlanListEntry => ({
      id,
      title,
      weeks,
      revision: baseRevision,
      workoutCount: workouts.length,
      firstExerciseId: workouts[0]?.items[0]?.exerciseId ?? null,
      clientCount: plans.find((plan) => plan.id === id)?.clientCount ?? 0,
      hasDraft: true,
    }),
  );
  return [...draftEntries, ...plans.filter(({ id }) => !(id in draftsById))];
}
