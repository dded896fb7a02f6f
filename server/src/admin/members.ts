import { and, asc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { AdminMember, MemberFilter, MemberStatus } from '@core/admin/accounts';
import { createPage, type Page, PAGE_SIZE } from '@core/admin/paging';

import { endSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/RequestError';

export const assignedCoaches = alias(users, 'assigned_coaches');

const isMember = and(eq(users.role, 'member'), isNull(users.deletedAt));

const memberStatus = sql<MemberStatus>`case
  when ${users.suspendedAt} is not null then 'suspended'
  when ${users.coachId} is not null then 'coached'
  when ${users.name} = '' or ${users.birthDate} is null then 'onboarding'
  else 'waiting' end`;

/** Requires a left join of `assignedCoaches`. */
export const memberColumns = {
  id: users.id,
  name: users.name,
  email: users.email,
  coachId: users.coachId,
  coachName: assignedCoaches.name,
  createdAt: users.createdAt,
  status: memberStatus,
};

function removeCaseAndAccents(text: SQL | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** `strpos` has no wildcards, so each term of `query` matches literally. */
function createSearchConditions(query: string): SQL[] {
  const searchText = removeCaseAndAccents(sql`${users.name} || ' ' || ${users.email}`);
  const terms = query.match(/\S+/g) ?? [];
  return terms.map((term) => sql`strpos(${searchText}, ${removeCaseAndAccents(term)}) > 0`);
}

/** Sorts waiting members first, by sign-up time, and the others by name. */
export async function listMembers(
  database: Database,
  { query, status, coachId, cursor }: MemberFilter,
): Promise<Page<AdminMember>> {
  const condition = and(
    isMember,
    status ? eq(memberStatus, status) : undefined,
    coachId ? eq(users.coachId, coachId) : undefined,
    ...createSearchConditions(query),
  );
  const members = await database
    .select(memberColumns)
    .from(users)
    .leftJoin(assignedCoaches, eq(assignedCoaches.id, users.coachId))
    .where(condition)
    .orderBy(
      sql`case when ${memberStatus} = 'waiting' then ${users.createdAt} end nulls last`,
      sql`nullif(lower(${users.name}), '') nulls last`,
      asc(users.id),
    )
    .limit(PAGE_SIZE)
    .offset(cursor);
  return createPage(members, cursor, await database.$count(users, condition));
}

export async function countWaitingMembers(database: Database): Promise<number> {
  return database.$count(users, and(isMember, eq(memberStatus, 'waiting')));
}

export async function setMemberSuspended(
  context: ServerContext,
  memberId: string,
  isSuspended: boolean,
): Promise<void> {
  const [member] = await context.database
    .update(users)
    .set({ suspendedAt: isSuspended ? sql`now()` : null })
    .where(and(eq(users.id, memberId), isMember))
    .returning({ id: users.id, coachId: users.coachId });
  if (!member) throw createNotFoundError('memberId', memberId);
  if (isSuspended) await endSessions(context, { userId: memberId });
  context.recordSignals.sendSignal(member);
}
