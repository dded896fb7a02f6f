import { countDaysBetween, DAY_MS, getTrailingRange, listDates } from '../common/dates';
import { isPausedOn, type PausePeriod } from '../wellbeing/pauses';
import {
  type Adherence,
  ATTENTION_REASONS,
  type AttentionReason,
  type ClientSummary,
} from './schemas';

export const LOW_ADHERENCE_PERCENT = 50;
/** Below this many scheduled items, one miss would already count as low adherence. */
const MIN_SCHEDULED_COUNT = 3;
const INACTIVE_DAY_COUNT = 5;
/** A new coach also gets the pain reports of this many days before her assignment. */
export const PAIN_LOOKBACK_DAY_COUNT = 7;
const PLAN_ENDING_DAY_COUNT = 7;
/** A read message expires, because a closing message such as "Thanks" never gets a reply. */
const READ_MESSAGE_TIMEOUT_MS = 3 * DAY_MS;

export interface AttentionSignals {
  /** Her latest workout log with a pain report that the coach has not read. */
  painLogId: string | null;
  /** The time of the thread's last message if the client sent it, otherwise null. */
  unansweredMessageAtMs: number | null;
  hasUnreadCheckIn: boolean;
}

type AttentionInput = AttentionSignals &
  Pick<
    ClientSummary,
    'today' | 'coachAssignedDate' | 'lastLogDate' | 'unreadCount' | 'planEndDate' | 'adherence'
  > & {
    pauses: readonly PausePeriod[];
  };

function isAwaitingReply(
  { unansweredMessageAtMs, unreadCount }: AttentionInput,
  nowMs: number,
): boolean {
  if (unansweredMessageAtMs === null) return false;
  return unreadCount > 0 || nowMs - unansweredMessageAtMs < READ_MESSAGE_TIMEOUT_MS;
}

/** A log, a paused day and the coach's assignment each restart the count. */
function isInactive({ today, lastLogDate, coachAssignedDate, pauses }: AttentionInput): boolean {
  const range = getTrailingRange(today, INACTIVE_DAY_COUNT);
  return (
    coachAssignedDate < range.from &&
    (lastLogDate === null || lastLogDate < range.from) &&
    !listDates(range).some((date) => isPausedOn(pauses, date))
  );
}

function isLowAdherence({ percent, workouts, habits }: Adherence): boolean {
  return (
    percent !== null &&
    percent < LOW_ADHERENCE_PERCENT &&
    workouts.scheduledCount + habits.scheduledCount >= MIN_SCHEDULED_COUNT
  );
}

/** Returns the reasons in descending priority. */
export function listAttentionReasons(input: AttentionInput, nowMs: number): AttentionReason[] {
  const { today, planEndDate } = input;
  const isClientInactive = isInactive(input);
  const conditions: Record<AttentionReason, boolean> = {
    reportedPain: input.painLogId !== null,
    awaitingReply: isAwaitingReply(input, nowMs),
    inactive: isClientInactive,
    unreadCheckIn: input.hasUnreadCheckIn,
    // Inactivity already explains a low adherence.
    lowAdherence:
      !isClientInactive && isLowAdherence(input.adherence) && !isPausedOn(input.pauses, today),
    noPlan: planEndDate === null,
    planEnding:
      planEndDate !== null && countDaysBetween(today, planEndDate) < PLAN_ENDING_DAY_COUNT,
  };
  return ATTENTION_REASONS.filter((reason) => conditions[reason]);
}

function getPriorityIndex({ attentionReasons: [reason] }: ClientSummary): number {
  return reason ? ATTENTION_REASONS.indexOf(reason) : ATTENTION_REASONS.length;
}

/** Orders clients by their first attention reason, then by name. */
export function compareClients(left: ClientSummary, right: ClientSummary): number {
  return getPriorityIndex(left) - getPriorityIndex(right) || left.name.localeCompare(right.name);
}
