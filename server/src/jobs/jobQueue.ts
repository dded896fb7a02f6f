import { setTimeout } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { PendingOperations } from '../PendingOperations';

interface JobDefinition<Payload> {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  cron?: string;
  /** A rejection is retried with exponential backoff. */
  runJob: (payload: Payload) => Promise<void>;
}

export interface JobQueue extends PgBoss {
  /** The queue's statements and jobs in progress. */
  operations: PendingOperations;
}

const STOP_TIMEOUT_MS = 20_000;

export async function startJobQueue(
  { $client: pool }: Database,
  logger: FastifyBaseLogger,
): Promise<JobQueue> {
  const operations = new PendingOperations();
  const jobs = new PgBoss({
    db: { executeSql: (text, values) => operations.trackOperation(pool.query(text, values)) },
  });
  jobs.on('error', (err) => logger.error({ err }, 'Job queue failed'));
  return Object.assign(await jobs.start(), { operations });
}

/** A job that outlasts `STOP_TIMEOUT_MS` is retried after a restart, or by another process. */
export async function stopJobQueue(jobs: JobQueue): Promise<void> {
  const timeout = setTimeout(STOP_TIMEOUT_MS, undefined, { ref: false });
  await jobs.stop({ timeout: STOP_TIMEOUT_MS });
  // `stop` does not wait for a fetch in flight, the cron worker, or the statement that ends a job.
  await Promise.race([jobs.operations.waitUntilIdle(), timeout]);
}

/** Each job runs in one server process. Enqueue it with `context.jobs.send(name, payload)`. */
export async function registerJob<Payload extends object>(
  { jobs, logger }: ServerContext,
  { name, cron, runJob }: JobDefinition<Payload>,
): Promise<void> {
  await jobs.createQueue(name, { name, retryLimit: 8, retryDelay: 30, retryBackoff: true });
  const workerId: string = await jobs.work<Payload>(name, async (batch) => {
    try {
      for (const job of batch) await jobs.operations.trackOperation(runJob(job.data));
    } catch (err) {
      logger.error({ err, job: name }, 'Job failed');
      throw err;
    } finally {
      // Skips the polling interval, which would limit a backlog to one job in two seconds.
      jobs.notifyWorker(workerId);
    }
  });
  if (cron) await jobs.schedule(name, cron);
}
