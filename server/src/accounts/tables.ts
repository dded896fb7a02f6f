import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { ROLES } from '@core/accounts/schemas';
import { QUANTITIES } from '@core/common/quantities';
import { UNIT_SYSTEMS } from '@core/common/units';

import { checkRange, creationColumns, isoTimestamp } from '../db/columns';

export const roleEnum = pgEnum('user_role', ROLES);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: roleEnum().notNull(),
    email: text().notNull().unique(),
    isEmailVerified: boolean().notNull().default(false),
    passwordHash: text(),
    name: text().notNull().default(''),
    birthDate: date(),
    heightCm: doublePrecision(),
    units: text({ enum: UNIT_SYSTEMS }).notNull().default('metric'),
    timezone: text().notNull().default('UTC'),
    coachId: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    coachAssignedAt: isoTimestamp(),
    preferredWorkoutTime: text().notNull().default('18:00'),
    workoutReminderTime: text(),
    isWorkoutReminderEnabled: boolean().notNull().default(true),
    measurementReminderTime: text(),
    measurementReminderWeekday: integer().notNull().default(1),
    isUnreadEmailEnabled: boolean().notNull().default(true),
    isCycleLogEnabled: boolean().notNull().default(false),
    isCycleSharedWithCoach: boolean().notNull().default(false),
    areCaloriesHidden: boolean().notNull().default(false),
    isWeightHidden: boolean().notNull().default(false),
    /** The version of the member's most recently changed record. */
    syncVersion: integer().notNull().default(0),
    syncEpoch: uuid().notNull().defaultRandom(),
    /** Set for a suspended member or a deactivated coach, who cannot sign in. */
    suspendedAt: isoTimestamp(),
    /** Set between the deletion request and the purge. */
    deletedAt: isoTimestamp(),
    ...creationColumns,
  },
  (table) => [
    index().on(table.coachId),
    index('users_deleted_index')
      .on(table.id)
      .where(sql`${table.deletedAt} is not null`),
    checkRange('users_height_range', table.heightCm, QUANTITIES.height),
    check('users_coach_of_member', sql`${table.coachId} is null or ${table.role} = 'member'`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Set for a paired watch, whose session has the restricted `watch` role. */
    watchName: text(),
    ...creationColumns,
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    /** Null once the account is deleted. The token's holder then learns of the deletion. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    predecessorHash: text(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const linkCodes = pgTable(
  'link_codes',
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({
      enum: ['signIn', 'verifyEmail', 'resetPassword', 'inviteCoach', 'deleteAccount'],
    }).notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The column order is the one that rate-limiter-flexible inserts by position. */
export const attemptCounters = pgTable('attempt_counters', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
