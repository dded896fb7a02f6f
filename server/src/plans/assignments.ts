import { createFieldError } from '@core/common/api';
import { isDateInRange, type IsoDate } from '@core/common/dates';
import {
  type AssignmentStart,
  createPropagationEdits,
  createStartEdits,
  getStartDateRange,
} from '@core/plans/assignments';
import { createCancellationEdits, createReplacementEdits } from '@core/plans/endAssignment';
import type { AssignPlanRequest } from '@core/plans/schemas';

import { getDateInTimezone } from '../accounts/timezones';
import { assertCoachAccess, getAccessibleMember } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { signalResourceChanged } from '../realtime/signals';
import { saveRecords } from '../sync/applyMutations';
import { type MemberTransaction, runMemberTransaction } from '../sync/memberTransaction';
import { readChanges, selectIds } from '../sync/recordQueries';
import { readActiveAssignment } from './activeAssignment';
import { findPlan, getPlan, type PlanKey } from './planQueries';

async function hasAssignment(
  { database, member }: MemberTransaction,
  assignmentId: string,
): Promise<boolean> {
  const selection = selectIds('planAssignments', [assignmentId]);
  return (await readChanges(database, member.id, [selection])).length > 0;
}

function assertStartDate(startDate: IsoDate, today: IsoDate): void {
  const range = getStartDateRange(today);
  if (isDateInRange(startDate, range)) return;
  const message = `must be between ${range.from} and ${range.to}, received ${startDate}`;
  throw new RequestError(400, createFieldError('start_date_out_of_range', 'startDate', message));
}

/** Replaces the member's active assignment. Does nothing if she already has one with `start.id`. */
export function startAssignment(
  context: ServerContext,
  key: PlanKey,
  memberId: string,
  start: AssignmentStart,
): Promise<void> {
  return runMemberTransaction(context, memberId, async (transaction) => {
    assertCoachAccess({ userId: key.coachId }, transaction.member);
    if (await hasAssignment(transaction, start.id)) return;
    // The lock makes a concurrent save wait, so its propagation includes this assignment.
    const plan = await getPlan(transaction.database, key, 'share');
    if (plan.workouts.length === 0)
      throw new RequestError(400, createFieldError('empty_plan', 'planId', 'has no workouts'));
    const previousState = await readActiveAssignment(transaction);
    await saveRecords({ ...transaction, loadedRecords: previousState?.records }, 'server', [
      ...(previousState ? createReplacementEdits(previousState, start.startDate) : []),
      ...createStartEdits(plan, start),
    ]);
  });
}

/** Validates every member before it assigns the plan to the first. */
export async function assignPlan(
  context: ServerContext,
  key: PlanKey,
  { assignmentId, memberIds, startDate }: AssignPlanRequest,
): Promise<void> {
  for (const memberId of memberIds) {
    const member = await getAccessibleMember(context.database, { userId: key.coachId }, memberId);
    assertStartDate(startDate, getDateInTimezone(member.timezone));
  }
  for (const memberId of memberIds) {
    await startAssignment(context, key, memberId, { id: assignmentId, startDate });
  }
  signalResourceChanged(context, [key.coachId], 'plans');
}

/** Gives an assignment that is active again the workouts that its successor had removed. */
async function restoreResumedWorkouts(
  transaction: MemberTransaction,
  coachId: string,
): Promise<void> {
  const state = await readActiveAssignment(transaction);
  if (!state) return;
  const plan = await findPlan(transaction.database, { coachId, planId: state.assignment.planId });
  if (plan) await saveRecords(transaction, 'server', createPropagationEdits(state, plan));
}

/** Does nothing if the assignment is no longer active. */
export async function cancelAssignment(
  context: ServerContext,
  coachId: string,
  { memberId, assignmentId }: { memberId: string; assignmentId: string },
): Promise<void> {
  await runMemberTransaction(context, memberId, async (transaction) => {
    assertCoachAccess({ userId: coachId }, transaction.member);
    if (!(await hasAssignment(transaction, assignmentId)))
      throw createNotFoundError('assignmentId', assignmentId);
    const state = await readActiveAssignment(transaction);
    if (state?.assignment.id !== assignmentId) return;
    await saveRecords(transaction, 'server', createCancellationEdits(state));
    await restoreResumedWorkouts(transaction, coachId);
  });
  signalResourceChanged(context, [coachId], 'plans');
}
