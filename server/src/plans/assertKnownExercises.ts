import { createFieldError } from '@core/common/api';
import type { WorkoutItem } from '@core/training/schemas';

import type { Queryable } from '../db/database';
import { exercises } from '../exercises/tables';
import { RequestError } from '../http/RequestError';

/** Accepts archived exercises, so that a plan that contains one can still be edited. */
export async function assertKnownExercises(
  database: Queryable,
  items: readonly WorkoutItem[],
): Promise<void> {
  const rows = await database.select({ id: exercises.id }).from(exercises);
  const knownIds = new Set(rows.map(({ id }) => id));
  const unknownItem = items.find(({ exerciseId }) => !knownIds.has(exerciseId));
  if (!unknownItem) return;
  const message = `${unknownItem.exerciseId} is not in the exercise library`;
  throw new RequestError(400, createFieldError('unknown_exercise', 'exerciseId', message));
}
