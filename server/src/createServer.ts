import { createAttemptLimiter } from './accounts/attemptLimiter';
import type { ServerContext, ServerDependencies } from './context';
import { closeDatabase, type Database, openDatabase } from './db/database';
import { migrateDatabase, runWithStartupLock } from './db/migrateDatabase';
import { registerFeatures } from './features';
import { type App, createApp } from './http/createApp';
import { startJobQueue, stopJobQueue } from './jobs/jobQueue';
import { acceptConnections } from './realtime/connections';
import { RecordSignals } from './realtime/RecordSignals';
import { createSocketServer } from './realtime/socketServer';

export interface Server {
  app: App;
  context: ServerContext;
}

function registerShutdownHooks(
  app: App,
  { database, jobs, recordSignals, sockets }: ServerContext,
): void {
  app.addHook('preClose', async () => {
    // Closing the transports, unlike a disconnect packet, makes clients reconnect by themselves.
    sockets.engine.close();
    // Otherwise the connection of a request in flight delays the shutdown by the keep-alive timeout.
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', async () => {
    await stopJobQueue(jobs);
    recordSignals.close();
    await sockets.of('/').adapter.close();
    await closeDatabase(database);
  });
}

async function buildServer(dependencies: ServerDependencies, database: Database): Promise<Server> {
  const { configuration, logger } = dependencies;
  const app = await createApp(dependencies);
  const sockets = createSocketServer(app.server, database, logger);
  const context: ServerContext = {
    ...dependencies,
    database,
    sockets,
    recordSignals: new RecordSignals(sockets),
    jobs: await startJobQueue(database, logger),
    attemptLimiter: createAttemptLimiter(database, configuration.rateLimits),
  };
  registerShutdownHooks(app, context);
  acceptConnections(context);
  await app.register((api: App) => registerFeatures(api, context));
  return { app, context };
}

/** Migrates the database and builds the server. `app.close()` drains requests and releases it. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const database = await openDatabase(dependencies.configuration.databaseUrl, dependencies.logger);
  // The lock also covers the features, because each job queue that they create is a new table.
  return runWithStartupLock(database, async () => {
    await migrateDatabase(database);
    return buildServer(dependencies, database);
  });
}
