import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

export const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Serves the exported dev entry as a single-page app. */
export async function startPreviewServer() {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: PREVIEW_DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
