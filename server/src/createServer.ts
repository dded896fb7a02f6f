import { createAttemptLimiter } from './accounts/attemptLimiter';
import type { ServerContext, ServerDependencies } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { registerFeatures } from './features';
import { type App, createApp } from './http/createApp';
import { startJobQueue } from './jobs/jobQueue';
import { acceptConnections } from './realtime/connections';
import { createSocketServer } from './realtime/socketServer';

export interface Server {
  app: App;
  context: ServerContext;
}

/** Migrates the database and builds the server. `app.close()` drains requests and releases it. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { configuration, logger } = dependencies;
  const database = await openDatabase(configuration.databaseUrl, logger);
  await migrateDatabase(database);

  const app = await createApp(dependencies);
  const context: ServerContext = {
    ...dependencies,
    database,
    sockets: createSocketServer(app.server, database, logger),
    jobs: await startJobQueue(database, logger),
    attemptLimiter: createAttemptLimiter(database, configuration.rateLimits),
  };

  app.addHook('preClose', async () => {
    // Closing the transports, unlike a disconnect packet, makes clients reconnect by themselves.
    context.sockets.engine.close();
  });
  app.addHook('onClose', async () => {
    await context.jobs.stop({ graceful: true, wait: true });
    await context.sockets.of('/').adapter.close();
    await database.$client.end();
  });

  acceptConnections(context);
  await app.register((api: App) => registerFeatures(api, context));
  return { app, context };
}
