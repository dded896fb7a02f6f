import type { IsoDate } from '../common/dates';
import { hasPlanEnded } from '../plans/assignments';
import { getPlanEndDate } from '../training/schedule';
import type { PlanAssignment } from '../training/schemas';
import { findUnfinishedPause, isPausedOn } from '../wellbeing/pauses';
import type { PauseInput } from '../wellbeing/schemas';
import { type AdherenceInput, calculateAdherence } from './adherence';
import { type AttentionSignals, listAttentionReasons } from './attention';
import type { ClientSummary } from './schemas';

/** The recent activity of one client, from which her summary derives. */
export interface ClientActivity
  extends
    AdherenceInput,
    AttentionSignals,
    Pick<ClientSummary, 'id' | 'name' | 'coachAssignedDate' | 'lastLogDate' | 'unreadCount'> {
  activeAssignment: Pick<PlanAssignment, 'title' | 'startDate' | 'weeks'> | null;
  pauses: readonly PauseInput[];
}

function summarizePlan(
  assignment: ClientActivity['activeAssignment'],
  today: IsoDate,
): Pick<ClientSummary, 'planTitle' | 'planStartDate' | 'planEndDate'> {
  return assignment && !hasPlanEnded(assignment, today)
    ? {
        planTitle: assignment.title,
        planStartDate: assignment.startDate,
        planEndDate: getPlanEndDate(assignment),
      }
    : { planTitle: null, planStartDate: null, planEndDate: null };
}

export function summarizeClient(activity: ClientActivity, nowMs: number): ClientSummary {
  const { id, name, today, coachAssignedDate, lastLogDate, unreadCount, pauses } = activity;
  const plan = summarizePlan(activity.activeAssignment, today);
  const adherence = calculateAdherence(activity);
  return {
    id,
    name,
    today,
    coachAssignedDate,
    lastLogDate,
    unreadCount,
    ...plan,
    pause: findUnfinishedPause(pauses, today) ?? null,
    isPaused: isPausedOn(pauses, today),
    adherence,
    attentionReasons: listAttentionReasons({ ...activity, ...plan, adherence }, nowMs),
  };
}
