import { HOUR_MS, MINUTE_MS } from '@core/common/dates';

import type { ServerContext } from '../context';
import { registerJob } from '../jobs/jobQueue';
import { listConfiguredProviders } from './adapters';
import { type GrantKey, listDueGrants } from './grantQueries';
import { syncGrant } from './syncGrant';

const SYNC_JOB_NAME = 'sync-provider';
export const POLL_JOB_NAME = 'poll-providers';
const EVERY_QUARTER_HOUR = '*/15 * * * *';

/** A read that a member waits for precedes the periodic ones. */
const TRIGGERS = {
  poll: { minAgeMs: 3 * HOUR_MS, priority: 0 },
  app: { minAgeMs: 5 * MINUTE_MS, priority: 1 },
};

interface SyncPayload extends GrantKey {
  minAgeMs: number;
}

/** Queues a read of each grant that is due: those of `memberId`, or of every member without it. */
export async function enqueueSyncJobs(
  { configuration, database, jobs }: ServerContext,
  memberId?: string,
): Promise<void> {
  const { minAgeMs, priority } = memberId ? TRIGGERS.app : TRIGGERS.poll;
  const keys = await listDueGrants(
    database,
    listConfiguredProviders(configuration),
    minAgeMs,
    memberId,
  );
  for (const key of keys)
    await jobs.send(SYNC_JOB_NAME, { ...key, minAgeMs } satisfies SyncPayload, {
      priority,
      singletonKey: `${key.memberId}:${key.provider}:${priority}`,
    });
}

export async function registerSyncJobs(context: ServerContext): Promise<void> {
  // The `short` policy keeps one waiting job per `singletonKey`. `syncGrant` has its own backoff.
  await context.jobs.createQueue(SYNC_JOB_NAME, {
    name: SYNC_JOB_NAME,
    policy: 'short',
    retryLimit: 0,
  });
  await registerJob<SyncPayload>(context, {
    name: SYNC_JOB_NAME,
    runJob: ({ minAgeMs, ...key }) => syncGrant(context, key, minAgeMs),
  });
  await registerJob(context, {
    name: POLL_JOB_NAME,
    cron: EVERY_QUARTER_HOUR,
    runJob: () => enqueueSyncJobs(context),
  });
}
