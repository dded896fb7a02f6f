import { and, eq, isNull } from 'drizzle-orm';

import type { User } from '@core/accounts/schemas';
import { createFieldError } from '@core/common/api';
import type { Edit } from '@core/sync/collections';

import { users } from '../accounts/tables';
import { getUser } from '../accounts/users';
import { openCoachThread } from '../chat/coachThread';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/database';
import { RequestError } from '../http/RequestError';
import { signalAccountChanged, signalResourceChanged } from '../realtime/signals';
import { saveRecords } from '../sync/applyMutations';
import { type MemberTransaction, runMemberTransaction } from '../sync/memberTransaction';
import { listRecords } from '../sync/recordQueries';

/** The row lock keeps the coach from being deactivated before the assignment commits. */
export async function lockActiveCoach(database: Transaction, coachId: string): Promise<void> {
  const [coach] = await database
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.id, coachId),
        eq(users.role, 'coach'),
        isNull(users.suspendedAt),
        isNull(users.deletedAt),
      ),
    )
    .for('share');
  if (!coach)
    throw new RequestError(
      400,
      createFieldError('validation_failed', 'coachId', 'must be the id of an active coach'),
    );
}

async function revokeSharing(transaction: MemberTransaction): Promise<void> {
  const { database, member } = transaction;
  await database
    .update(users)
    .set({ isCycleSharedWithCoach: false })
    .where(eq(users.id, member.id));
  const photos = await listRecords(database, member.id, 'progressPhotos');
  const edits = photos
    .filter((photo) => photo.sharedWithCoach)
    .map(({ id }): Edit => ({
      collection: 'progressPhotos',
      record: { id, sharedWithCoach: false },
    }));
  await saveRecords(transaction, 'server', edits);
}

/** A null `coachId` unassigns. A change makes the member's photos and cycle log private again. */
export async function assignCoach(
  context: ServerContext,
  memberId: string,
  coachId: string | null,
): Promise<User> {
  const formerCoachId = await runMemberTransaction(context, memberId, async (transaction) => {
    const { database, member } = transaction;
    if (member.coachId === coachId) return coachId;
    if (coachId) {
      await lockActiveCoach(database, coachId);
      await openCoachThread(database, memberId, coachId);
    }
    const coachAssignedAt = coachId && new Date().toISOString();
    await database.update(users).set({ coachId, coachAssignedAt }).where(eq(users.id, memberId));
    await revokeSharing(transaction);
    return member.coachId;
  });

  signalAccountChanged(context, memberId);
  context.recordSignals.sendSignal({ id: memberId, coachId: formerCoachId });
  context.recordSignals.sendSignal({ id: memberId, coachId });
  signalResourceChanged(context, [memberId, formerCoachId, coachId], 'threads');
  return getUser(context.database, memberId);
}
