import path from 'node:path';

import fastifyStatic from '@fastify/static';
import * as z from 'zod';

import type { App } from '../http/createApp';
import { SERVER_DIRECTORY } from '../paths';

const BUILD_DIRECTORY = path.resolve(SERVER_DIRECTORY, '../admin/dist');
const ASSET_DIRECTORY = path.join(BUILD_DIRECTORY, 'assets');

/** Reads the files on each request, so the server can start before the console is built. */
export async function registerConsoleRoutes(app: App): Promise<void> {
  await app.register(fastifyStatic, { serve: false });
  const config = { access: 'public' } as const;

  app.get(
    '/console/assets/:fileName',
    {
      config,
      schema: {
        summary: 'Read an asset of the admin console',
        params: z.object({ fileName: z.string().regex(/^[\w-]+\.\w+$/, 'must be a file name') }),
      },
    },
    ({ params }, reply) =>
      reply.sendFile(params.fileName, ASSET_DIRECTORY, { immutable: true, maxAge: '1y' }),
  );

  for (const url of ['/console', '/console/*']) {
    app.get(url, { config, schema: { summary: 'Show the admin console' } }, (_request, reply) =>
      reply.sendFile('index.html', BUILD_DIRECTORY, { cacheControl: false }),
    );
  }
}
