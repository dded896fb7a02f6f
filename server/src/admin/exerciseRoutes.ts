import * as z from 'zod';

import {
  EXERCISE_FILE_TYPES,
  exerciseUpdateSchema,
  MAX_FILE_BYTES,
  newExerciseSchema,
} from '@core/admin/exercises';
import { recordIdSchema } from '@core/common/fields';
import { exerciseSchema } from '@core/exercises/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { ADMIN_ONLY } from '../http/routeOptions';
import { createExercise, updateExercise } from './exerciseLibrary';
import { storeExerciseFile } from './exerciseUploads';

const FILE_CONTENT_TYPE = 'application/octet-stream';

const exerciseResponse = { 200: z.object({ exercise: exerciseSchema }) };
const fileSchema = z
  .instanceof(Buffer, { error: `must be ${FILE_CONTENT_TYPE}` })
  .meta({ type: 'string', format: 'binary' });

export function registerExerciseRoutes(app: App, context: ServerContext): void {
  app.post(
    '/admin/exercises',
    {
      config: ADMIN_ONLY,
      schema: { summary: 'Add an exercise', body: newExerciseSchema, response: exerciseResponse },
    },
    async ({ body }) => ({ exercise: await createExercise(context, body) }),
  );

  app.patch(
    '/admin/exercises/:exerciseId',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Edit, archive or restore an exercise',
        params: z.object({ exerciseId: recordIdSchema }),
        body: exerciseUpdateSchema,
        response: exerciseResponse,
      },
    },
    async ({ params, body }) => ({
      exercise: await updateExercise(context, params.exerciseId, body),
    }),
  );
}

/** The body is the file itself, so Fastify refuses an oversized one by its Content-Length. */
export function registerUploadRoutes(app: App, { configuration }: ServerContext): void {
  app.addContentTypeParser(FILE_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  for (const fileType of EXERCISE_FILE_TYPES) {
    const bodyLimit = MAX_FILE_BYTES[fileType];
    app.post(
      `/admin/exercise-files/${fileType}`,
      {
        config: ADMIN_ONLY,
        bodyLimit,
        schema: {
          summary: `Upload an exercise ${fileType} of at most ${bodyLimit} bytes`,
          consumes: [FILE_CONTENT_TYPE],
          body: fileSchema,
          response: { 200: z.object({ url: z.string() }) },
        },
      },
      async ({ body }) => ({ url: await storeExerciseFile(configuration, fileType, body) }),
    );
  }
}
