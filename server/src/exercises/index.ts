import fastifyStatic from '@fastify/static';
import * as z from 'zod';

import { createListSchema } from '@core/common/api';
import { exerciseSchema } from '@core/exercises/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { FILE_SOURCES, FILE_URL_PREFIX, getFileDirectory } from './exerciseFiles';
import { installCatalog } from './installCatalog';
import { exercises } from './tables';

const fileParamsSchema = z.object({
  source: z.enum(FILE_SOURCES),
  contentHash: z.hex().describe('Distinguishes the versions of a file in caches'),
  fileName: z.string().regex(/^[\w-]+\.(mp4|webp|jpg)$/, 'must name an MP4, WebP or JPEG file'),
});

export async function registerExercises(
  app: App,
  { configuration, database }: ServerContext,
): Promise<void> {
  await installCatalog(database);
  await app.register(fastifyStatic, { serve: false, immutable: true, maxAge: '1y' });

  const listStatement = database
    .select()
    .from(exercises)
    .orderBy(exercises.name)
    .prepare('list_exercises');

  app.get(
    '/exercises',
    {
      config: { access: ['member', 'coach', 'admin'] },
      schema: {
        summary: 'List the exercise library, including archived exercises',
        response: { 200: createListSchema(exerciseSchema) },
      },
    },
    async () => ({ items: await listStatement.execute() }),
  );

  app.get(
    `${FILE_URL_PREFIX}/:source/:contentHash/:fileName`,
    {
      config: { access: 'public' },
      schema: {
        summary: "Read an exercise's clip or thumbnail, whole or by byte range",
        params: fileParamsSchema,
      },
    },
    ({ params }, reply) =>
      reply.sendFile(params.fileName, getFileDirectory(configuration, params.source)),
  );
}
