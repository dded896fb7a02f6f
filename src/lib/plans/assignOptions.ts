import type { ClientSummary } from '@core/coaching/schemas';
import { addDays, type IsoDate } from '@core/common/dates';

/** Returns the day after the last of the clients' plans ends, or null if none has a plan. */
export function getDateAfterPlans(
  clients: readonly Pick<ClientSummary, 'planEndDate'>[],
): IsoDate | null {
  const lastEndDate = clients
    .flatMap(({ planEndDate }) => planEndDate ?? [])
    .sort()
    .at(-1);
  return lastEndDate ? addDays(lastEndDate, 1) : null;
}

/** A plan that is about to end runs to its last day. Any other is replaced today. */
export function getDefaultStartDate(clients: readonly ClientSummary[], today: IsoDate): IsoDate {
  const clientsWithEndingPlan = clients.filter(({ attentionReasons }) =>
    attentionReasons.includes('planEnding'),
  );
  return getDateAfterPlans(clientsWithEndingPlan) ?? today;
}

export function isPlanReplaced({ planEndDate }: ClientSummary, startDate: IsoDate): boolean {
  return planEndDate !== null && startDate <= planEndDate;
}

/** Orders `pinnedIds` first, then the clients who need a plan, and each group by name. */
export function sortAssignableClients(
  clients: readonly ClientSummary[],
  pinnedIds: readonly string[],
): ClientSummary[] {
  function getRank({ id, attentionReasons }: ClientSummary): number {
    if (pinnedIds.includes(id)) return 0;
    return attentionReasons.includes('noPlan') || attentionReasons.includes('planEnding') ? 1 : 2;
  }
  return [...clients].sort(
    (left, right) => getRank(left) - getRank(right) || left.name.localeCompare(right.name),
  );
}
