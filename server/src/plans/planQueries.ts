import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';

import { hasPlanEnded } from '@core/plans/assignments';
import type { Plan, PlanSummary } from '@core/plans/schemas';

import { users } from '../accounts/tables';
import { getDateInTimezone } from '../accounts/timezones';
import type { Queryable } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { planAssignments } from '../training/tables';
import { plans } from './tables';

/** Every access names the coach, so another coach's plan is reported as not found. */
export interface PlanKey {
  coachId: string;
  planId: string;
}

export function matchPlan({ coachId, planId }: PlanKey): SQL | undefined {
  return and(eq(plans.id, planId), eq(plans.coachId, coachId));
}

export async function findPlan(
  database: Queryable,
  key: PlanKey,
  lockStrength?: LockStrength,
): Promise<Plan | undefined> {
  const query = database.select().from(plans).where(matchPlan(key));
  const [plan] = await (lockStrength ? query.for(lockStrength) : query);
  return plan;
}

export async function getPlan(
  database: Queryable,
  key: PlanKey,
  lockStrength?: LockStrength,
): Promise<Plan> {
  const plan = await findPlan(database, key, lockStrength);
  if (!plan) throw createNotFoundError('planId', key.planId);
  return plan;
}

/** Returns the active assignments of the coach's current clients that have not ended. */
export async function listCurrentAssignments(
  database: Queryable,
  coachId: string,
): Promise<{ memberId: string; planId: string }[]> {
  const { memberId, planId, startDate, weeks, status } = planAssignments;
  const rows = await database
    .select({ memberId, planId, startDate, weeks, timezone: users.timezone })
    .from(planAssignments)
    .innerJoin(users, eq(users.id, memberId))
    .where(and(eq(users.coachId, coachId), isNull(users.deletedAt), eq(status, 'active')));
  return rows.filter((row) => !hasPlanEnded(row, getDateInTimezone(row.timezone)));
}

/** Returns the coach's plans, the most recently changed first. */
export async function listPlans(database: Queryable, coachId: string): Promise<PlanSummary[]> {
  const { workouts, ...summaryColumns } = getTableColumns(plans);
  const [rows, assignments] = await Promise.all([
    database
      .select({
        ...summaryColumns,
        workoutCount: sql<number>`jsonb_array_length(${workouts})`,
        firstExerciseId: sql<string | null>`${workouts} #>> '{0,items,0,exerciseId}'`,
      })
      .from(plans)
      .where(eq(plans.coachId, coachId))
      .orderBy(desc(plans.updatedAt)),
    listCurrentAssignments(database, coachId),
  ]);
  return rows.map((row) => ({
    ...row,
    clientCount: assignments.filter(({ planId }) => planId === row.id).length,
  }));
}
