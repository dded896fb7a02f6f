import { createPropagationEdits } from '@core/plans/assignments';

import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import { saveRecords } from '../sync/applyMutations';
import { type MemberTransaction, runMemberTransaction } from '../sync/memberTransaction';
import { readActiveAssignment } from './activeAssignment';
import { getPlan, listCurrentAssignments, type PlanKey } from './planQueries';

/** Reads everything under the member's lock, so concurrent saves converge on the latest revision. */
async function updateAssignment(transaction: MemberTransaction, key: PlanKey): Promise<void> {
  if (transaction.member.coachId !== key.coachId) return;
  const state = await readActiveAssignment(transaction);
  if (state?.assignment.planId !== key.planId) return;
  const plan = await getPlan(transaction.database, key);
  const edits = createPropagationEdits(state, plan);
  await saveRecords({ ...transaction, loadedRecords: state.records }, 'server', edits);
}

function ignoreDeletedMember(error: unknown): void {
  const isNotFound = error instanceof RequestError && error.body.code === 'not_found';
  if (!isNotFound) throw error;
}

/** Applies the stored plan to each of the coach's clients who currently follows it. */
export async function propagatePlan(context: ServerContext, key: PlanKey): Promise<void> {
  const assignments = await listCurrentAssignments(context.database, key.coachId);
  for (const { memberId } of assignments.filter(({ planId }) => planId === key.planId)) {
    await runMemberTransaction(context, memberId, (transaction) =>
      updateAssignment(transaction, key),
    ).catch(ignoreDeletedMember);
  }
}
