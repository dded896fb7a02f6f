import { isDeepStrictEqual } from 'node:util';

import { createFieldError } from '@core/common/api';
import type { DuplicatePlanRequest, Plan, SavePlanRequest } from '@core/plans/schemas';

import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/database';
import { RequestError } from '../http/RequestError';
import { signalResourceChanged } from '../realtime/signals';
import { assertKnownExercises } from './assertKnownExercises';
import { getPlan, matchPlan, type PlanKey } from './planQueries';
import { propagatePlan } from './propagatePlan';
import { plans } from './tables';

async function upsertPlan(
  database: Transaction,
  key: PlanKey,
  { baseRevision, ...content }: SavePlanRequest,
): Promise<Plan> {
  const updatedAt = new Date().toISOString();
  await database
    .insert(plans)
    .values({ ...content, id: key.planId, coachId: key.coachId, revision: 1, updatedAt })
    .onConflictDoNothing();
  const stored = await getPlan(database, key, 'update');
  // Equal content means a new plan, or a retry after a lost response.
  if (isDeepStrictEqual({ ...stored, ...content }, stored)) return stored;

  if (baseRevision !== undefined && baseRevision !== stored.revision) {
    const message = `must be ${stored.revision}, received ${baseRevision}`;
    throw new RequestError(409, createFieldError('revision_conflict', 'baseRevision', message));
  }
  const update = { ...content, revision: stored.revision + 1, updatedAt };
  await database.update(plans).set(update).where(matchPlan(key));
  return { ...stored, ...update };
}

/** Creates or replaces a plan and updates its clients. A retry finishes an interrupted update. */
export async function savePlan(
  context: ServerContext,
  key: PlanKey,
  request: SavePlanRequest,
): Promise<Plan> {
  await assertKnownExercises(
    context.database,
    request.workouts.flatMap(({ items }) => items),
  );
  const plan = await runTransaction(context.database, (database) =>
    upsertPlan(database, key, request),
  );
  await propagatePlan(context, key);
  signalResourceChanged(context, [key.coachId], 'plans');
  return plan;
}

export async function duplicatePlan(
  context: ServerContext,
  key: PlanKey,
  { id, title }: DuplicatePlanRequest,
): Promise<Plan> {
  const { weeks, workouts } = await getPlan(context.database, key);
  return savePlan(context, { ...key, planId: id }, { title, weeks, workouts, baseRevision: 0 });
}

/** Clients keep their assignments, which hold copies of the workouts. */
export async function deletePlan(context: ServerContext, key: PlanKey): Promise<void> {
  await context.database.delete(plans).where(matchPlan(key));
  signalResourceChanged(context, [key.coachId], 'plans');
}
