import { and, eq, isNull } from 'drizzle-orm';

import { endSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { UserRow } from '../accounts/users';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/database';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { signalResourceChanged } from '../realtime/signals';
import { PURGE_JOB_NAME } from './purgeAccounts';

/** Frees the email address, so that she can register again before the purge. */
async function markAccountDeleted(transaction: Transaction, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('update');
  if (!user) throw createNotFoundError('userId', userId);
  const clientCount = await transaction.$count(users, eq(users.coachId, userId));
  if (clientCount > 0) {
    throw new RequestError(409, {
      code: 'coach_has_clients',
      message: `The coach still has ${clientCount} clients`,
    });
  }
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
