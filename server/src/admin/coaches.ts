import { and, count, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { AdminCoach, NewCoach } from '@core/admin/accounts';
import { createFieldError } from '@core/common/api';

import { assertMailAvailable, sendSignInLink } from '../accounts/linkEmails';
import { endSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { insertUser } from '../accounts/users';
import type { ServerContext } from '../context';
import { type Queryable, runTransaction } from '../db/database';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { assignCoach } from './assignCoach';

const clients = alias(users, 'clients');

const isCoach = and(eq(users.role, 'coach'), isNull(users.deletedAt));

const coachStatus = sql<AdminCoach['status']>`case
  when ${users.suspendedAt} is not null then 'deactivated'
  when ${users.isEmailVerified} then 'active'
  else 'invited' end`;

/** Sorts by name, with deactivated coaches last. `coachId` restricts the list to one coach. */
export function listCoaches(database: Queryable, coachId?: string): Promise<AdminCoach[]> {
  return database
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      status: coachStatus,
      clientCount: count(clients.id),
    })
    .from(users)
    .leftJoin(clients, eq(clients.coachId, users.id))
    .where(and(isCoach, coachId ? eq(users.id, coachId) : undefined))
    .groupBy(users.id)
    .orderBy(isNotNull(users.suspendedAt), sql`lower(${users.name})`, users.id);
}

async function getCoach(database: Queryable, coachId: string): Promise<AdminCoach> {
  const [coach] = await listCoaches(database, coachId);
  if (!coach) throw createNotFoundError('coachId', coachId);
  return coach;
}

export async function createCoach(context: ServerContext, fields: NewCoach): Promise<AdminCoach> {
  await assertMailAvailable(context);
  const user = await insertUser(context.database, { ...fields, role: 'coach' });
  await sendSignInLink(context, user, 'inviteCoach');
  return getCoach(context.database, user.id);
}

export async function resendInvitation(context: ServerContext, coachId: string): Promise<void> {
  const coach = await getCoach(context.database, coachId);
  if (coach.status !== 'invited') {
    throw new RequestError(409, {
      code: 'coach_not_invited',
      message: `The status of coachId ${coachId} is ${coach.status}, expected invited`,
    });
  }
  await assertMailAvailable(context);
  await sendSignInLink(context, { ...coach, role: 'coach' }, 'inviteCoach');
}

/**
 * Returns the number of moved clients. A null `targetCoachId` unassigns them. Each client moves in
 * her own transaction, so repeating an interrupted call moves the remainder.
 */
export async function transferClients(
  context: ServerContext,
  coachId: string,
  targetCoachId: string | null,
): Promise<number> {
  await getCoach(context.database, coachId);
  if (targetCoachId === coachId) {
    const message = 'must differ from coachId';
    throw new RequestError(400, createFieldError('validation_failed', 'targetCoachId', message));
  }
  const members = await context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.coachId, coachId));
  for (const { id } of members) await assignCoach(context, id, targetCoachId);
  return members.length;
}

export async function setCoachActive(
  context: ServerContext,
  coachId: string,
  isActive: boolean,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    // The update's row lock conflicts with `lockActiveCoach`, so the count that follows is final.
    await transaction
      .update(users)
      .set({ suspendedAt: isActive ? null : sql`now()` })
      .where(and(eq(users.id, coachId), isCoach));
    const { clientCount } = await getCoach(transaction, coachId);
    if (!isActive && clientCount > 0) {
      throw new RequestError(409, {
        code: 'coach_has_clients',
        message: `coachId ${coachId} has a clientCount of ${clientCount}, expected 0`,
      });
    }
  });
  if (!isActive) await endSessions(context, { userId: coachId });
}
