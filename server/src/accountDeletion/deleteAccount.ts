import { and, eq, isNull } from 'drizzle-orm';

import { endSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { UserRow } from '../accounts/users';
import { coachReports } from '../community/tables';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/database';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { signalResourceChanged } from '../realtime/signals';
import { PURGE_JOB_NAME } from './purgeAccounts';

async function assertCoachIsDeletable(transaction: Transaction, coachId: string): Promise<void> {
  const clientCount = await transaction.$count(users, eq(users.coachId, coachId));
  if (clientCount > 0) {
    throw new RequestError(409, {
      code: 'coach_has_clients',
      message: `The coach still has ${clientCount} clients`,
    });
  }
  // The purge would remove the reports about her. The error does not tell her that one exists.
  const openReportCount = await transaction.$count(
    coachReports,
    and(eq(coachReports.coachId, coachId), isNull(coachReports.resolvedAt)),
  );
  if (openReportCount > 0) {
    throw new RequestError(409, {
      code: 'deletion_needs_admin',
      message: `An admin must act before coachId ${coachId} can be deleted`,
    });
  }
}

/** Frees the email address, so that she can register again before the purge. */
async function markAccountDeleted(transaction: Transaction, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('update');
  if (!user) throw createNotFoundError('userId', userId);
  if (user.role === 'coach') await assertCoachIsDeletable(transaction, userId);
  await transaction
    .update(users)
    .set({
      deletedAt: new Date().toISOString(),
      email: `${userId}@deleted.invalid`,
      passwordHash: null,
      coachId: null,
    })
    .where(eq(users.id, userId));
  return user;
}

/** Ends the account's sessions and hides its content at once, then queues the purge. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const user = await runTransaction(context.database, (transaction) =>
    markAccountDeleted(transaction, userId),
  );
  await endSessions(context, { userId });
  context.recordSignals.sendSignal(user);
  signalResourceChanged(context, [user.coachId], 'threads');
  await context.jobs.send(PURGE_JOB_NAME, {});
}
