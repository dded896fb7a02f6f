import { randomUUID } from 'node:crypto';

import { and, eq, ne, sql } from 'drizzle-orm';

import type { ExerciseUpdate, NewExercise } from '@core/admin/exercises';
import { createFieldError } from '@core/common/api';
import type { Exercise } from '@core/exercises/schemas';

import type { ServerContext } from '../context';
import { exercises } from '../exercises/tables';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { broadcastResourceChanged } from './broadcastResourceChanged';
import { isUploadedFileUrl } from './exerciseUploads';

const FILE_FIELDS = [
  { field: 'videoUrl', fileType: 'video' },
  { field: 'thumbUrl', fileType: 'thumbnail' },
] as const;

/** Validates the name and file URLs of `exercise` where they differ from `storedExercise`. */
async function validateExercise(
  { configuration, database }: ServerContext,
  exercise: Exercise,
  storedExercise?: Exercise,
): Promise<void> {
  for (const { field, fileType } of FILE_FIELDS) {
    const url = exercise[field];
    if (url !== storedExercise?.[field] && !isUploadedFileUrl(configuration, fileType, url)) {
      const message = `must be the URL of an uploaded ${fileType}`;
      throw new RequestError(400, createFieldError('upload_not_found', field, message));
    }
  }

  if (exercise.name === storedExercise?.name) return;
  const duplicateCount = await database.$count(
    exercises,
    and(ne(exercises.id, exercise.id), sql`lower(${exercises.name}) = lower(${exercise.name})`),
  );
  if (duplicateCount > 0)
    throw new RequestError(409, createFieldError('exercise_name_taken', 'name', 'must be unique'));
}

export async function createExercise(
  context: ServerContext,
  fields: NewExercise,
): Promise<Exercise> {
  // A UUID cannot collide with the slug of an exercise that a later release bundles.
  const exercise = { ...fields, id: randomUUID(), isArchived: false };
  await validateExercise(context, exercise);
  await context.database.insert(exercises).values(exercise);
  broadcastResourceChanged(context, 'exercises');
  return exercise;
}

export async function updateExercise(
  context: ServerContext,
  exerciseId: string,
  changes: ExerciseUpdate,
): Promise<Exercise> {
  const { database } = context;
  const [storedExercise] = await database
    .select()
    .from(exercises)
    .where(eq(exercises.id, exerciseId));
  if (!storedExercise) throw createNotFoundError('exerciseId', exerciseId);
  if (Object.keys(changes).length === 0) return storedExercise;

  const exercise = { ...storedExercise, ...changes };
  await validateExercise(context, exercise, storedExercise);
  await database.update(exercises).set(changes).where(eq(exercises.id, exerciseId));
  broadcastResourceChanged(context, 'exercises');
  return exercise;
}
