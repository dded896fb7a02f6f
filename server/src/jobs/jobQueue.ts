import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';

export interface JobDefinition<Payload> {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  cron?: string;
  /** A rejection is retried with exponential backoff. */
  runJob: (payload: Payload) => Promise<void>;
}

const STOP_TIMEOUT_MS = 20_000;

export async function startJobQueue(
  database: Database,
  logger: FastifyBaseLogger,
): Promise<PgBoss> {
  const jobs = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  });
  jobs.on('error', (err) => logger.error({ err }, 'Job queue failed'));
  return jobs.start();
}

/** A job that outlasts `STOP_TIMEOUT_MS` is marked as failed, and so is retried. */
export function stopJobQueue(jobs: PgBoss): Promise<void> {
  return jobs.stop({ timeout: STOP_TIMEOUT_MS });
}

/** Each job runs in one server process. Enqueue it with `context.jobs.send(name, payload)`. */
export async function registerJob<Payload extends object>(
  { jobs, logger }: ServerContext,
  { name, cron, runJob }: JobDefinition<Payload>,
): Promise<void> {
  await jobs.createQueue(name, { name, retryLimit: 8, retryDelay: 30, retryBackoff: true });
  const workerId: string = await jobs.work<Payload>(name, async (batch) => {
    try {
      for (const job of batch) await runJob(job.data);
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
