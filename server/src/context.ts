import type { FastifyBaseLogger } from 'fastify';

import type { AttemptLimiter } from './accounts/attemptLimiter';
import type { Configuration } from './configuration';
import type { Database } from './db/database';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { RecordSignals } from './realtime/RecordSignals';
import type { SocketServer } from './realtime/socketServer';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  configuration: Configuration;
  mailer: Mailer;
  logger: FastifyBaseLogger;
}

/** What every feature receives. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  sockets: SocketServer;
  jobs: JobQueue;
  recordSignals: RecordSignals;
  attemptLimiter: AttemptLimiter;
}
