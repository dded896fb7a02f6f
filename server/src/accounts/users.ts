import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type User, userSchema } from '@core/accounts/schemas';
import { createFieldError } from '@core/common/api';

import type { Queryable } from '../db/database';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;
export type NewUser = typeof users.$inferInsert;

const coaches = alias(users, 'coaches');

export async function getUser(database: Queryable, userId: string): Promise<User> {
  const [row] = await database
    .select({ user: users, coachName: coaches.name })
    .from(users)
    .leftJoin(coaches, eq(coaches.id, users.coachId))
    .where(eq(users.id, userId));
  if (!row) throw createNotFoundError('userId', userId);
  return userSchema.parse({
    ...row.user,
    coachName: row.coachName,
    hasPassword: row.user.passwordHash !== null,
  });
}

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletedAt)));
  return user;
}

export async function insertUser(database: Queryable, values: NewUser): Promise<UserRow> {
  const [user] = await database
    .insert(users)
    .values(values)
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user)
    throw new RequestError(409, createFieldError('email_taken', 'email', 'is already registered'));
  return user;
}
